-- Running totals, kept in each sale's transaction, so that no report has to sum the sales.

create table sales_by_hour (
  branch_id uuid not null references branches,
  business_date date not null,
  local_hour smallint not null,
  sales integer not null,
  -- Both net of refunds.
  table_revenue numeric(20, 2) not null,
  retail_revenue numeric(20, 2) not null,
  primary key (branch_id, business_date, local_hour)
);
call isolate('sales_by_hour', 'branch', 'select, insert, update');

create function roll_up_sale(sale sales) returns void language plpgsql as $$
begin
  insert into sales_by_hour as totals
  values (sale.branch_id, sale.business_date, sale.local_hour, (sale.kind = 'sale')::integer,
    sale.table_paid, sale.total - sale.unearned - sale.table_paid)
  on conflict (branch_id, business_date, local_hour) do update
  set sales = totals.sales + excluded.sales,
    table_revenue = totals.table_revenue + excluded.table_revenue,
    retail_revenue = totals.retail_revenue + excluded.retail_revenue;
end $$;
