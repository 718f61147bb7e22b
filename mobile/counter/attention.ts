import { byId, COMMAND_RULES, fromCents, LIMITS, totalOf, type Amount } from '@billiard-club/core';

import type { Counter } from '@/counter/counter';
import { withBody, type Entry } from '@/counter/entries';

/** A refused command, with those that depend on it. */
export interface Problem {
  id: string;
  message: string;
  first: Entry;
  entries: Entry[];
  /** The money that was taken, if any. */
  amount: Amount | null;
}

const isPayment = ({ command }: Entry): boolean => COMMAND_RULES[command.type].isPayment === true;

export const listProblems = (all: readonly Entry[]): Problem[] => {
  const problems = new Map<string, Problem>();
  for (const first of all) {
    if (!first.refusal || problems.has(first.refusal.causeId)) continue;
    const { causeId: id, message } = first.refusal;
    const entries = all.filter(({ refusal }) => refusal?.causeId === id);
    const paid = entries.filter(isPayment).map(({ amount }) => ({ amount: amount ?? '0.00' }));
    const amount = paid.length > 0 ? fromCents(totalOf(paid)) : null;
    problems.set(id, { id, message, first, entries, amount });
  }
  return [...problems.values()];
};

export const canMove = ({ first: { command } }: Problem): boolean =>
  command.type === 'start' || command.type === 'transfer';

const resend = async (
  counter: Counter,
  entries: readonly Entry[],
  resolution: 'retry' | 'move' | 'record_anyway',
): Promise<void> => {
  await counter.outbox.update(
    entries.map(({ refusal: _refusal, ...entry }) => withBody(entry, { resolution })),
  );
  await counter.readFloor();
};

export const tryAgain = (counter: Counter, { entries }: Problem): Promise<void> =>
  resend(counter, entries, 'retry');

/** The start named its rate, so the session keeps its price on the other table. */
export const moveToTable = (counter: Counter, problem: Problem, tableId: string): Promise<void> => {
  const { first, entries } = problem;
  const field = first.command.type === 'start' ? 'tableId' : 'toTableId';
  const tableName = byId(counter.status.view?.tables ?? [], tableId)?.name ?? null;
  const moved = [withBody(first, { [field]: tableId }), ...entries.slice(1)].map((entry) => ({
    ...entry,
    tableName,
  }));
  return resend(counter, moved, 'move');
};

/** Books the money as it was taken, and gives up the rest. */
export const recordAnyway = async (counter: Counter, { entries }: Problem): Promise<void> => {
  await counter.outbox.remove(entries.filter((entry) => !isPayment(entry)));
  await resend(counter, entries.filter(isPayment), 'record_anyway');
};

/** The entries leave the device only once the server has logged that they were given up. */
export const discard = async (
  counter: Counter,
  problem: Problem,
  reason: string,
): Promise<void> => {
  const { first, entries, amount } = problem;
  const summary = [first.tableName, ...entries.map((entry) => entry.summary)]
    .filter(Boolean)
    .join('; ')
    .slice(0, LIMITS.notesLength);
  const { clientId } = first.command.body;
  const body = { clientId, branchId: first.branchId, summary, reason, amount: amount ?? undefined };
  await counter.run({ type: 'discard', body });
  await counter.outbox.remove(entries);
};
