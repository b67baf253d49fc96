create type notice_kind as enum ('orders', 'requests', 'vendor_orders', 'vendor_requests');
create type notice_channel as enum ('push', 'email');

-- Everything is sent unless it has a row here.
create table muted_notices (
  user_id uuid not null references users on delete cascade,
  kind notice_kind not null,
  channel notice_channel not null,
  primary key (user_id, kind, channel)
);
alter table muted_notices enable row level security;
create policy own on muted_notices to tajhiz_member using (user_id = (select acting_user()));
create policy staff on muted_notices to tajhiz_jobs using (true);
grant select, insert, delete on muted_notices to tajhiz_member;
grant select on muted_notices to tajhiz_jobs;

-- A token ends with its session. On a shared phone it belongs to whoever registered it last.
create table push_tokens (
  token text primary key,
  session_id uuid not null unique references device_sessions on delete cascade,
  user_id uuid not null references users on delete cascade
);
create index push_tokens_by_user on push_tokens (user_id);
alter table push_tokens enable row level security;
create policy own on push_tokens for select to tajhiz_member
  using (user_id = (select acting_user()));
create policy staff on push_tokens to tajhiz_signin, tajhiz_jobs using (true);
grant select on push_tokens to tajhiz_member;
grant select, insert, update, delete on push_tokens to tajhiz_signin;
grant select, delete on push_tokens to tajhiz_jobs;
