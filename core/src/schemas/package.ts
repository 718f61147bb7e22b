import * as z from 'zod';

import { amountField, idField, nameField, stored, wholeNumber } from './fields';

const packageFields = z.object({
  name: nameField,
  kind: z.enum(['time_block', 'frames'], { error: 'Choose a time block or frames' }),
  minutes: wholeNumber('Minutes', 1, 10_080),
  price: amountField,
  frames: wholeNumber('Frames', 1, 999).nullable(),
});

export const packageSchema = packageFields.extend({
  id: stored.id,
  branchId: stored.id,
  revision: z.int(),
});

/** An update is checked by merging it into the stored package and parsing the result with this. */
export const packageCreateSchema = packageFields
  .extend({
    id: idField.optional(),
    branchId: idField,
    kind: packageFields.shape.kind.default('time_block'),
    frames: packageFields.shape.frames.default(null),
  })
  .refine((offer) => offer.kind !== 'frames' || offer.frames !== null, {
    path: ['frames'],
    error: 'Say how many frames the package covers',
  });

export const packageUpdateSchema = packageFields.partial();

export type Package = z.output<typeof packageSchema>;
export type PackageCreate = z.output<typeof packageCreateSchema>;
export type PackageUpdate = z.output<typeof packageUpdateSchema>;
