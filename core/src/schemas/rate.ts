import * as z from 'zod';

import { describeOverlap } from '../billing/peak-windows';
import { LIMITS } from '../limits';
import { amountField, clockField, idField, nameField, stored, wholeNumber } from './fields';

export const peakRuleSchema = z.object({
  days: z
    .array(wholeNumber('Day', 0, 6))
    .min(1, 'Choose at least one day')
    .max(7)
    .overwrite((days) => [...new Set(days)].sort()),
  from: clockField,
  to: clockField,
  perHour: amountField,
});

const rateFields = z.object({
  name: nameField,
  perHour: amountField,
  billingStepMin: wholeNumber('The step', 1, 60),
  minimumMin: wholeNumber('The minimum', 0, 1440),
  graceMin: wholeNumber('Grace', 0, 59),
  peakRules: z
    .array(peakRuleSchema)
    .max(LIMITS.peakWindows, {
      error: `A rate has at most ${LIMITS.peakWindows} peak windows`,
      abort: true,
    })
    .superRefine((rules, context) => {
      const message = context.issues.length === 0 && describeOverlap(rules);
      if (message) context.addIssue({ code: 'custom', message });
    }),
});

export const rateSchema = rateFields.extend({
  id: stored.id,
  branchId: stored.id,
  revision: z.int(),
});

/** An update is checked by merging it into the stored rate and parsing the result with this. */
export const rateCreateSchema = rateFields
  .extend({
    id: idField.optional(),
    branchId: idField,
    billingStepMin: rateFields.shape.billingStepMin.default(1),
    minimumMin: rateFields.shape.minimumMin.default(0),
    graceMin: rateFields.shape.graceMin.default(0),
    peakRules: rateFields.shape.peakRules.default([]),
  })
  .refine((rate) => rate.graceMin < rate.billingStepMin, {
    path: ['graceMin'],
    error: 'Grace must be shorter than the step',
  });

export const rateUpdateSchema = rateFields.partial();

export type PeakRule = z.output<typeof peakRuleSchema>;
export type Rate = z.output<typeof rateSchema>;
export type RateCreate = z.output<typeof rateCreateSchema>;
export type RateUpdate = z.output<typeof rateUpdateSchema>;
