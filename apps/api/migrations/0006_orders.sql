create type order_stage as enum (
  'placed', 'confirmed', 'shipped', 'delivered', 'cancelled', 'rejected'
);
create type settlement as enum ('cod', 'transfer');

create sequence order_numbers start 2001;

-- An order copies what it needs, so later edits of a profile, address or vendor never change it.
-- Every column about the buyer is nullable, because erasure blanks it.
create table orders (
  id uuid primary key default gen_random_uuid(),
  number text not null unique default 'C-' || nextval('order_numbers'),
  user_id uuid references users,
  vendor_id uuid not null references vendors,
  group_id uuid not null,
  status order_stage not null default 'placed',
  payment_method settlement not null,
  vendor_rib text,
  buyer_name text,
  business_name text,
  ice text,
  address_snapshot text,
  city text not null references cities,
  phone text,
  note text,
  subtotal_mad numeric(15, 2) not null check (subtotal_mad > 0),
  delivery_fee_mad numeric(10, 2) not null check (delivery_fee_mad >= 0),
  total_mad numeric(15, 2) not null,
  -- The longest delay among the order's offers.
  delivery_days int not null,
  tracking_number text,
  rejection_reason text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (total_mad = subtotal_mad + delivery_fee_mad),
  check ((payment_method = 'transfer') = (vendor_rib is not null)),
  unique (group_id, vendor_id)
);
create index orders_by_buyer on orders (user_id, created_at desc, id);
create index orders_by_vendor on orders (vendor_id, created_at desc, id);

create table order_lines (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  position int not null,
  offer_id uuid not null references offers,
  product_id uuid not null references products,
  product_name text not null,
  product_name_ar text,
  unit_price_mad numeric(10, 2) not null,
  vat_percent numeric(4, 2) not null,
  quantity int not null check (quantity between 1 and 999),
  line_total_mad numeric(15, 2) not null check (line_total_mad = unit_price_mad * quantity),
  unique (order_id, offer_id)
);

-- No move leads back to a status, so each has one event at most.
create table order_events (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  status order_stage not null,
  at timestamptz not null,
  by_user_id uuid references users on delete set null,
  unique (order_id, status)
);
create index order_events_by_user on order_events (by_user_id);

alter table orders enable row level security;
create policy party_reads on orders for select to tajhiz_member
  using (user_id = (select acting_user()) or vendor_id = (select acting_vendor()));
create policy party_moves on orders for update to tajhiz_member
  using (user_id = (select acting_user()) or vendor_id = (select acting_vendor()));
create policy buyer_places on orders for insert to tajhiz_member
  with check (user_id = (select acting_user()) and status = 'placed');
create policy staff on orders to tajhiz_office, tajhiz_jobs using (true);
grant usage on sequence order_numbers to tajhiz_member;
grant select, insert, update (status, tracking_number, rejection_reason, updated_at)
  on orders to tajhiz_member;
grant select on orders to tajhiz_office;
grant select, update on orders to tajhiz_jobs;

alter table order_lines enable row level security;
create policy party_reads on order_lines for select to tajhiz_member
  using (exists (select from orders where id = order_id));
create policy buyer_places on order_lines for insert to tajhiz_member
  with check (exists (select from orders where id = order_id and user_id = (select acting_user())));
create policy staff on order_lines to tajhiz_office, tajhiz_jobs using (true);
grant select, insert on order_lines to tajhiz_member;
grant select on order_lines to tajhiz_office, tajhiz_jobs;

alter table order_events enable row level security;
create policy party_reads on order_events for select to tajhiz_member
  using (exists (select from orders where id = order_id));
create policy party_writes on order_events for insert to tajhiz_member
  with check (by_user_id = (select acting_user()) and exists (select from orders where id = order_id));
create policy staff on order_events to tajhiz_office, tajhiz_jobs using (true);
grant select, insert on order_events to tajhiz_member, tajhiz_jobs;
grant select on order_events to tajhiz_office;
