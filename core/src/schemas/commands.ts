import * as z from 'zod';

import { LIMITS } from '../limits';
import {
  amountField,
  idField,
  nameField,
  reasonField,
  requiredText,
  signedAmountField,
  textField,
  timeField,
  versionField,
  wholeNumber,
} from './fields';
import { methodField, paymentsField } from './payment';

export const envelopeSchema = z.object({
  /** Unique in the club, and the same through every retry. */
  clientId: requiredText('clientId', 100),
  /** When it was done; now if left out. */
  at: timeField.optional(),
  /** It was done without the server's answer, so any money is already taken. */
  queued: z.boolean().optional(),
  reason: reasonField.optional(),
  /** The staff record of who did it, which another person may be sending. */
  authorId: idField.optional(),
  /** The revision that the author saw of each rate, package, tier and product, by id. */
  revisions: z.record(idField, versionField).optional(),
  /** The way out that a person chose after a refusal. */
  resolution: z.enum(['retry', 'move', 'record_anyway']).optional(),
});

const quantityField = wholeNumber('Quantity', 1, LIMITS.quantity);
const playersField = wholeNumber('Players', 1, LIMITS.players);
const linesError = `A bill has at most ${LIMITS.billLines} lines`;
const lineSchema = z.object({ productId: idField, qty: quantityField });

const changeField = (label: string, limit: number): z.ZodInt =>
  wholeNumber(label, -limit, limit).refine((count) => count !== 0, `${label} cannot be zero`);

const onTable = envelopeSchema.extend({ tableVersion: versionField });

/** The table's bill as the cashier saw it, so that money taken offline can always be booked. */
const coversSchema = z.object({
  items: z
    .array(lineSchema.extend({ unitPrice: amountField.optional() }))
    .max(LIMITS.billLines, linesError),
  tableCharge: amountField.optional(),
  discount: amountField.optional(),
});

/** The body of each counter write. */
export const COMMAND_SCHEMAS = {
  start: onTable.extend({
    id: idField.optional(),
    branchId: idField,
    tableId: idField,
    players: playersField.default(2),
    memberId: idField.nullish(),
    guestName: nameField.nullish(),
    rateId: idField.nullish(),
    packageId: idField.nullish(),
    /** For play that began before anyone tapped Start. */
    startedAt: timeField.optional(),
  }),
  pause: onTable,
  resume: onTable,
  stop: onTable,
  reopen: onTable,
  void: envelopeSchema.extend({
    /** Needed while the session is open. */
    tableVersion: versionField.optional(),
    /** Otherwise the items go back on the shelf. */
    itemsConsumed: z.boolean().optional(),
  }),
  transfer: onTable.extend({
    toTableId: idField,
    toTableVersion: versionField,
    rateId: idField.nullish(),
  }),
  correct: envelopeSchema.extend({
    startedAt: timeField.optional(),
    /** On an open session this also stops it, and then needs `tableVersion`. */
    endedAt: timeField.optional(),
    tableVersion: versionField.optional(),
  }),
  items: envelopeSchema.extend({
    productId: idField,
    qty: changeField('Quantity', LIMITS.quantity),
  }),
  frames: envelopeSchema.extend({ count: changeField('Frames', 99) }),
  customer: envelopeSchema.extend({
    memberId: idField.nullish(),
    guestName: nameField.nullish(),
    players: playersField.optional(),
  }),
  package: envelopeSchema.extend({ packageId: idField.nullable() }),
  payAhead: envelopeSchema.extend({
    payments: paymentsField.min(1, 'Add a payment'),
    /** The session's member, for an account payment whose session never reached the server. */
    memberId: idField.nullish(),
    branchId: idField.optional(),
  }),
  tableState: onTable.extend({
    state: z.enum(['free', 'reserved', 'out_of_service']),
    note: textField('Note', LIMITS.nameLength).nullish(),
    reservedFor: timeField.nullish(),
  }),
  sale: envelopeSchema.extend({
    id: idField.optional(),
    branchId: idField,
    sessionId: idField.nullish(),
    memberId: idField.nullish(),
    lines: z.array(lineSchema).max(LIMITS.billLines, linesError).optional(),
    manualDiscount: amountField.optional(),
    /** The whole bill, before anything paid ahead is deducted. */
    expectedTotal: amountField.optional(),
    covers: coversSchema.optional(),
    method: methodField.optional(),
    payments: paymentsField.optional(),
  }),
  refund: envelopeSchema.extend({
    id: idField.optional(),
    /** With neither `lines` nor `table`, all that is left is refunded. */
    lines: z
      .array(z.object({ lineIndex: wholeNumber('Line', 0, 999), qty: quantityField }))
      .max(LIMITS.billLines, linesError)
      .optional(),
    table: z.boolean().optional(),
    restock: z.boolean().optional(),
    /** Positive amounts to give back; by default, by the methods that paid. */
    payments: paymentsField.optional(),
  }),
  account: envelopeSchema.extend({
    id: idField.optional(),
    branchId: idField,
    kind: z.enum(['top_up', 'repayment']).default('top_up'),
    payments: paymentsField.min(1, 'Add a payment'),
  }),
  stock: envelopeSchema.extend({
    kind: z.enum(['delivery', 'count', 'write_off']),
    /** For a count, what is on the shelf, which leaves out items already on a bill. */
    qty: wholeNumber('Quantity', 0, LIMITS.stock),
  }),
  drawer: envelopeSchema.extend({
    branchId: idField,
    kind: z.enum(['float', 'paid_in', 'paid_out']),
    amount: amountField,
  }),
  cashUp: envelopeSchema.extend({
    id: idField.optional(),
    branchId: idField,
    counted: amountField,
  }),
  /** Gives up refused writes. It carries the first one's `clientId`, which can then never land. */
  discard: envelopeSchema.extend({
    branchId: idField,
    summary: requiredText('Summary', LIMITS.notesLength),
    amount: signedAmountField.optional(),
  }),
};

export type CommandType = keyof typeof COMMAND_SCHEMAS;
export type Envelope = z.output<typeof envelopeSchema>;
export type CommandBody<Type extends CommandType> = z.output<(typeof COMMAND_SCHEMAS)[Type]>;

/** Each is a POST. `:id` is the command's `targetId`. */
export const COMMAND_ROUTES = {
  start: '/sessions',
  pause: '/sessions/:id/pause',
  resume: '/sessions/:id/resume',
  stop: '/sessions/:id/stop',
  reopen: '/sessions/:id/reopen',
  void: '/sessions/:id/void',
  transfer: '/sessions/:id/transfer',
  correct: '/sessions/:id/correct',
  items: '/sessions/:id/items',
  frames: '/sessions/:id/frames',
  customer: '/sessions/:id/customer',
  package: '/sessions/:id/package',
  payAhead: '/sessions/:id/payments',
  tableState: '/tables/:id/state',
  sale: '/sales',
  refund: '/sales/:id/refund',
  account: '/members/:id/account',
  stock: '/products/:id/stock',
  drawer: '/drawer/entries',
  cashUp: '/cash-ups',
  discard: '/discards',
} as const satisfies Record<CommandType, string>;

type Target<Type extends CommandType> =
  (typeof COMMAND_ROUTES)[Type] extends `${string}:id${string}`
    ? { targetId: string }
    : { targetId?: undefined };

export type Command<Type extends CommandType = CommandType> = {
  [Each in Type]: { type: Each; body: CommandBody<Each> } & Target<Each>;
}[Type];
