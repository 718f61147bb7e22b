import type { Flag } from '@billiard-club/core';

import type { Scope } from '../security/scope';

export interface NewLogEntry {
  /** Null for a change to what all branches share. */
  branchId: string | null;
  action: string;
  targetId: string;
  /** Names tables and products, never people. */
  summary?: string;
  reason?: string | null;
  amount?: string | null;
  flags?: Flag[];
}

/** Records what the caller did. It commits or fails with the rest, and needs no waiting for. */
export const writeLog = ({ db, caller, now, defer }: Scope, entry: NewLogEntry): void => {
  const { orgId, staffId } = caller;
  defer(db.insertInto('logEntries').values({ ...entry, orgId, staffId, at: now, recordedAt: now }));
};
