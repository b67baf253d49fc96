-- The public catalog. It has no row-level security, which would keep the planner from using GIN.
-- Nothing here is deleted: orders and favorites point at it, so it is archived with `active`.

create table cities (
  id text primary key check (id ~ '^[a-z0-9-]+$'),
  name text not null,
  name_ar text not null,
  spellings text[] not null default '{}',
  sort_order int not null default 1000
);

create table images (
  key text primary key,
  media_type text not null,
  bytes bytea not null
);

create table categories (
  id uuid primary key default gen_random_uuid(),
  parent_id uuid references categories check (parent_id <> id),
  name text not null,
  name_ar text not null,
  icon_key text not null,
  family text,
  sort_order int not null default 0,
  active boolean not null default true
);

create type vendor_kind as enum ('seller', 'service', 'both');

create table vendors (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  kind vendor_kind not null,
  cities text[] not null default '{}',
  rating numeric(2, 1) check (rating between 0 and 5),
  delivery_fee_mad numeric(10, 2) not null default 0 check (delivery_fee_mad >= 0),
  free_delivery_from_mad numeric(10, 2) check (free_delivery_from_mad >= 0),
  rib text check (rib ~ '^\d{24}$'),
  active boolean not null default true,
  -- Set when the vendor's last user is erased, and cleared when someone is linked.
  unattended boolean not null default false,
  visible boolean not null generated always as (active and not unattended) stored
);
create unique index vendors_by_name on vendors (lower(name));

create table products (
  id uuid primary key default gen_random_uuid(),
  category_id uuid not null references categories,
  name text not null,
  name_ar text,
  brand text not null,
  model text not null,
  description text not null default '',
  description_ar text,
  -- [{ key, value }], exactly as the supplier wrote them.
  specs jsonb not null default '[]' check (jsonb_typeof(specs) = 'array'),
  image_keys text[] not null default '{}',
  active boolean not null default true,
  created_at timestamptz not null
);
create index products_by_category on products (category_id);

create table offers (
  id uuid primary key default gen_random_uuid(),
  product_id uuid not null references products,
  vendor_id uuid not null references vendors,
  sku text,
  price_mad numeric(10, 2) not null check (price_mad > 0),
  vat_percent numeric(4, 2) not null default 20 check (vat_percent >= 0),
  on_hand int not null check (on_hand >= 0),
  -- Units of placed and confirmed orders. A recount may leave fewer than these on hand.
  reserved int not null default 0 check (reserved >= 0),
  stock int not null generated always as (greatest(on_hand - reserved, 0)) stored,
  delivery_days int not null check (delivery_days >= 0),
  delivery_cities text[] not null default '{}',
  delivers_everywhere boolean not null default false,
  warranty_months int not null default 0 check (warranty_months >= 0),
  active boolean not null default true,
  updated_at timestamptz not null,
  unique (product_id, vendor_id),
  unique (vendor_id, sku)
) with (fillfactor = 85);

create type listing_section as enum (
  'experts', 'installation', 'construction', 'rental', 'financing', 'franchising', 'employment',
  'business_sale', 'used_equipment', 'opportunities'
);
create type price_unit as enum ('total', 'per_day', 'per_month', 'on_quote');

create table listings (
  id uuid primary key default gen_random_uuid(),
  section listing_section not null,
  vendor_id uuid not null references vendors,
  title text not null,
  title_ar text,
  description text not null,
  description_ar text,
  city text not null references cities,
  price_mad numeric(10, 2) check (price_mad >= 0),
  price_unit price_unit not null,
  image_keys text[] not null default '{}',
  active boolean not null default true,
  created_at timestamptz not null,
  check ((price_unit = 'on_quote') = (price_mad is null))
);
create index listings_by_section on listings (section, created_at desc, id);
create index listings_by_vendor on listings (vendor_id);

grant select on cities, images, categories, vendors, products, offers, listings to tajhiz_guest;
grant insert, update on cities, images, categories, vendors, products, offers, listings
  to tajhiz_office;
grant update (on_hand, reserved) on offers to tajhiz_member, tajhiz_jobs;
grant update (unattended) on vendors to tajhiz_jobs;
