import type { Permission } from '@billiard-club/core';

/** Someone signed in, who may have no club yet. */
export interface Account {
  userId: string;
  /** Identifies this sign-in. */
  tokenHash: string;
  staffId: string | null;
  orgId: string | null;
  name: string | null;
  status: 'active' | 'suspended' | null;
  isOwner: boolean;
  permissions: Permission[];
  /** Archived ones included. The owner has them all. */
  branchIds: string[];
  hasAllBranches: boolean;
}

/** An active member of a club's staff. */
export interface Caller extends Account {
  staffId: string;
  orgId: string;
  name: string;
  status: 'active';
}
