import * as z from 'zod';

import { LIMITS } from '../limits';
import { amountField, idField, nameField, stored, wholeNumber } from './fields';

export const PRODUCT_CATEGORIES = ['drink', 'snack', 'equipment', 'other'] as const;

const productFields = z.object({
  name: nameField,
  category: z.enum(PRODUCT_CATEGORIES, { error: 'Choose drink, snack, equipment or other' }),
  price: amountField,
  stock: wholeNumber('Stock', 0, LIMITS.stock),
  trackStock: z.boolean(),
  lowStockAt: wholeNumber('The low-stock level', 0, LIMITS.stock),
});

export const productSchema = productFields.extend({
  id: stored.id,
  branchId: stored.id,
  /** How many of `stock` are on open or unpaid bills. */
  held: z.int(),
  /** Units sold so far, which orders the pickers. */
  soldCount: z.int(),
  archived: z.boolean(),
  revision: z.int(),
});

/** Left out, `trackStock` is on exactly when `stock` is given. */
export const productCreateSchema = productFields.partial({ stock: true, trackStock: true }).extend({
  id: idField.optional(),
  branchId: idField,
  category: productFields.shape.category.default('other'),
  lowStockAt: productFields.shape.lowStockAt.default(5),
});

export const productUpdateSchema = productFields.extend({ archived: z.boolean() }).partial();

export const stockMovementSchema = z.object({
  productId: stored.id,
  kind: z.enum(['delivery', 'count', 'write_off', 'sale', 'refund', 'consumed', 'shortfall']),
  /** The change in stock: negative when it leaves. */
  qty: z.int(),
  reason: z.string().nullable(),
  staffId: stored.id,
  at: stored.time,
});

export type Product = z.output<typeof productSchema>;
export type ProductCategory = Product['category'];
export type ProductCreate = z.output<typeof productCreateSchema>;
export type ProductUpdate = z.output<typeof productUpdateSchema>;
export type StockMovement = z.output<typeof stockMovementSchema>;
