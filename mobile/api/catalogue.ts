import type {
  Package,
  PackageCreate,
  PackageUpdate,
  Product,
  ProductCreate,
  ProductUpdate,
  Rate,
  RateCreate,
  RateUpdate,
  Table,
  TableCreate,
  TableUpdate,
  Tier,
  TierCreate,
  TierUpdate,
} from '@billiard-club/core';

import { api } from '@/api/client';
import { fetchAllPages } from '@/api/paging';

interface Shapes {
  tables: [Table, TableCreate, TableUpdate];
  rates: [Rate, RateCreate, RateUpdate];
  packages: [Package, PackageCreate, PackageUpdate];
  tiers: [Tier, TierCreate, TierUpdate];
  products: [Product, ProductCreate, ProductUpdate];
}

export type Resource = keyof Shapes;
export type RecordOf<Name extends Resource> = Shapes[Name][0];
export type CreateOf<Name extends Resource> = Shapes[Name][1];
export type UpdateOf<Name extends Resource> = Shapes[Name][2];

/** Archived records included. Tiers belong to the whole club. */
export const listRecords = <Name extends Resource>(
  resource: Name,
  branchId: string,
): Promise<RecordOf<Name>[]> =>
  fetchAllPages(`/${resource}`, resource === 'tiers' ? {} : { branchId });

export const postRecord = <Name extends Resource>(
  resource: Name,
  body: CreateOf<Name>,
): Promise<void> => api.post(`/${resource}`, body);

export const patchRecord = <Name extends Resource>(
  resource: Name,
  id: string,
  body: UpdateOf<Name> | CreateOf<Name>,
): Promise<void> => api.patch(`/${resource}/${id}`, body);

export const deleteRecord = (resource: Resource, id: string): Promise<void> =>
  api.delete(`/${resource}/${id}`);
