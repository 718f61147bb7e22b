import * as z from 'zod';

import { branchSchema } from './branch';
import { stored } from './fields';
import { packageSchema } from './package';
import { productSchema } from './product';
import { rateSchema } from './rate';
import { billedSessionSchema } from './session';
import { tableSchema } from './table';
import { tierSchema } from './tier';

export const floorSchema = z.object({
  tables: z.array(tableSchema),
  /** Open and unpaid. */
  sessions: z.array(billedSessionSchema),
  /** `[stock, held]` by product id. It comes with the sessions so that the two always agree. */
  stock: z.record(z.string(), z.tuple([z.int(), z.int()])),
  serverTime: stored.time,
});

/** What the counter needs beside the Floor, and which changes far less often. */
export const catalogueSchema = z.object({
  branch: branchSchema,
  rates: z.array(rateSchema),
  packages: z.array(packageSchema),
  tiers: z.array(tierSchema),
  /** Most sold first; archived ones are left out. */
  products: z.array(productSchema),
  staff: z.array(z.object({ id: stored.id, name: z.string() })),
});

export type Floor = z.output<typeof floorSchema>;
export type Catalogue = z.output<typeof catalogueSchema>;
