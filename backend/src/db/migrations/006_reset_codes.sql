-- The one-time code with which a forgotten password is replaced.
alter table users add column reset_code_hash text, add column reset_expires_at timestamptz;
