import * as z from 'zod';

import { idField, nameField, stored, wholeNumber } from './fields';

export const TABLE_KINDS = ['snooker', 'pool', 'other'] as const;
export const TABLE_STATES = ['free', 'in_play', 'paused', 'reserved', 'out_of_service'] as const;

export const tableSchema = z.object({
  id: stored.id,
  branchId: stored.id,
  name: z.string(),
  kind: z.enum(TABLE_KINDS),
  rateId: stored.id,
  state: z.enum(TABLE_STATES),
  archived: z.boolean(),
  sortOrder: z.int(),
  /** Rises by one with each change of state. */
  version: z.int(),
  /** Who it is reserved for, or why it is out of service. */
  note: z.string().nullable(),
  reservedFor: stored.time.nullable(),
  lastStopAt: stored.time.nullable(),
});

const tableFields = z.object({
  name: nameField,
  kind: z.enum(TABLE_KINDS, { error: 'Choose snooker, pool or other' }),
  rateId: idField,
  sortOrder: wholeNumber('Position', 0, 1_000_000).optional(),
});

export const tableCreateSchema = tableFields.extend({
  id: idField.optional(),
  branchId: idField,
  kind: tableFields.shape.kind.default('pool'),
});

export const tableUpdateSchema = tableFields.extend({ archived: z.boolean() }).partial();

export type Table = z.output<typeof tableSchema>;
export type TableKind = Table['kind'];
export type TableState = Table['state'];
export type TableCreate = z.output<typeof tableCreateSchema>;
export type TableUpdate = z.output<typeof tableUpdateSchema>;
