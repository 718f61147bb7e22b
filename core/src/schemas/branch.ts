import * as z from 'zod';

import { idField, nameField, positiveAmountField, stored, timeZoneField } from './fields';

export const branchSchema = z.object({
  id: stored.id,
  orgId: stored.id,
  name: z.string(),
  timeZone: z.string(),
  dayEndsAt: z.string(),
  roundTo: stored.amount,
  archived: z.boolean(),
});

const branchFields = z.object({
  name: nameField,
  timeZone: timeZoneField,
  dayEndsAt: z.string().regex(/^([01]\d|2[0-3]):00$/, 'Enter a whole hour, such as 05:00'),
  roundTo: positiveAmountField,
});

export const branchCreateSchema = branchFields
  .partial({ dayEndsAt: true, roundTo: true })
  .extend({ id: idField.optional(), copyFromBranchId: idField.optional() });

export const branchUpdateSchema = branchFields.extend({ archived: z.boolean() }).partial();

export type Branch = z.output<typeof branchSchema>;
export type BranchCreate = z.output<typeof branchCreateSchema>;
export type BranchUpdate = z.output<typeof branchUpdateSchema>;
