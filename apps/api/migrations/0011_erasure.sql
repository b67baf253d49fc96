alter table users add erasure_reminded_at timestamptz;
create index users_leaving on users (erase_at) where erase_at is not null;

-- A request comes with a proof of identity, and so runs under the sign-in role. It names the
-- unfinished orders to the buyer and to their vendors.
grant update (deletion_requested_at, erase_at, erasure_reminded_at) on users to tajhiz_signin;
create policy leaving on orders for select to tajhiz_signin
  using (status in ('placed', 'confirmed', 'shipped'));
grant select (number, user_id, vendor_id, status) on orders to tajhiz_signin;

grant update (erase_at, erasure_reminded_at), delete on users to tajhiz_jobs;
create policy staff on request_replies to tajhiz_jobs using (true);
grant select (by_user_id), update (send_key) on request_replies to tajhiz_jobs;

-- Days and not instants, so that a record cannot be matched to the orders that it cancelled.
create table erasure_records (
  id uuid primary key default gen_random_uuid(),
  requested_on date not null,
  completed_on date not null
);
alter table erasure_records enable row level security;
create policy staff on erasure_records to tajhiz_jobs, tajhiz_office using (true);
grant insert on erasure_records to tajhiz_jobs;
grant select on erasure_records to tajhiz_office;
