import * as z from 'zod';

import { LIMITS } from '../limits';
import { idField, textField } from './fields';

const limitError = `A page holds from 1 to ${LIMITS.pageRows} rows`;

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number({ error: limitError })
    .int(limitError)
    .min(1, limitError)
    .max(LIMITS.pageRows, limitError)
    .default(50),
  cursor: textField('Cursor', 1000).optional(),
});

export const idParamsSchema = z.object({ id: idField });
export const branchQuerySchema = z.object({ branchId: idField });
export const branchPageQuerySchema = pageQuerySchema.extend(branchQuerySchema.shape);

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
