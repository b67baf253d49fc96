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
  vendor_name text not null,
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
  -- The vendor's and the products' names, folded for search. It holds nothing about the buyer.
  search_text text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check (total_mad = subtotal_mad + delivery_fee_mad),
  check ((payment_method = 'transfer') = (vendor_rib is not null)),
  unique (group_id, vendor_id)
);
create index orders_by_buyer on orders (user_id, created_at desc, id);
create index orders_by_vendor on orders (vendor_id, created_at desc, id);
-- Under row-level security an index cannot be searched by an enum, but it can be limited to one.
create index orders_open_by_buyer on orders (user_id, created_at desc, id)
  where status in ('placed', 'confirmed', 'shipped');
create index orders_open_by_vendor on orders (vendor_id, created_at desc, id)
  where status in ('placed', 'confirmed', 'shipped');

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

-- These policies look up one order. Written with EXISTS, they may be planned as a hash of every order
-- that the user can see, which grows with the history.
alter table order_lines enable row level security;
create policy party_reads on order_lines for select to tajhiz_member
  using ((select true from orders where id = order_id));
create policy buyer_places on order_lines for insert to tajhiz_member
  with check ((select true from orders where id = order_id and user_id = (select acting_user())));
create policy staff on order_lines to tajhiz_office, tajhiz_jobs using (true);
grant select, insert on order_lines to tajhiz_member;
grant select on order_lines to tajhiz_office, tajhiz_jobs;

alter table order_events enable row level security;
create policy party_reads on order_events for select to tajhiz_member
  using ((select true from orders where id = order_id));
create policy party_writes on order_events for insert to tajhiz_member
  with check (by_user_id = (select acting_user()) and (select true from orders where id = order_id));
create policy staff on order_events to tajhiz_office, tajhiz_jobs using (true);
grant select, insert on order_events to tajhiz_member, tajhiz_jobs;
grant select on order_events to tajhiz_office;

-- Running tallies, so that My purchases costs the same however long the history is. An order counts
-- from its confirmation. No move undoes that, so the tallies only grow.
create table bought_products (
  user_id uuid not null references users on delete cascade,
  product_id uuid not null references products,
  order_count int not null,
  unit_count int not null,
  last_line_id uuid not null references order_lines,
  last_bought_at timestamptz not null,
  primary key (user_id, product_id)
);
create index bought_products_by_date on bought_products (user_id, last_bought_at desc, product_id);
create index bought_products_by_count
  on bought_products (user_id, order_count desc, last_bought_at desc, product_id);

create table monthly_spending (
  user_id uuid not null references users on delete cascade,
  -- YYYY-MM, of the day on which the orders were placed.
  month text not null,
  order_count int not null,
  total_mad numeric(15, 2) not null,
  primary key (user_id, month)
);

alter table bought_products enable row level security;
create policy own on bought_products to tajhiz_member using (user_id = (select acting_user()));
create policy staff on bought_products to tajhiz_jobs using (true);
alter table monthly_spending enable row level security;
create policy own on monthly_spending to tajhiz_member using (user_id = (select acting_user()));
create policy staff on monthly_spending to tajhiz_jobs using (true);
grant select on bought_products, monthly_spending to tajhiz_member;
grant select, insert, update on bought_products, monthly_spending to tajhiz_jobs;

-- It changes role because the vendor who confirms may not touch the buyer's tallies.
create function tally_purchase() returns trigger language plpgsql set role = tajhiz_jobs as $$
declare
  bought orders;
begin
  select * into bought from orders where id = new.order_id;
  if bought.user_id is null then return null; end if;

  insert into monthly_spending as tally
  values (bought.user_id, to_char(bought.created_at at time zone 'UTC', 'YYYY-MM'), 1, bought.total_mad)
  on conflict (user_id, month) do update
  set order_count = tally.order_count + 1, total_mad = tally.total_mad + excluded.total_mad;

  insert into bought_products as tally
  select bought.user_id, product_id, 1, quantity, id, bought.created_at
  from order_lines where order_id = bought.id order by product_id
  on conflict (user_id, product_id) do update
  set order_count = tally.order_count + 1,
    unit_count = tally.unit_count + excluded.unit_count,
    -- Vendors confirm in any order, and the last purchase is the one placed last.
    last_line_id = case when excluded.last_bought_at >= tally.last_bought_at
      then excluded.last_line_id else tally.last_line_id end,
    last_bought_at = greatest(tally.last_bought_at, excluded.last_bought_at);
  return null;
end $$;
create trigger tally_purchase after insert on order_events
  for each row when (new.status = 'confirmed') execute function tally_purchase();
