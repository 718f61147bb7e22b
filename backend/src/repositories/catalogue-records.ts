import { notFound } from '@billiard-club/core';
import type { Package, Page, PageQuery, Product, Rate, Table, Tier } from '@billiard-club/core';
import { sql } from 'kysely';
import type { AliasedRawBuilder, RawBuilder } from 'kysely';

import type { Db } from '../db/transaction';
import { readPage } from './paging';

export interface CatalogueRecords {
  tables: Table;
  rates: Rate;
  packages: Package;
  tiers: Tier;
  products: Product;
}

export type CatalogueKind = keyof CatalogueRecords;

export const NOUNS = {
  tables: 'table',
  rates: 'rate',
  packages: 'package',
  tiers: 'tier',
  products: 'product',
} as const satisfies Record<CatalogueKind, string>;

const asRecord = <Kind extends CatalogueKind>(
  kind: Kind,
): AliasedRawBuilder<CatalogueRecords[Kind], 'record'> =>
  sql<CatalogueRecords[Kind]>`${sql.raw(`${NOUNS[kind]}_json(${kind})`)}`.as('record');

const isKept = (kind: CatalogueKind): RawBuilder<boolean> =>
  kind === 'tables' || kind === 'products' ? sql`true` : sql`not deleted`;

export const findRecord = async <Kind extends CatalogueKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<CatalogueRecords[Kind] | undefined> => {
  const row = await db
    .selectFrom(kind as CatalogueKind)
    .select(asRecord(kind))
    .where('id', '=', id)
    .where(isKept(kind))
    .executeTakeFirst();
  return row?.record as CatalogueRecords[Kind] | undefined;
};

export const getRecord = async <Kind extends CatalogueKind>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<CatalogueRecords[Kind]> => {
  const record = await findRecord(db, kind, id);
  if (!record) throw notFound(NOUNS[kind].replace(/^./, (letter) => letter.toUpperCase()));
  return record;
};

/** Archived records are included; deleted ones are not. */
export const listRecords = async <Kind extends CatalogueKind>(
  db: Db,
  kind: Kind,
  { branchId, ...page }: PageQuery & { branchId?: string },
): Promise<Page<CatalogueRecords[Kind]>> => {
  const kept = db
    .selectFrom(kind as CatalogueKind)
    .select(asRecord(kind))
    .where(isKept(kind));
  const { items, nextCursor } = await readPage(
    branchId ? kept.where(sql<boolean>`branch_id = ${branchId}`) : kept,
    page,
    { by: kind === 'tables' ? ['sortOrder', 'name', 'id'] : ['name', 'id'] },
  );
  return { items: items.map(({ record }) => record as CatalogueRecords[Kind]), nextCursor };
};

/** The lock that counter writes take, so no session or sale slips between a check and its write. */
export const lockBranch = async (db: Db, branchId: string): Promise<void> => {
  await db
    .selectFrom('branches')
    .select('id')
    .where('id', '=', branchId)
    .forNoKeyUpdate()
    .execute();
};

/** Reads a record as it stands once its branch is locked. */
export const lockRecord = async <Kind extends Exclude<CatalogueKind, 'tiers'>>(
  db: Db,
  kind: Kind,
  id: string,
): Promise<CatalogueRecords[Kind]> => {
  await lockBranch(db, (await getRecord(db, kind, id)).branchId);
  return getRecord(db, kind, id);
};

/** Locked, so that a member cannot join a tier while it is being deleted. */
export const lockTier = async (db: Db, id: string): Promise<Tier | undefined> => {
  await db.selectFrom('tiers').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return findRecord(db, 'tiers', id);
};
