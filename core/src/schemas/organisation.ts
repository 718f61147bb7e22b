import * as z from 'zod';

import { branchCreateSchema } from './branch';
import { amountField, idField, nameField, requiredText, stored, textField } from './fields';

export const organisationSchema = z.object({
  id: stored.id,
  name: z.string(),
  currency: z.string(),
  country: z.string().nullable(),
  ownerUserId: stored.id,
  hasPin: z.boolean(),
  /** How far below zero a member's account may go; null is no limit. */
  creditLimit: stored.amount.nullable(),
  receiptHeader: z.string(),
  receiptFooter: z.string(),
  /** The owner's names for the "other" payment method. */
  otherMethods: z.array(z.string()),
  createdAt: stored.time,
});

const countryField = requiredText('Country', 10)
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Enter a two-letter country code, such as GB');

export const organisationCreateSchema = z.object({
  id: idField.optional(),
  name: nameField,
  currency: requiredText('Currency', 10)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as GBP'),
  country: countryField.nullish(),
  branch: branchCreateSchema.omit({ copyFromBranchId: true }),
});

export const organisationUpdateSchema = z
  .object({
    name: nameField,
    country: countryField.nullable(),
    creditLimit: amountField.nullable(),
    receiptHeader: textField('Header', 300),
    receiptFooter: textField('Footer', 300),
    otherMethods: z.array(nameField).max(8, 'At most 8 named payment methods'),
  })
  .partial();

export const localesSchema = z.object({
  timeZones: z.array(z.string()),
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
  countries: z.array(z.object({ code: z.string(), name: z.string() })),
});

export type Organisation = z.output<typeof organisationSchema>;
export type OrganisationCreate = z.output<typeof organisationCreateSchema>;
export type OrganisationUpdate = z.output<typeof organisationUpdateSchema>;
export type Locales = z.output<typeof localesSchema>;
