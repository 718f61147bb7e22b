import {
  packageCreateSchema,
  packageSchema,
  packageUpdateSchema,
  productCreateSchema,
  productSchema,
  productUpdateSchema,
  rateCreateSchema,
  rateSchema,
  rateUpdateSchema,
  tableCreateSchema,
  tableSchema,
  tableUpdateSchema,
  tierCreateSchema,
  tierSchema,
  tierUpdateSchema,
} from '@billiard-club/core';

import type { Route } from '../../http/route';
import * as packages from '../../services/catalogue/package-service';
import * as products from '../../services/catalogue/product-service';
import * as rates from '../../services/catalogue/rate-service';
import * as tables from '../../services/catalogue/table-service';
import * as tiers from '../../services/catalogue/tier-service';
import { resourceRoutes } from './resource-routes';

export const catalogueRoutes: Route[] = [
  ...resourceRoutes({
    kind: 'tables',
    access: 'tables.edit',
    schema: tableSchema,
    createSchema: tableCreateSchema,
    updateSchema: tableUpdateSchema,
    create: tables.createTable,
    update: tables.updateTable,
    remove: tables.deleteTable,
  }),
  ...resourceRoutes({
    kind: 'rates',
    access: 'pricing.edit',
    schema: rateSchema,
    createSchema: rateCreateSchema,
    updateSchema: rateUpdateSchema,
    create: rates.createRate,
    update: rates.updateRate,
    remove: rates.deleteRate,
  }),
  ...resourceRoutes({
    kind: 'packages',
    access: 'pricing.edit',
    schema: packageSchema,
    createSchema: packageCreateSchema,
    updateSchema: packageUpdateSchema,
    create: packages.createPackage,
    update: packages.updatePackage,
    remove: packages.deletePackage,
  }),
  ...resourceRoutes({
    kind: 'tiers',
    access: 'pricing.edit',
    schema: tierSchema,
    createSchema: tierCreateSchema,
    updateSchema: tierUpdateSchema,
    create: tiers.createTier,
    update: tiers.updateTier,
    remove: tiers.deleteTier,
  }),
  ...resourceRoutes({
    kind: 'products',
    access: 'stock.edit',
    schema: productSchema,
    createSchema: productCreateSchema,
    updateSchema: productUpdateSchema,
    create: products.createProduct,
    update: products.updateProduct,
    remove: products.archiveProduct,
  }),
];
