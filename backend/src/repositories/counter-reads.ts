import { notFound } from '@billiard-club/core';
import type {
  CashUp,
  Catalogue,
  Drawer,
  Floor,
  Product,
  SaleDetail,
  Sale,
  Session,
  Table,
} from '@billiard-club/core';

import type { Scope } from '../security/scope';

/** One statement, so that its parts come from one snapshot. */
const readOne = async <Value>(
  scope: Scope,
  what: string,
  text: string,
  id: string,
): Promise<Value> => {
  const [row] = await scope.query<{ value: Value }>(text, [id]);
  if (!row) throw notFound(what);
  return row.value;
};

type StoredFloor = Pick<Floor, 'tables' | 'stock'> & { sessions: Session[] };

export const readFloor = (scope: Scope, branchId: string): Promise<StoredFloor> =>
  readOne(
    scope,
    'Branch',
    `select json_build_object(
      'tables', (select coalesce(json_agg(table_json(t) order by t.sort_order, t.name), '[]')
        from tables t where t.branch_id = $1 and not t.archived),
      'sessions', (select coalesce(json_agg(session_json(s) order by s.started_at, s.id), '[]')
        from sessions s where s.branch_id = $1 and s.sale_id is null and s.status <> 'voided'),
      'stock', (select coalesce(json_object_agg(p.id, array[p.stock, p.held]), '{}')
        from products p where p.branch_id = $1 and not p.archived)) as value`,
    branchId,
  );

export const readCatalogue = (scope: Scope, branchId: string): Promise<Catalogue> =>
  readOne(
    scope,
    'Branch',
    `select json_build_object('branch', branch_json(b),
      'rates', (select coalesce(json_agg(rate_json(r) order by r.name), '[]')
        from rates r where r.branch_id = b.id and not r.deleted),
      'packages', (select coalesce(json_agg(package_json(p) order by p.name), '[]')
        from packages p where p.branch_id = b.id and not p.deleted),
      'tiers', (select coalesce(json_agg(tier_json(t) order by t.name), '[]')
        from tiers t where t.org_id = b.org_id and not t.deleted),
      'products', (select coalesce(json_agg(product_json(p) order by p.sold_count desc, p.name), '[]')
        from products p where p.branch_id = b.id and not p.archived),
      'staff', (select json_agg(json_build_object('id', s.id, 'name', s.name))
        from staff s where s.org_id = b.org_id)) as value
    from branches b where b.id = $1`,
    branchId,
  );

export const readPlay = (scope: Scope, id: string): Promise<{ session: Session; table: Table }> =>
  readOne(
    scope,
    'Session',
    `select json_build_object('session', session_json(s), 'table', table_json(t)) as value
    from sessions s join tables t on t.id = s.table_id where s.id = $1`,
    id,
  );

export const readSale = (scope: Scope, id: string): Promise<Sale> =>
  readOne(scope, 'Sale', 'select sale_json(s) as value from sales s where s.id = $1', id);

export const readSaleDetail = (scope: Scope, id: string): Promise<SaleDetail> =>
  readOne(
    scope,
    'Sale',
    `select sale_json(s)::jsonb || jsonb_build_object('refunds', refunds_json(s.id)) as value
    from sales s where s.id = $1`,
    id,
  );

export const readTableRecord = (scope: Scope, id: string): Promise<Table> =>
  readOne(scope, 'Table', 'select table_json(t) as value from tables t where t.id = $1', id);

export const readProductRecord = (scope: Scope, id: string): Promise<Product> =>
  readOne(scope, 'Product', 'select product_json(p) as value from products p where p.id = $1', id);

export const readCashUp = (scope: Scope, id: string): Promise<CashUp> =>
  readOne(scope, 'Cash-up', 'select cash_up_json(c) as value from cash_ups c where c.id = $1', id);

export const readDrawer = (scope: Scope, branchId: string): Promise<Drawer> =>
  readOne(
    scope,
    'Branch',
    `select json_build_object('openedAt', iso(b.period_opened_at),
      'entries', drawer_entries_json(b.id, b.period),
      'lastCashUpId', (select c.id from cash_ups c
        where c.branch_id = b.id and c.period = b.period - 1)) as value
    from branches b where b.id = $1`,
    branchId,
  );
