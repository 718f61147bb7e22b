import type { ReactElement } from 'react';

import { AppStack } from '@/navigation/app-stack';
import { ClubNavigator } from '@/navigation/club-navigator';
import { AUTH_STAGES, authStage } from '@/screens/auth/routes';
import { resolveBranch, useBranchStore } from '@/stores/branch-store';
import { useSignInStore } from '@/stores/sign-in-store';

export const RootNavigator = (): ReactElement => {
  const { token, me, notice } = useSignInStore();
  const branch = resolveBranch(
    me,
    useBranchStore((state) => state.branchId),
  );

  // The key remounts every screen, so nothing of one branch is left showing in another.
  if (me?.organisation && branch) return <ClubNavigator key={branch.id} />;
  const stage = authStage({ token, me, notice });
  return <AppStack key={stage} screens={AUTH_STAGES[stage]} />;
};
