-- A removed line stays with quantity 0, so that a stale phone cannot bring it back.
create table cart_lines (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  offer_id uuid not null references offers,
  quantity int not null check (quantity between 0 and 999),
  price_at_add numeric(10, 2) not null,
  stock_at_add int,
  -- When the last edit was made, on the server's clock.
  updated_at timestamptz not null,
  -- Who sent that edit, and when it was made on their own clock, in milliseconds.
  device_id text,
  device_time double precision not null,
  ordered_at timestamptz,
  unique (user_id, offer_id)
);
create index cart_lines_held on cart_lines (user_id) where quantity > 0;
alter table cart_lines enable row level security;
create policy own on cart_lines to tajhiz_member using (user_id = (select acting_user()));
grant select, insert, update on cart_lines to tajhiz_member;

-- What each Idempotency-Key produced. A key with no group is closed: it can no longer order.
create table checkouts (
  user_id uuid not null references users on delete cascade,
  key text not null,
  group_id uuid,
  created_at timestamptz not null,
  primary key (user_id, key)
);
alter table checkouts enable row level security;
create policy own on checkouts to tajhiz_member using (user_id = (select acting_user()));
grant select, insert on checkouts to tajhiz_member;
