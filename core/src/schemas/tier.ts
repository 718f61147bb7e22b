import * as z from 'zod';

import { LIMITS } from '../limits';
import { amountField, idField, nameField, percentField, stored, textField } from './fields';

const tierFields = z.object({
  name: nameField,
  discountPct: percentField,
  /** The hourly price by rate id. */
  rateOverrides: z.record(idField, amountField),
  rights: textField('Rights', LIMITS.notesLength),
  active: z.boolean(),
});

export const tierSchema = tierFields.extend({ id: stored.id, orgId: stored.id, revision: z.int() });

export const tierCreateSchema = tierFields.extend({
  id: idField.optional(),
  discountPct: percentField.default('0'),
  rateOverrides: tierFields.shape.rateOverrides.default({}),
  rights: tierFields.shape.rights.default(''),
  active: z.boolean().default(true),
});

export const tierUpdateSchema = tierFields.partial();

export type Tier = z.output<typeof tierSchema>;
export type TierCreate = z.output<typeof tierCreateSchema>;
export type TierUpdate = z.output<typeof tierUpdateSchema>;
