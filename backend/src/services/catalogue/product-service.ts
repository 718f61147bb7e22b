import { randomUUID } from 'node:crypto';

import type { Product, ProductCreate, ProductUpdate } from '@billiard-club/core';

import { lockRecord } from '../../repositories/catalogue-records';
import { requireBranch } from '../../security/access';
import type { Scope } from '../../security/scope';
import { announceSaved } from './changes';

const recordCount = (
  { db, caller: { orgId, staffId }, now, defer }: Scope,
  { id: productId, branchId }: Product,
  qty: number,
  reason: string,
): void => {
  if (qty === 0) return;
  const movement = { orgId, branchId, productId, qty, reason, staffId, at: now.toISOString() };
  defer(db.insertInto('stockMovements').values({ ...movement, kind: 'count' }));
};

export const createProduct = async (scope: Scope, fields: ProductCreate): Promise<Product> => {
  const { id = randomUUID(), trackStock = fields.stock !== undefined } = fields;
  requireBranch(scope, fields.branchId);
  await scope.db
    .insertInto('products')
    .values({ ...fields, id, trackStock })
    .execute();
  const product = await announceSaved(scope, 'products', 'create', id);
  recordCount(scope, product, product.stock, 'Opening stock');
  return product;
};

export const updateProduct = async (
  scope: Scope,
  id: string,
  changes: ProductUpdate,
): Promise<Product> => {
  const stored = await lockRecord(scope.db, 'products', id);
  if (Object.keys(changes).length === 0) return stored;
  await scope.db.updateTable('products').set(changes).where('id', '=', id).execute();
  const product = await announceSaved(scope, 'products', 'update', id);
  recordCount(scope, product, product.stock - stored.stock, 'Stock edited');
  return product;
};

/** Past sales and open bills point to a product, so it is only ever archived. */
export const archiveProduct = async (scope: Scope, id: string): Promise<void> => {
  await updateProduct(scope, id, { archived: true });
};
