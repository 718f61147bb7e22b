import { AppError, assertAnyPermission } from '@billiard-club/core';
import type { Permission } from '@billiard-club/core';

import type { Account, Caller } from './caller';

/**
 * Who may call a route: anyone; any `token`, even a suspended person's; an `account` with or
 * without a club; any `staff`; the `owner`; or staff with a permission, or with any of several.
 */
export type Access =
  'public' | 'token' | 'account' | 'staff' | 'owner' | Permission | readonly Permission[];

export type CallerFor<Level extends Access> = Level extends 'public'
  ? null
  : Level extends 'token' | 'account'
    ? Account
    : Caller;

interface Called {
  caller: Account;
}

export const signedOut = (): AppError => new AppError('signed_out', 'Please sign in again');
export const suspended = (): AppError => new AppError('suspended', 'Account suspended');

/** Any one of `permissions` is enough. */
export const requirePermission = ({ caller }: Called, ...permissions: Permission[]): void =>
  assertAnyPermission(caller.permissions, permissions);

export const requireOwner = ({ caller }: Called): void => {
  if (!caller.isOwner) throw new AppError('forbidden', 'Only the owner can do this');
};

export const requireBranch = ({ caller }: Called, branchId: string): void => {
  if (caller.branchIds.includes(branchId)) return;
  throw new AppError('forbidden', 'You do not have access to this branch');
};

export const requireAllBranches = ({ caller }: Called): void => {
  if (caller.hasAllBranches) return;
  throw new AppError('forbidden', 'This affects every branch, so it needs access to all of them');
};

export const admit = (caller: Account, access: Access): void => {
  if (access === 'public' || access === 'token') return;
  if (caller.status === 'suspended') throw suspended();
  if (access === 'account') return;
  if (!caller.staffId) throw new AppError('forbidden', 'Create or join a club first');
  if (access === 'owner') requireOwner({ caller });
  else if (access !== 'staff') requirePermission({ caller }, ...[access].flat());
};
