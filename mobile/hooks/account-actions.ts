import type { OrganisationCreate, ResetPassword, SignIn, SignUp } from '@billiard-club/core';

import * as account from '@/api/account';
import { beginSignIn, refreshMe } from '@/stores/sign-in-store';

// Each of these changes the stored sign-in, and the navigator follows it to the next screen.

export const signIn = async (values: SignIn): Promise<void> =>
  beginSignIn(await account.signIn(values));

export const signUp = async (values: SignUp): Promise<void> =>
  beginSignIn(await account.signUp(values));

export const resetPassword = async (values: ResetPassword): Promise<void> => {
  await account.resetPassword(values);
  await signIn({ email: values.email, password: values.newPassword });
};

// These two refresh after a failure as well: an earlier try may have worked and lost its answer.

export const createOrganisation = (values: OrganisationCreate): Promise<void> =>
  account.createOrganisation(values).finally(refreshMe);

export const acceptInvite = (values: { inviteCode: string }): Promise<void> =>
  account.acceptInvite(values).finally(refreshMe);
