import { businessDate, notFound } from '@billiard-club/core';
import type { Page, PageQuery, Sale, SaleListQuery, Session } from '@billiard-club/core';
import { sql } from 'kysely';

import type { Scope } from '../security/scope';
import { readPage } from './paging';

export const listSessions = async (
  { db }: Scope,
  query: PageQuery & { branchId: string },
): Promise<Page<Session>> => {
  const sessions = db
    .selectFrom('sessions')
    .select(sql<Session>`session_json(sessions)`.as('record'))
    .where('branchId', '=', query.branchId);
  const page = await readPage(sessions, query, { by: ['startedAt', 'id'], direction: 'desc' });
  return { ...page, items: page.items.map(({ record }) => record) };
};

/** Today's receipts, or those that a receipt number or a provisional reference names. */
export const listReceipts = async (
  { db, now }: Scope,
  query: SaleListQuery,
): Promise<Page<Sale>> => {
  let sales = db
    .selectFrom('sales')
    .select(sql<Sale>`sale_json(sales)`.as('record'))
    .where('branchId', '=', query.branchId);
  if (query.search) {
    const typed = query.search.toLowerCase().replace(/^no\.?|[\s#-]/g, '');
    const receiptNo = /^\d{1,9}$/.test(typed) ? Number(typed) : 0;
    const isReference = /^[\da-f]{8}$/.test(typed);
    const [lowest, highest] = ['0', 'f'].map((digit) => typed + digit.repeat(24));
    sales = sales.where(
      isReference
        ? sql<boolean>`(receipt_no = ${receiptNo} or id between ${lowest} and ${highest})`
        : sql<boolean>`receipt_no = ${receiptNo}`,
    );
  } else {
    const branch = await db
      .selectFrom('branches')
      .select(['timeZone', 'dayEndsAt'])
      .where('id', '=', query.branchId)
      .executeTakeFirstOrThrow(() => notFound('Branch'));
    sales = sales.where('businessDate', '=', businessDate(now.toISOString(), branch));
  }
  const page = await readPage(sales, query, { by: ['receiptNo'], direction: 'desc' });
  return { ...page, items: page.items.map(({ record }) => record) };
};
