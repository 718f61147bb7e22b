import { AppError, invalidField } from '../errors';
import { fromCents, toCents, totalOf, ZERO } from '../money/amount';
import type { Command, DrawerEntry } from '../schemas';
import { flag, requireReason, type Work } from './work';

export const DRAWER_ENTRY_LABELS: Record<DrawerEntry['kind'], string> = {
  float: 'Opening float',
  paid_in: 'Cash paid in',
  paid_out: 'Cash paid out',
};

export const enterInDrawer = (work: Work, { body }: Command<'drawer'>): void => {
  const { kind, amount } = body;
  const { outcome, actor } = work;
  if (kind !== 'float') {
    if (toCents(amount) === 0n) throw invalidField('amount', 'The amount must be more than zero');
    requireReason(work);
  }
  if (kind === 'paid_out') flag(work, 'paid_out');
  const reason = body.reason || null;
  outcome.drawerEntry = { kind, amount, reason, staffId: actor.staffId, at: outcome.at };
  outcome.summary = DRAWER_ENTRY_LABELS[kind];
  outcome.amount = amount;
};

export const cashUp = (work: Work, { body }: Command<'cashUp'>): void => {
  const { state, outcome, actor } = work;
  if (!state.drawer) throw new AppError('unreachable', 'The cash-up needs the server');
  const { period, openedAt, entries, takings } = state.drawer;
  const ofKind = (kind: DrawerEntry['kind']): DrawerEntry[] =>
    entries.filter((entry) => entry.kind === kind);
  const float = ofKind('float').at(-1)?.amount ?? ZERO;
  const paidIn = totalOf(ofKind('paid_in'));
  const paidOut = totalOf(ofKind('paid_out'));
  const cashTaken = totalOf(takings.filter(({ method }) => method === 'cash'));
  const expected = toCents(float) + cashTaken + paidIn - paidOut;

  // It counts all that the server holds, so it cannot be dated earlier.
  outcome.at = work.now;
  outcome.resultId = body.id ?? work.newId();
  outcome.cashUp = {
    id: outcome.resultId,
    branchId: state.branch.id,
    period,
    openedAt,
    at: outcome.at,
    staffId: actor.staffId,
    staffName: actor.name,
    float,
    paidIn: fromCents(paidIn),
    paidOut: fromCents(paidOut),
    takings,
    expected: fromCents(expected),
    counted: body.counted,
    difference: fromCents(toCents(body.counted) - expected),
    note: body.reason || null,
    late: [],
  };
  outcome.summary = `Cash-up ${period}`;
  outcome.amount = outcome.cashUp.difference;
};
