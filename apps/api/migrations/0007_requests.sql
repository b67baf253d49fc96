create type contact_method as enum ('phone', 'email', 'in_app');
create type request_stage as enum ('sent', 'read', 'answered', 'closed');

create table service_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  vendor_id uuid not null references vendors,
  listing_id uuid references listings,
  order_id uuid references orders,
  offer_id uuid references offers,
  subject text not null,
  message text not null,
  -- All that the vendor learns of the buyer: a name, and the one way of contact that was chosen.
  sender_name text,
  contact_method contact_method not null,
  contact_detail text,
  budget_mad numeric(10, 2) check (budget_mad >= 0),
  status request_stage not null default 'sent',
  unread_by_buyer boolean not null default false,
  unread_by_vendor boolean not null default true,
  -- The Idempotency-Key that it was sent with.
  send_key text,
  created_at timestamptz not null,
  -- When the last message was written.
  updated_at timestamptz not null,
  check (num_nonnulls(listing_id, order_id, offer_id) = 1),
  check ((contact_method = 'in_app') = (contact_detail is null)),
  unique (user_id, send_key)
);
create unique index service_requests_one_open
  on service_requests (user_id, coalesce(listing_id, order_id, offer_id)) where status <> 'closed';
create index service_requests_by_buyer on service_requests (user_id, updated_at desc, id);
create index service_requests_by_vendor on service_requests (vendor_id, updated_at desc, id);
create index service_requests_unread_by_buyer on service_requests (user_id) where unread_by_buyer;
create index service_requests_unread_by_vendor on service_requests (vendor_id) where unread_by_vendor;

-- A reply written for a vendor outlives its author's account.
create table request_replies (
  id uuid primary key default gen_random_uuid(),
  request_id uuid not null references service_requests on delete cascade,
  by_user_id uuid references users on delete set null,
  from_vendor boolean not null,
  message text not null,
  send_key text,
  at timestamptz not null,
  unique (by_user_id, send_key)
);
create index request_replies_by_request on request_replies (request_id, at);
create index request_replies_by_user on request_replies (by_user_id, at);

alter table service_requests enable row level security;
create policy party_reads on service_requests for select to tajhiz_member
  using (user_id = (select acting_user()) or vendor_id = (select acting_vendor()));
create policy party_moves on service_requests for update to tajhiz_member
  using (user_id = (select acting_user()) or vendor_id = (select acting_vendor()));
create policy buyer_sends on service_requests for insert to tajhiz_member
  with check (user_id = (select acting_user()));
create policy staff on service_requests to tajhiz_jobs using (true);
grant select, insert, update (
  status, sender_name, contact_method, contact_detail, budget_mad, unread_by_buyer,
  unread_by_vendor, updated_at
) on service_requests to tajhiz_member;
grant select on service_requests to tajhiz_jobs;

alter table request_replies enable row level security;
create policy party_reads on request_replies for select to tajhiz_member
  using (exists (select from service_requests where id = request_id));
create policy party_writes on request_replies for insert to tajhiz_member
  with check (
    by_user_id = (select acting_user()) and exists (select from service_requests where id = request_id)
  );
grant select, insert on request_replies to tajhiz_member;
