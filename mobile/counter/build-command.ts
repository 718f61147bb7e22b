import {
  AppError,
  byId,
  COMMAND_SCHEMAS,
  decide,
  fromCents,
  totalOf,
  type Actor,
  type Command,
  type CommandType,
  type CounterState,
  type Outcome,
} from '@billiard-club/core';
import type * as z from 'zod';

import { withBody, type Entry } from '@/counter/entries';

export type CommandInput<Type extends CommandType> = Omit<
  z.input<(typeof COMMAND_SCHEMAS)[Type]>,
  'clientId' | 'at' | 'authorId' | 'revisions' | 'queued'
>;

/** What a screen asks for. */
export interface Intent {
  type: CommandType;
  body: object;
  targetId?: string;
}

/** The schema drops `id` from the commands that make no record. */
export const toCommand = ({ type, body, targetId }: Intent, envelope: object): Command => {
  const given = Object.entries(body).filter(([, value]) => value !== undefined);
  const parsed = COMMAND_SCHEMAS[type].safeParse({ ...envelope, ...Object.fromEntries(given) });
  if (parsed.success) return { type, targetId, body: parsed.data } as Command;
  const { issues } = parsed.error;
  const details = Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
  throw new AppError('invalid', issues[0]?.message ?? 'Check what you entered', details);
};

/** The prices as the cashier saw them, which the server honours if the command arrives late. */
const pricesSeen = (state: CounterState, command: Command, outcome: Outcome): object => {
  const [session] = outcome.sessions;
  const usedIds = new Set([
    ...outcome.products.map(({ id }) => id),
    ...[session?.rateId, session?.packageId, session?.tier?.id],
  ]);
  const revisions = Object.fromEntries(
    [...state.rates, ...state.packages, ...state.tiers, ...state.products]
      .filter(({ id }) => usedIds.has(id))
      .map(({ id, revision }) => [id, revision]),
  );
  if (command.type === 'start') return { revisions, rateId: session?.rateId };
  if (command.type === 'payAhead') {
    return { revisions, branchId: state.branch.id, memberId: session?.memberId };
  }
  if (command.type !== 'sale' || !outcome.sale) return { revisions };
  const { total, tableCharge, discount, memberId } = outcome.sale;
  const items = byId(state.sessions, command.body.sessionId)?.items.map(
    ({ productId, qty, unitPrice }) => ({ productId, qty, unitPrice }),
  );
  return {
    revisions,
    memberId,
    expectedTotal: total,
    covers: items && { items, tableCharge, discount },
  };
};

type EntryBase = Pick<Entry, 'format' | 'order' | 'server' | 'orgId' | 'branchId'>;

/** Decides an intent on the device. Throws the rule's refusal. */
export const buildEntry = (
  state: CounterState,
  intent: Intent,
  base: EntryBase,
  context: { actor: Actor; now: string; newId: () => string },
): { entry: Entry; outcome: Outcome } => {
  const { actor, now, newId } = context;
  const envelope = { clientId: newId(), id: newId(), at: now, authorId: actor.staffId };
  const command = toCommand(intent, envelope);
  const outcome = decide(state, command, context);
  const { sessions, tables, sale, summary, payments, drawerEntry } = outcome;
  const entry: Entry = {
    ...base,
    author: { staffId: actor.staffId, name: actor.name },
    command,
    summary,
    amount: payments.length > 0 ? fromCents(totalOf(payments)) : (drawerEntry?.amount ?? null),
    sale,
    tableName: sessions[0]?.tableName ?? tables[0]?.name ?? null,
    touchedIds: [
      ...[...sessions, ...tables, ...(sale ? [sale] : [])].map(({ id }) => id),
      ...sessions.map(({ tableId }) => tableId),
    ],
  };
  return { entry: withBody(entry, pricesSeen(state, command, outcome)), outcome };
};
