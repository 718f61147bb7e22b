import type { LiveTopic } from '@billiard-club/core';

/** Something that a club's devices should read again. It carries no data. */
export interface Change {
  orgId: string;
  topic: LiveTopic;
  branchId?: string;
}
