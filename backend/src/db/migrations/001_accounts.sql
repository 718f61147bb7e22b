-- Accounts, clubs and staff, and the identity that every policy reads.
--
-- Requests run as billiard_app, which sees only what the policies allow. Foreign keys ignore
-- policies, so each one includes the branch or the organisation.

do $$
begin
  if not exists (select from pg_roles where rolname = 'billiard_app') then
    begin
      create role billiard_app nologin;
    exception when duplicate_object or unique_violation then
      -- Roles belong to the whole server, so another database's migration may have won.
      null;
    end;
  end if;
  begin
    set local role billiard_app;
    reset role;
  exception when insufficient_privilege then
    grant billiard_app to current_user;
  end;
end $$;

create domain amount as numeric(14, 2);

-- A local setting reads '' once its transaction has ended.
create function app_user_id() returns uuid language sql stable
return nullif(current_setting('app.user_id', true), '')::uuid;

create function app_org_id() returns uuid language sql stable
return nullif(current_setting('app.org_id', true), '')::uuid;

create function app_branch_ids() returns uuid[] language sql stable
return nullif(current_setting('app.branch_ids', true), '')::uuid[];

create function app_is_owner() returns boolean language sql stable
return current_setting('app.is_owner', true) = 'true';

-- Gives billiard_app the named rights on a table, for the caller's own rows only. The sub-selects
-- make each setting a constant of the statement.
create procedure isolate(target regclass, scope text, rights text) language plpgsql as $$
declare
  org constant text := 'org_id = (select app_org_id())';
  branch constant text := 'branch_id = any ((select app_branch_ids())::uuid[])';
begin
  execute format('alter table %s enable row level security', target);
  execute format('create policy isolation on %s using (%s)', target, case scope
    when 'org' then org
    when 'branch' then branch
    when 'org and branch' then org || ' and ' || branch
    when 'org and any branch' then org || ' and (branch_id is null or ' || branch || ')'
  end);
  execute format('grant %s on %s to billiard_app', rights, target);
end $$;

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint users_email_key unique,
  name text not null,
  password_hash text not null,
  created_at timestamptz not null
);
alter table users enable row level security;
create policy isolation on users using (id = (select app_user_id()));
grant select, update on users to billiard_app;

create table tokens (
  hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null
);
create index on tokens (user_id);
alter table tokens enable row level security;
create policy isolation on tokens using (user_id = (select app_user_id()));
grant select, delete on tokens to billiard_app;

create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency char(3) not null,
  country char(2),
  owner_user_id uuid not null constraint organisations_owner_key unique references users,
  report_pin_hash text,
  credit_limit amount check (credit_limit >= 0),
  receipt_header text not null default '',
  receipt_footer text not null default '',
  other_methods text[] not null default '{}',
  created_at timestamptz not null
);
alter table organisations enable row level security;
create policy isolation on organisations using (id = (select app_org_id()));
grant select, update on organisations to billiard_app;

-- Every counter write locks its branch's row, which puts a branch's writes in one order.
create table branches (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  time_zone text not null,
  day_ends_at text not null default '05:00',
  round_to amount not null default 0.01 check (round_to > 0),
  archived boolean not null default false,
  last_receipt_no integer not null default 0,
  -- The drawer's open period, which a cash-up closes.
  period integer not null default 1,
  period_opened_at timestamptz,
  unique (org_id, id)
) with (fillfactor = 20);
alter table branches enable row level security;
create policy isolation on branches using (
  org_id = (select app_org_id())
  and (id = any ((select app_branch_ids())::uuid[]) or (select app_is_owner()))
);
grant select, insert, update on branches to billiard_app;

create table roles (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  permissions text[] not null,
  unique (org_id, id)
);
call isolate('roles', 'org', 'select, insert, update, delete');

create table staff (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  -- Null until the invitation is accepted. An account belongs to one organisation.
  user_id uuid constraint staff_user_key unique references users on delete set null,
  name text not null,
  email text not null,
  phone text,
  role_id uuid not null,
  -- The owner has every branch, whatever stands here.
  branch_ids uuid[] not null,
  status text not null default 'active' check (status in ('active', 'suspended')),
  invite_code_hash text,
  invite_expires_at timestamptz,
  -- The row outlives the person's data, because sales and the log point to it.
  erased_at timestamptz,
  unique (org_id, id),
  constraint staff_role_fkey foreign key (org_id, role_id) references roles (org_id, id)
);
create unique index staff_email_key on staff (email, org_id) where erased_at is null;
call isolate('staff', 'org', 'select, insert, update, delete');

-- Sets the transaction's identity from app.user_id, and describes that caller. Call it again after
-- creating a branch. Suspended staff get no identity, and so see nothing.
create function refresh_identity() returns json
language plpgsql security definer set search_path from current as $$
declare
  caller record;
begin
  select s.id, s.org_id, s.name, s.status, r.permissions, owned.is_owner, reach.*
  into caller
  from staff s
  join roles r on r.id = s.role_id
  join organisations o on o.id = s.org_id
  cross join lateral (select o.owner_user_id = s.user_id as is_owner) owned
  cross join lateral (
    select coalesce(array_agg(b.id) filter (where mine), '{}') as branch_ids,
      bool_and(mine or b.archived) as has_all_branches
    from branches b, lateral (select owned.is_owner or b.id = any (s.branch_ids) as mine) access
    where b.org_id = s.org_id
  ) reach
  where s.user_id = app_user_id();

  if caller.status = 'active' then
    perform set_config('app.org_id', caller.org_id::text, true),
      set_config('app.branch_ids', caller.branch_ids::text, true),
      set_config('app.is_owner', caller.is_owner::text, true);
  end if;
  return json_build_object(
    'userId', app_user_id(), 'staffId', caller.id, 'orgId', caller.org_id, 'name', caller.name,
    'status', caller.status, 'isOwner', coalesce(caller.is_owner, false),
    'permissions', coalesce(caller.permissions, '{}'),
    'branchIds', coalesce(caller.branch_ids, '{}'),
    'hasAllBranches', coalesce(caller.has_all_branches, false));
end $$;

-- Starts a request: drops to the restricted role, and answers the caller or null.
create function enter(token_hash text) returns json language plpgsql as $$
declare
  owner uuid;
begin
  select user_id into owner from tokens where hash = token_hash;
  perform set_config('app.user_id', coalesce(owner::text, ''), true),
    set_config('role', 'billiard_app', true);
  return case when owner is not null then refresh_identity() end;
end $$;
