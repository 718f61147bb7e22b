-- How the counter's records are read and written. A write is one call to counter_load and one to
-- counter_save, to keep round trips few. No rule lives here: core decides in between.

create function iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Each record as the API answers it. Amounts are text, since JSON numbers become floats.

create function branch_json(b branches) returns json language sql stable
return json_build_object('id', b.id, 'orgId', b.org_id, 'name', b.name, 'timeZone', b.time_zone,
  'dayEndsAt', b.day_ends_at, 'roundTo', b.round_to::text, 'archived', b.archived);

create function table_json(t tables) returns json language sql stable
return json_build_object('id', t.id, 'branchId', t.branch_id, 'name', t.name, 'kind', t.kind,
  'rateId', t.rate_id, 'state', t.state, 'archived', t.archived, 'sortOrder', t.sort_order,
  'version', t.version, 'note', t.note, 'reservedFor', iso(t.reserved_for),
  'lastStopAt', iso(t.last_stop_at));

create function rate_json(r rates) returns json language sql stable
return json_build_object('id', r.id, 'branchId', r.branch_id, 'name', r.name,
  'perHour', r.per_hour::text, 'billingStepMin', r.billing_step_min, 'minimumMin', r.minimum_min,
  'graceMin', r.grace_min, 'peakRules', r.peak_rules, 'revision', r.revision);

create function package_json(p packages) returns json language sql stable
return json_build_object('id', p.id, 'branchId', p.branch_id, 'name', p.name, 'kind', p.kind,
  'minutes', p.minutes, 'price', p.price::text, 'frames', p.frames, 'revision', p.revision);

create function tier_json(t tiers) returns json language sql stable
return json_build_object('id', t.id, 'orgId', t.org_id, 'name', t.name,
  'discountPct', t.discount_pct::text, 'rateOverrides', t.rate_overrides, 'rights', t.rights,
  'active', t.active, 'revision', t.revision);

create function product_json(p products) returns json language sql stable
return json_build_object('id', p.id, 'branchId', p.branch_id, 'name', p.name,
  'category', p.category, 'price', p.price::text, 'stock', p.stock, 'held', p.held,
  'soldCount', p.sold_count, 'trackStock', p.track_stock, 'lowStockAt', p.low_stock_at,
  'archived', p.archived, 'revision', p.revision);

-- Names are looked up, never copied, so that erasing a person reaches every record.
create function member_name(member uuid) returns text language plpgsql stable strict as $$
begin
  return (select name from members where id = member);
end $$;

create function staff_name(person uuid) returns text language plpgsql stable strict as $$
begin
  return (select name from staff where id = person);
end $$;

create function session_json(s sessions) returns jsonb language sql stable
return s.detail || jsonb_build_object('id', s.id, 'branchId', s.branch_id, 'tableId', s.table_id,
  'memberId', s.member_id, 'memberName', member_name(s.member_id), 'guestName', s.guest_name,
  'rateId', s.rate_id, 'packageId', s.package_id, 'players', s.players,
  'startedAt', iso(s.started_at), 'endedAt', iso(s.ended_at), 'pausedMs', s.paused_ms,
  'pausedAt', iso(s.paused_at), 'status', s.status, 'voidReason', s.void_reason,
  'staffId', s.staff_id, 'saleId', s.sale_id);

create function sale_json(s sales) returns json language sql stable
return json_build_object('id', s.id, 'branchId', s.branch_id, 'kind', s.kind,
  'receiptNo', s.receipt_no, 'sessionId', s.session_id, 'linkedSaleId', s.linked_sale_id,
  'memberId', s.member_id, 'memberName', member_name(s.member_id), 'staffId', s.staff_id,
  'staffName', staff_name(s.staff_id), 'play', s.play, 'lines', s.lines,
  'tableCharge', s.table_charge::text, 'discount', s.discount::text,
  'manualDiscount', s.manual_discount::text, 'rounding', s.rounding::text,
  'adjustment', s.adjustment::text, 'unearned', s.unearned::text, 'tablePaid', s.table_paid::text,
  'total', s.total::text, 'method', s.method, 'payments', s.payments,
  'balanceAfter', s.balance_after::text, 'reason', s.reason, 'businessDate', s.business_date,
  'createdAt', iso(s.created_at));

create function refunds_json(sale uuid) returns json language sql stable
return (select coalesce(json_agg(sale_json(r) order by r.receipt_no), '[]') from sales r
  where r.linked_sale_id = sale and r.kind = 'refund');

create function drawer_entries_json(branch uuid, of_period integer) returns json
language sql stable
return (select coalesce(json_agg(json_build_object('kind', e.kind, 'amount', e.amount::text,
    'reason', e.reason, 'staffId', e.staff_id, 'at', iso(e.at)) order by e.at, e.seq), '[]')
  from drawer_entries e where e.branch_id = branch and e.period = of_period);

create function cash_up_json(c cash_ups) returns jsonb language sql stable
return c.figures || jsonb_build_object('id', c.id, 'branchId', c.branch_id, 'period', c.period,
  'openedAt', iso(c.opened_at), 'at', iso(c.at), 'staffId', c.staff_id,
  'staffName', staff_name(c.staff_id), 'note', c.note, 'late', (
    select coalesce(jsonb_agg(jsonb_build_object('method', method, 'label', label,
      'amount', amount::text, 'at', iso(at), 'receiptNo', receipt_no) order by at), '[]')
    from (
      select p.method, p.label, p.amount::numeric, p.at, s.receipt_no
      from payments p left join sales s on s.id = p.sale_id and s.branch_id = p.branch_id
      where p.branch_id = c.branch_id and p.period = c.period and p.late
      union all
      select 'cash', null, case e.kind when 'paid_out' then -e.amount else e.amount end, e.at, null
      from drawer_entries e
      where e.branch_id = c.branch_id and e.period = c.period and e.late and e.kind <> 'float'
    ) arrivals));

create function keep_revision() returns trigger language plpgsql as $$
declare
  earlier jsonb;
begin
  if tg_table_name = 'products' then
    earlier := jsonb_build_object('id', old.id, 'branchId', old.branch_id, 'name', old.name,
      'price', old.price::text, 'revision', old.revision);
  elsif tg_table_name = 'rates' then earlier := rate_json(old);
  elsif tg_table_name = 'packages' then earlier := package_json(old);
  else earlier := tier_json(old);
  end if;
  insert into price_revisions (org_id, branch_id, record_id, revision, record)
  select coalesce((earlier ->> 'orgId')::uuid, (select org_id from branches where id = branch)),
    branch, old.id, old.revision, earlier
  from (select (earlier ->> 'branchId')::uuid as branch) owner;
  new.revision := old.revision + 1;
  return new;
end $$;

create trigger keep_revision before update on rates
for each row when (old is distinct from new) execute function keep_revision();
create trigger keep_revision before update on packages
for each row when (old is distinct from new) execute function keep_revision();
create trigger keep_revision before update on tiers
for each row when (old is distinct from new) execute function keep_revision();
create trigger keep_revision before update of name, price on products
for each row when ((old.name, old.price) is distinct from (new.name, new.price))
execute function keep_revision();

-- Locks the branch, then reads what a command names. Answers null when the caller cannot see it.
create function counter_load(need jsonb) returns json language plpgsql as $$
declare
  branch_key uuid := need ->> 'branchId';
  session_key constant uuid := need ->> 'sessionId';
  sale_key constant uuid := need ->> 'saleId';
  member_key uuid := need ->> 'memberId';
  table_keys uuid[] := need ->> 'tableIds';
  product_keys uuid[] := need ->> 'productIds';
  queued constant boolean := need ? 'revisions';
  branch branches;
  play sessions;
  original sales;
  replay json; found_tables json; found_rates json; found_packages json; found_products json;
  found_members json; found_tiers json; earlier json; refunds json; drawer json; author json;
begin
  if branch_key is not null then null;
  elsif session_key is not null then
    select branch_id into branch_key from sessions where id = session_key;
  elsif sale_key is not null then select branch_id into branch_key from sales where id = sale_key;
  elsif table_keys is not null then
    select branch_id into branch_key from tables where id = table_keys[1];
  else select branch_id into branch_key from products where id = product_keys[1];
  end if;

  -- Each later statement takes a new snapshot, and so sees the previous holder's writes.
  select * into branch from branches where id = branch_key for no key update;
  if not found then return null; end if;

  select json_build_object('contentHash', content_hash, 'resultId', result_id) into replay
  from commands where org_id = branch.org_id and client_id = need ->> 'clientId';
  if found then return json_build_object('replay', replay); end if;

  if session_key is not null then
    select * into play from sessions where id = session_key and branch_id = branch_key;
    if found then
      table_keys := table_keys || play.table_id;
      if need ? 'settles' then
        product_keys := product_keys || array(
          select (item ->> 'productId')::uuid from jsonb_array_elements(play.detail -> 'items') item);
      end if;
    end if;
  end if;
  if sale_key is not null then
    select * into original from sales where id = sale_key and branch_id = branch_key;
    refunds := refunds_json(sale_key);
    product_keys := array(
      select (line ->> 'productId')::uuid from jsonb_array_elements(original.lines) line);
  end if;

  if table_keys is not null then
    select json_agg(table_json(t)) into found_tables from tables t
    where t.id = any (table_keys) and t.branch_id = branch_key;
  end if;
  if need ? 'rateOfTableId' then
    select json_agg(rate_json(r)) into found_rates from rates r
    where r.branch_id = branch_key and (queued or not r.deleted) and r.id = coalesce(
      (need ->> 'rateId')::uuid,
      (select rate_id from tables where id = (need ->> 'rateOfTableId')::uuid));
  end if;
  if need ->> 'packageId' is not null then
    select json_agg(package_json(p)) into found_packages from packages p
    where p.id = (need ->> 'packageId')::uuid and p.branch_id = branch_key
      and (queued or not p.deleted);
  end if;
  if cardinality(product_keys) > 0 then
    select json_agg(product_json(p)) into found_products from products p
    where p.id = any (product_keys) and p.branch_id = branch_key;
  end if;

  if need ? 'settles' then
    member_key := coalesce(member_key, play.member_id, original.member_id);
  end if;
  if member_key is not null then
    -- One balance serves every branch, so the branch's lock does not cover it.
    with member as (select * from members where id = member_key for no key update)
    select json_agg(json_build_object('id', m.id, 'name', m.name, 'tierId', m.tier_id,
        'status', m.status, 'erased', m.erased_at is not null, 'balance', m.balance::text,
        'creditLimit', coalesce(m.credit_limit, o.credit_limit)::text)),
      json_agg(tier_json(t)) filter (where t.id is not null)
    into found_members, found_tiers
    from member m join organisations o on o.id = m.org_id left join tiers t on t.id = m.tier_id;
  end if;

  if queued then
    select json_agg(r.record) into earlier
    from jsonb_each_text(need -> 'revisions') named
    join price_revisions r on r.record_id = named.key::uuid and r.revision = named.value::integer;
  end if;
  if need ? 'authorId' then
    select json_build_object('staffId', id, 'name', name) into author from staff
    where id = (need ->> 'authorId')::uuid;
  end if;
  if need ? 'drawer' then
    select json_build_object('period', branch.period, 'openedAt', iso(branch.period_opened_at),
      'entries', drawer_entries_json(branch_key, branch.period),
      'takings', coalesce(json_agg(taken), '[]'))
    into drawer
    from (
      select method, label, sum(amount)::text as amount from payments
      where branch_id = branch_key and period = branch.period
      group by method, label order by method, label
    ) taken;
  end if;

  return json_build_object('branch', branch_json(branch), 'lastReceiptNo', branch.last_receipt_no,
    'session', case when play.id is not null then session_json(play) end,
    'sale', case when original.id is not null then sale_json(original) end, 'refunds', refunds,
    'tables', found_tables, 'rates', found_rates, 'packages', found_packages,
    'products', found_products, 'members', found_members, 'tiers', found_tiers,
    'earlier', earlier, 'author', author, 'drawer', drawer);
end $$;

-- Stores what core decided, under the lock that counter_load took.
create function counter_save(outcome jsonb) returns void language plpgsql as $$
declare
  org constant uuid := app_org_id();
  branch_key constant uuid := outcome ->> 'branchId';
  author constant uuid := outcome ->> 'staffId';
  done_at constant timestamptz := outcome ->> 'at';
  change jsonb;
  booked sales;
  open_period integer;
  opened_at timestamptz;
  its_period integer;
begin
  insert into commands (org_id, branch_id, client_id, content_hash, result_id)
  values (org, branch_key, outcome ->> 'clientId', outcome ->> 'contentHash',
    (outcome ->> 'resultId')::uuid);

  for i in 0 .. jsonb_array_length(outcome -> 'tables') - 1 loop
    change := outcome -> 'tables' -> i;
    update tables set state = change ->> 'state', version = (change ->> 'version')::integer,
      note = change ->> 'note', reserved_for = (change ->> 'reservedFor')::timestamptz,
      last_stop_at = (change ->> 'lastStopAt')::timestamptz
    where id = (change ->> 'id')::uuid;
  end loop;

  for i in 0 .. jsonb_array_length(outcome -> 'sessions') - 1 loop
    change := outcome -> 'sessions' -> i;
    if (change ->> 'isNew')::boolean then
      insert into sessions (id, org_id, branch_id, table_id, member_id, guest_name, rate_id,
        package_id, players, started_at, ended_at, paused_ms, status, staff_id, detail)
      values ((change ->> 'id')::uuid, org, branch_key, (change ->> 'tableId')::uuid,
        (change ->> 'memberId')::uuid, change ->> 'guestName', (change ->> 'rateId')::uuid,
        (change ->> 'packageId')::uuid, (change ->> 'players')::integer,
        (change ->> 'startedAt')::timestamptz, (change ->> 'endedAt')::timestamptz, 0,
        change ->> 'status', (change ->> 'staffId')::uuid, change -> 'detail');
    else
      update sessions set table_id = (change ->> 'tableId')::uuid,
        member_id = (change ->> 'memberId')::uuid, guest_name = change ->> 'guestName',
        rate_id = (change ->> 'rateId')::uuid, package_id = (change ->> 'packageId')::uuid,
        players = (change ->> 'players')::integer,
        started_at = (change ->> 'startedAt')::timestamptz,
        ended_at = (change ->> 'endedAt')::timestamptz, paused_ms = (change ->> 'pausedMs')::bigint,
        paused_at = (change ->> 'pausedAt')::timestamptz, status = change ->> 'status',
        void_reason = change ->> 'voidReason', sale_id = (change ->> 'saleId')::uuid,
        detail = change -> 'detail'
      where id = (change ->> 'id')::uuid;
    end if;
  end loop;

  for i in 0 .. jsonb_array_length(outcome -> 'products') - 1 loop
    change := outcome -> 'products' -> i;
    update products set stock = (change ->> 'stock')::integer, held = (change ->> 'held')::integer,
      sold_count = (change ->> 'soldCount')::bigint
    where id = (change ->> 'id')::uuid;
  end loop;
  if outcome -> 'movements' <> '[]' then
    insert into stock_movements (org_id, branch_id, product_id, kind, qty, reason, staff_id, at)
    select org, branch_key, m."productId", m.kind, m.qty, m.reason, author, done_at
    from jsonb_to_recordset(outcome -> 'movements')
      as m("productId" uuid, kind text, qty integer, reason text);
  end if;

  change := outcome -> 'sale';
  if change is not null then
    update branches set last_receipt_no = (change ->> 'receiptNo')::integer where id = branch_key
    returning period, period_opened_at into open_period, opened_at;
    insert into sales (id, org_id, branch_id, kind, receipt_no, session_id, linked_sale_id,
      member_id, staff_id, play, lines, table_charge, discount, manual_discount, rounding,
      adjustment, unearned, table_paid, total, method, payments, balance_after, reason,
      business_date, local_hour, created_at)
    values ((change ->> 'id')::uuid, org, branch_key, change ->> 'kind',
      (change ->> 'receiptNo')::integer, (change ->> 'sessionId')::uuid,
      (change ->> 'linkedSaleId')::uuid, (change ->> 'memberId')::uuid, author,
      nullif(change -> 'play', 'null'), change -> 'lines', (change ->> 'tableCharge')::numeric,
      (change ->> 'discount')::numeric, (change ->> 'manualDiscount')::numeric,
      (change ->> 'rounding')::numeric, (change ->> 'adjustment')::numeric,
      (change ->> 'unearned')::numeric, (change ->> 'tablePaid')::numeric,
      (change ->> 'total')::numeric, change ->> 'method', change -> 'payments',
      (change ->> 'balanceAfter')::numeric, change ->> 'reason', (change ->> 'businessDate')::date,
      (outcome ->> 'localHour')::smallint, done_at)
    returning * into booked;
    perform roll_up_sale(booked);
  elsif outcome -> 'payments' <> '[]' or outcome ? 'drawerEntry' then
    select period, period_opened_at into open_period, opened_at from branches where id = branch_key;
  end if;

  -- Money belongs to the period in which it was taken, even if that has been counted since.
  its_period := open_period;
  if done_at < opened_at then
    select min(period) into its_period from cash_ups where branch_id = branch_key and at > done_at;
  end if;
  if outcome -> 'payments' <> '[]' then
    insert into payments (branch_id, sale_id, session_id, method, label, amount, tendered, at,
      period, late)
    select branch_key, booked.id, case when booked.id is null then (outcome ->> 'resultId')::uuid end,
      p.method, p.label, p.amount, p.tendered, done_at, its_period, its_period < open_period
    from jsonb_to_recordset(outcome -> 'payments')
      as p(method text, label text, amount numeric, tendered numeric);
  end if;
  change := outcome -> 'drawerEntry';
  if change is not null then
    insert into drawer_entries (org_id, branch_id, kind, amount, reason, staff_id, at, period, late)
    values (org, branch_key, change ->> 'kind', (change ->> 'amount')::numeric, change ->> 'reason',
      author, done_at, its_period, its_period < open_period);
  end if;

  change := outcome -> 'member';
  if change is not null then
    update members set balance = (change ->> 'balance')::numeric,
      last_active_at = greatest(last_active_at, done_at)
    where id = (change ->> 'id')::uuid;
  end if;
  change := outcome -> 'ledgerEntry';
  if change is not null then
    insert into ledger_entries (org_id, branch_id, member_id, kind, amount, sale_id, session_id, at)
    values (org, branch_key, (change ->> 'memberId')::uuid, change ->> 'kind',
      (change ->> 'amount')::numeric, (change ->> 'saleId')::uuid, (change ->> 'sessionId')::uuid,
      done_at);
  end if;

  change := outcome -> 'cashUp';
  if change is not null then
    insert into cash_ups (id, org_id, branch_id, period, opened_at, at, staff_id, figures, note)
    values ((change ->> 'id')::uuid, org, branch_key, (change ->> 'period')::integer,
      (change ->> 'openedAt')::timestamptz, done_at, author,
      change - '{id,branchId,period,openedAt,at,staffId,staffName,note,late}'::text[],
      change ->> 'note');
    update branches set period = period + 1, period_opened_at = done_at where id = branch_key;
  end if;

  change := outcome -> 'log';
  insert into log_entries (org_id, branch_id, staff_id, sent_by_id, action, target_id, summary,
    reason, amount, flags, at, recorded_at)
  values (org, branch_key, author, (change ->> 'sentById')::uuid, change ->> 'action',
    outcome ->> 'resultId', change ->> 'summary', change ->> 'reason',
    (change ->> 'amount')::numeric, (change ->> 'flags')::text[], done_at,
    (change ->> 'recordedAt')::timestamptz);
end $$;
