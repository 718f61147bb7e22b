/**
 * What to read again: `floor` (tables, sessions, stock), `catalogue` (prices, products), `members`,
 * or `access` (staff, roles, branches, the club's settings).
 */
export type LiveTopic = 'floor' | 'catalogue' | 'members' | 'access';

export interface LiveMessage {
  topic: LiveTopic | 'ready' | 'ping';
  /** Absent when the change concerns the whole club. */
  branchId?: string;
}
