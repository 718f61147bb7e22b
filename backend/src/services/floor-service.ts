import { AppError, withBill } from '@billiard-club/core';
import type {
  BilledSession,
  CashUp,
  Catalogue,
  Drawer,
  Floor,
  Page,
  PageQuery,
  Product,
  Sale,
  SaleDetail,
  SaleListQuery,
  Table,
} from '@billiard-club/core';

import { listReceipts, listSessions } from '../repositories/counter-lists';
import * as reads from '../repositories/counter-reads';
import { requireBranch } from '../security/access';
import type { Scope } from '../security/scope';

export const showFloor = async (scope: Scope, branchId: string): Promise<Floor> => {
  requireBranch(scope, branchId);
  const floor = await reads.readFloor(scope, branchId);
  const serverTime = scope.now.toISOString();
  const sessions = floor.sessions.map((session) => withBill(session, serverTime));
  return { ...floor, sessions, serverTime };
};

export const showCatalogue = (scope: Scope, branchId: string): Promise<Catalogue> => {
  requireBranch(scope, branchId);
  return reads.readCatalogue(scope, branchId);
};

export const showDrawer = (scope: Scope, branchId: string): Promise<Drawer> => {
  requireBranch(scope, branchId);
  return reads.readDrawer(scope, branchId);
};

export const showSession = async (scope: Scope, id: string): Promise<BilledSession> =>
  withBill((await reads.readPlay(scope, id)).session, scope.now.toISOString());

export const showSessions = async (
  scope: Scope,
  query: PageQuery & { branchId: string },
): Promise<Page<BilledSession>> => {
  requireBranch(scope, query.branchId);
  const page = await listSessions(scope, query);
  return { ...page, items: page.items.map((each) => withBill(each, scope.now.toISOString())) };
};

export const showReceipts = (scope: Scope, query: SaleListQuery): Promise<Page<Sale>> => {
  requireBranch(scope, query.branchId);
  if (query.from || query.to) {
    throw new AppError('pin_required', 'Sales of other days are behind the reports PIN');
  }
  return listReceipts(scope, query);
};

export const showSale = (scope: Scope, id: string): Promise<SaleDetail> =>
  reads.readSaleDetail(scope, id);
export const showCashUp = (scope: Scope, id: string): Promise<CashUp> =>
  reads.readCashUp(scope, id);
export const showTable = (scope: Scope, id: string): Promise<Table> =>
  reads.readTableRecord(scope, id);
export const showProduct = (scope: Scope, id: string): Promise<Product> =>
  reads.readProductRecord(scope, id);
