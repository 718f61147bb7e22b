import { byId, wallClock } from '@billiard-club/core';
import type { CounterState, Outcome, Sale, Session } from '@billiard-club/core';
import { CompiledQuery } from 'kysely';

import type { SessionDetail } from '../db/tables/books';
import type { Scope } from '../security/scope';
import type { CounterNeed } from './counter-need';

interface Replay {
  contentHash: string;
  resultId: string;
}

type Author = { staffId: string; name: string };
type Lists = Pick<CounterState, 'tables' | 'rates' | 'packages' | 'tiers' | 'products' | 'members'>;

type LoadedRow = { [Name in keyof Lists]: Lists[Name] | null } & {
  replay?: Replay;
  branch: CounterState['branch'];
  lastReceiptNo: number;
  session: Session | null;
  sale: Sale | null;
  refunds: Sale[] | null;
  earlier: { id: string }[] | null;
  author: Author | null;
  drawer: CounterState['drawer'] | null;
};

export type Loaded = { replay: Replay } | { state: CounterState; author: Author | null };

/** Locks the branch until the transaction ends. Null when the caller cannot see the target. */
export const loadCounter = async (scope: Scope, need: CounterNeed): Promise<Loaded | null> => {
  // Id lists go as PostgreSQL array literals; they hold only validated uuids.
  const asArray = (ids?: string[]): string | undefined => ids && `{${ids.join()}}`;
  const ids = { tableIds: asArray(need.tableIds), productIds: asArray(need.productIds) };
  const [row] = await scope.query<{ loaded: LoadedRow | null }>(
    'select counter_load($1) as loaded',
    [JSON.stringify({ ...need, ...ids })],
  );
  const loaded = row?.loaded;
  if (!loaded) return null;
  if (loaded.replay) return { replay: loaded.replay };
  const earlier = loaded.earlier ?? [];
  const asSeen = <Item extends { id: string }>(records: readonly Item[] | null): Item[] =>
    (records ?? []).map((record) => ({ ...record, ...byId(earlier, record.id) }));
  const state: CounterState = {
    branch: loaded.branch,
    tables: loaded.tables ?? [],
    sessions: loaded.session ? [loaded.session] : [],
    rates: asSeen(loaded.rates),
    packages: asSeen(loaded.packages),
    tiers: asSeen(loaded.tiers),
    products: asSeen(loaded.products),
    members: loaded.members ?? [],
    lastReceiptNo: loaded.lastReceiptNo,
    original: loaded.sale ? { ...loaded.sale, refunds: loaded.refunds ?? [] } : undefined,
    drawer: loaded.drawer ?? undefined,
    outdatedIds: earlier.map((record) => record.id),
  };
  return { state, author: loaded.author };
};

const sessionRow = (session: Session, state: CounterState): object => {
  const { tableName, earliestStart, timeZone, roundTo, events, activity, ...rest } = session;
  const { rates, package: offer, tier, framesPlayed, items, paidAhead, ...columns } = rest;
  const timing = { tableName, earliestStart, timeZone, roundTo, events, activity };
  const bill = { rates, package: offer, tier, framesPlayed, items, paidAhead };
  const detail: SessionDetail = { ...timing, ...bill };
  return { ...columns, detail, isNew: !byId(state.sessions, session.id) };
};

export interface Stamp {
  clientId: string;
  contentHash: string;
  staffId: string;
  sentById: string | null;
  action: string;
  reason: string | null;
}

/** Leaves with the commit, so it costs no round trip of its own. */
export const saveOutcome = (
  scope: Scope,
  state: CounterState,
  outcome: Outcome,
  stamp: Stamp,
): void => {
  const { summary, amount, flags, ...changes } = outcome;
  const { sentById, action, reason, ...identity } = stamp;
  const recordedAt = scope.now.toISOString();
  const record = JSON.stringify({
    ...changes,
    ...identity,
    branchId: state.branch.id,
    localHour: wallClock(outcome.at, state.branch.timeZone).hour,
    sessions: outcome.sessions.map((session) => sessionRow(session, state)),
    log: { sentById, action, reason, summary, amount, flags: `{${flags.join()}}`, recordedAt },
  });
  scope.defer({ compile: () => CompiledQuery.raw('select counter_save($1)', [record]) });
};
