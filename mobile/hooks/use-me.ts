import type { Branch, Me, Organisation } from '@billiard-club/core';

import { allows, type Access } from '@/lib/access';
import { resolveBranch, useBranchStore } from '@/stores/branch-store';
import { useSignInStore } from '@/stores/sign-in-store';

const present = <Value>(value: Value | null | undefined, what: string): Value => {
  if (!value) throw new Error(`This screen was mounted without ${what}`);
  return value;
};

export const useMe = (): Me =>
  present(
    useSignInStore((state) => state.me),
    'a sign-in',
  );

export const useOrganisation = (): Organisation => present(useMe().organisation, 'a club');

export const useBranch = (): Branch => {
  const branchId = useBranchStore((state) => state.branchId);
  return present(resolveBranch(useMe(), branchId), 'a branch');
};

export const useCan = (access: Access): boolean => allows(useMe(), access);
