-- A removed line stays with quantity 0, so that a stale phone cannot bring it back.
create table cart_lines (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  offer_id uuid not null references offers,
  quantity int not null check (quantity between 0 and 999),
  price_at_add numeric(10, 2) not null,
  stock_at_add int,
  updated_at timestamptz not null,
  unique (user_id, offer_id)
);
alter table cart_lines enable row level security;
create policy own on cart_lines to tajhiz_member using (user_id = (select acting_user()));
grant select, insert, update, delete on cart_lines to tajhiz_member;

-- What each Idempotency-Key produced.
create table checkouts (
  user_id uuid not null references users on delete cascade,
  key text not null,
  group_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
alter table checkouts enable row level security;
create policy own on checkouts to tajhiz_member using (user_id = (select acting_user()));
grant select, insert on checkouts to tajhiz_member;
