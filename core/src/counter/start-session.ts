import type { Command, Rate, Session, SessionEvent, Table } from '../schemas';
import { formatClock } from '../time/format-time';
import { withMember } from './member-rules';
import { saveSession, withActivity, withEvents } from './session-record';
import { claimTable, setTableState } from './table-rules';
import { IN_THE_FUTURE, normaliseTime, notAfter, notBefore, notTooOld } from './timing';
import { mustFind, priced, requireOpenBranch, type Work } from './work';

/** A session with nothing played or bought. */
export const blankSession = (
  work: Work,
  id: string,
  table: Pick<Table, 'id' | 'name'>,
): Session => ({
  id,
  branchId: work.state.branch.id,
  tableId: table.id,
  tableName: table.name,
  memberId: null,
  memberName: null,
  guestName: null,
  rateId: null,
  packageId: null,
  players: 1,
  startedAt: work.outcome.at,
  endedAt: work.outcome.at,
  pausedMs: 0,
  pausedAt: null,
  status: 'closed',
  voidReason: null,
  staffId: work.actor.staffId,
  saleId: null,
  earliestStart: null,
  timeZone: work.state.branch.timeZone,
  roundTo: work.state.branch.roundTo,
  events: [],
  activity: [],
  rates: [],
  package: null,
  tier: null,
  framesPlayed: 0,
  items: [],
  paidAhead: [],
});

export const onTableAndRate = (
  table: Table,
  rate: Rate,
): Pick<SessionEvent, 'tableId' | 'tableName' | 'rateId' | 'rateRevision'> => ({
  tableId: table.id,
  tableName: table.name,
  rateId: rate.id,
  rateRevision: rate.revision,
});

export const withPackage = (work: Work, session: Session, packageId: string | null): Session => ({
  ...session,
  packageId,
  package: packageId ? priced(work, mustFind(work.state.packages, packageId, 'Package')) : null,
});

/** Play that a person re-sends after a refusal took place, even if it overlaps another session. */
export const afterLastStop = (work: Work, time: string, table: Table): string =>
  work.envelope.resolution
    ? time
    : notBefore(work, time, table.lastStopAt, "the table's last stop");

export const startSession = (work: Work, { body }: Command<'start'>): void => {
  requireOpenBranch(work);
  const { outcome, actor } = work;
  const table = claimTable(work, body.tableId, body.tableVersion);
  const rate = priced(work, mustFind(work.state.rates, body.rateId ?? table.rateId, 'Rate'));
  const claimed = body.startedAt ? notTooOld(work, normaliseTime(body.startedAt)) : outcome.at;
  const at = afterLastStop(work, notAfter(work, claimed, outcome.at, IN_THE_FUTURE), table);

  outcome.resultId = body.id ?? work.newId();
  let session = withEvents(
    {
      ...blankSession(work, outcome.resultId, table),
      guestName: body.guestName ?? null,
      players: body.players,
      earliestStart: table.lastStopAt,
      rates: [rate],
    },
    [{ type: 'start', at, staffId: actor.staffId, ...onTableAndRate(table, rate) }],
  );
  session = withPackage(
    work,
    withMember(work, session, body.memberId ?? null),
    body.packageId ?? null,
  );
  if (session.package) {
    const text = `Package set to ${session.package.name}`;
    session = withActivity(work, session, { type: 'package', text, before: null });
  }
  if (at < outcome.at) {
    const text = `Start set back to ${formatClock(at, session.timeZone)}`;
    session = withActivity(work, session, { type: 'start_time', text, before: outcome.at });
  }
  setTableState(work, table, 'in_play');
  saveSession(work, session, `Started on ${session.package?.name ?? rate.name}`);
};
