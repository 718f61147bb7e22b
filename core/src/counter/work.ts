import { AppError, invalidField, notFound } from '../errors';
import { assertAnyPermission } from '../permissions';
import type { Envelope, Flag } from '../schemas';
import type { Actor, CounterState, Outcome } from './state';

/** One command in the course of being decided. Rules read `state` and write `outcome`. */
export interface Work {
  state: CounterState;
  actor: Actor;
  envelope: Envelope;
  now: string;
  newId: () => string;
  /** It has already happened in the hall, so what changed meanwhile is flagged, not refused. */
  isQueued: boolean;
  /** A person chose "record anyway". */
  isForced: boolean;
  /** Its time is moved into bounds however far out it is. */
  isTimeLenient: boolean;
  outcome: Outcome;
}

export const byId = <Item extends { id: string }>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined => records.find((record) => record.id === id);

export const mustFind = <Item extends { id: string }>(
  records: readonly Item[],
  id: string,
  what: string,
): Item => {
  const record = byId(records, id);
  if (!record) throw notFound(what);
  return record;
};

/** Adds a record to a list of changes, in place of any earlier form of it. */
export const put = <Item extends { id: string }>(changes: Item[], record: Item): Item => {
  const index = changes.findIndex(({ id }) => id === record.id);
  changes[index < 0 ? changes.length : index] = record;
  return record;
};

export const flag = ({ outcome }: Work, name: Flag): void => {
  if (!outcome.flags.includes(name)) outcome.flags.push(name);
};

export const refuseUnlessQueued = (work: Work, name: Flag, refusal: AppError): void => {
  if (!work.isQueued) throw refusal;
  flag(work, name);
};

export const requireReason = ({ envelope }: Work): string => {
  if (!envelope.reason) throw invalidField('reason', 'Give a reason');
  return envelope.reason;
};

/** Whatever lowers a bill needs the permission and a reason, and shows among the exceptions. */
export const authoriseLowering = (work: Work, name: Flag): string => {
  assertAnyPermission(work.actor.permissions, ['sessions.void']);
  flag(work, name);
  return requireReason(work);
};

/** A rate, package, tier or product, as it joins a bill. */
export const priced = <Item extends { id: string }>(work: Work, record: Item): Item => {
  if (work.state.outdatedIds?.includes(record.id)) flag(work, 'old_price');
  return record;
};

export const requireOpenBranch = ({ state, isQueued }: Work): void => {
  if (state.branch.archived && !isQueued) {
    throw new AppError('wrong_state', 'This branch is archived');
  }
};
