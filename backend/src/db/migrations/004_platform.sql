-- State that server processes share. Requests have no rights on it, and backups leave it out.

create table throttles (
  key text primary key,
  tries integer not null,
  expires_at timestamptz not null
);

create table jobs (
  name text primary key,
  due_at timestamptz not null
);

-- An account without a club can see no staff, yet must learn that an invitation waits for it.
create function is_invited() returns boolean
language sql stable security definer set search_path from current
return exists (
  select from staff s join users u on u.email = s.email
  where u.id = app_user_id() and s.user_id is null and s.erased_at is null and s.status = 'active'
);
