import * as z from 'zod';

import { branchSchema } from './branch';
import { emailField, nameField, requiredText, stored } from './fields';
import { organisationSchema } from './organisation';
import { permissionsField, staffSchema } from './staff';

export const passwordField = z
  .string({ error: 'Password is required' })
  .min(1, 'Password is required')
  .max(200, 'A password can be at most 200 characters');

export const newPasswordField = passwordField.min(8, 'Use at least 8 characters');

export const ONE_TIME_CODE_LENGTH = 8;

/** Codes are read aloud and copied by hand, so case, spaces and dashes do not count. */
export const oneTimeCodeField = requiredText('Code', 40).overwrite((code) =>
  code.replace(/[\s-]/g, '').toUpperCase(),
);

export const signInSchema = z.object({ email: emailField, password: passwordField });
export const signUpSchema = signInSchema.extend({ name: nameField, password: newPasswordField });
export const signedInSchema = z.object({ token: z.string(), userId: stored.id });
export const acceptInviteSchema = z.object({ inviteCode: oneTimeCodeField });

export const changePasswordSchema = z.object({
  password: passwordField,
  newPassword: newPasswordField,
});

export const resetPasswordSchema = z.object({
  email: emailField,
  resetCode: oneTimeCodeField,
  newPassword: newPasswordField,
});

export const meSchema = z.object({
  userId: stored.id,
  name: z.string(),
  email: z.string(),
  /** An invitation waits for this address, and the account has no club yet. */
  invited: z.boolean(),
  organisation: organisationSchema.nullable(),
  staff: staffSchema.nullable(),
  isOwner: z.boolean(),
  /** May change what all branches share, such as tiers and roles. */
  hasAllBranches: z.boolean(),
  permissions: permissionsField,
  /** The branches that this person may work in, archived ones left out. */
  branches: z.array(branchSchema),
});

export type SignIn = z.output<typeof signInSchema>;
export type SignUp = z.output<typeof signUpSchema>;
export type SignedIn = z.output<typeof signedInSchema>;
export type ChangePassword = z.output<typeof changePasswordSchema>;
export type ResetPassword = z.output<typeof resetPasswordSchema>;
export type Me = z.output<typeof meSchema>;
