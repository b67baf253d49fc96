create type business_type as enum (
  'restaurant', 'cafe', 'hotel', 'pastry', 'bakery', 'caterer', 'other'
);
create type spoken_language as enum ('fr', 'ar');

-- The profile's fields are null until profile setup.
create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null unique default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  email_verified_at timestamptz,
  full_name text,
  business_name text,
  business_type business_type,
  city text references cities,
  phone text,
  ice text check (ice ~ '^\d{15}$'),
  language spoken_language not null default 'fr',
  vendor_id uuid references vendors,
  is_admin boolean not null default false,
  deletion_requested_at timestamptz,
  erase_at timestamptz,
  created_at timestamptz not null,
  check ((deletion_requested_at is null) = (erase_at is null)),
  -- Someone else may have registered an unverified address.
  check (email_verified_at is not null or (vendor_id is null and not is_admin))
);
create index users_by_vendor on users (vendor_id) where vendor_id is not null;

alter table users enable row level security;
create policy own on users to tajhiz_member using (id = (select acting_user()));
create policy staff on users to tajhiz_signin, tajhiz_office, tajhiz_jobs using (true);
grant select, update (full_name, business_name, business_type, city, phone, ice, language)
  on users to tajhiz_member;
grant select, insert (email, email_verified_at, language, created_at),
  update (email, email_verified_at, language) on users to tajhiz_signin;
grant select, update (vendor_id, is_admin) on users to tajhiz_office;
grant select on users to tajhiz_jobs;

-- Read on every query, so that unlinking a user takes effect at once.
create function acting_vendor() returns uuid language plpgsql stable as $$
begin
  return (select vendor_id from users where id = acting_user());
end $$;

create table passwords (
  auth_id uuid primary key references users (auth_id) on delete cascade,
  hash text not null
);
alter table passwords enable row level security;
create policy staff on passwords to tajhiz_signin using (true);
grant select, insert, update, delete on passwords to tajhiz_signin;
-- A user may learn that they have a password, and never its hash.
create policy own on passwords for select to tajhiz_member
  using (auth_id = (select auth_id from users where id = (select acting_user())));
grant select (auth_id) on passwords to tajhiz_member;

create table device_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  device_name text,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index device_sessions_by_user on device_sessions (user_id);
alter table device_sessions enable row level security;
create policy staff on device_sessions to tajhiz_signin using (true);
grant select, insert, update, delete on device_sessions to tajhiz_signin;

-- Finds who holds a token in one round trip. Last use is written at most once an hour.
create function session_holder(hash bytea, at timestamptz, unused_since timestamptz)
returns table (
  session_id uuid, user_id uuid, vendor_id uuid, is_admin boolean, language spoken_language,
  leaving boolean
) language plpgsql set role = tajhiz_signin as $$
declare
  last_use timestamptz;
begin
  select s.id, u.id, u.vendor_id, u.is_admin, u.language, u.erase_at is not null, s.last_used_at
  into session_id, user_id, vendor_id, is_admin, language, leaving, last_use
  from device_sessions s join users u on u.id = s.user_id
  where s.token_hash = hash and s.last_used_at > unused_since;
  if not found then return; end if;
  if last_use < at - interval '1 hour' then
    update device_sessions set last_used_at = at where id = session_id;
  end if;
  return next;
end $$;

create type code_purpose as enum ('sign_in', 'confirmation', 'new_email', 'deletion');

-- An address has one code at a time for each purpose. `user_id` is the account that asked from a
-- session of its own, and is null for a code that anyone may ask for.
create table emailed_codes (
  email text not null,
  purpose code_purpose not null,
  user_id uuid references users on delete cascade,
  code_hash bytea not null,
  tries_left int not null,
  sent_at timestamptz not null,
  primary key (email, purpose)
);
create index emailed_codes_by_user on emailed_codes (user_id) where user_id is not null;
alter table emailed_codes enable row level security;
create policy staff on emailed_codes to tajhiz_signin, tajhiz_jobs using (true);
grant select, insert, update, delete on emailed_codes to tajhiz_signin;
grant select, delete on emailed_codes to tajhiz_jobs;

-- `source` is a hash of who tried, and is empty on the row that counts every source together.
create table attempt_tallies (
  email text not null,
  kind text not null,
  source bytea not null,
  attempts int not null,
  resets_at timestamptz not null,
  primary key (email, kind, source)
);
alter table attempt_tallies enable row level security;
create policy staff on attempt_tallies to tajhiz_signin, tajhiz_jobs using (true);
grant select, insert, update, delete on attempt_tallies to tajhiz_signin;
grant select, delete on attempt_tallies to tajhiz_jobs;

create type power_supply as enum ('single_phase', 'three_phase');
create type gas_supply as enum ('none', 'butane', 'propane', 'natural');

create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  label text not null,
  line text not null,
  city text not null references cities,
  directions text,
  contact_name text,
  contact_phone text,
  supply power_supply,
  amperes int check (amperes > 0),
  gas gas_supply,
  door_mm int check (door_mm > 0),
  is_default boolean not null,
  created_at timestamptz not null
);
create index addresses_by_user on addresses (user_id);
create unique index addresses_one_default on addresses (user_id) where is_default;
alter table addresses enable row level security;
create policy own on addresses to tajhiz_member using (user_id = (select acting_user()));
grant select, insert, update, delete on addresses to tajhiz_member;

create type favorite_target as enum ('product', 'listing');

create table favorites (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  target_type favorite_target not null,
  target_id uuid not null,
  created_at timestamptz not null,
  unique (user_id, target_type, target_id)
);
alter table favorites enable row level security;
create policy own on favorites to tajhiz_member using (user_id = (select acting_user()));
grant select, insert, delete on favorites to tajhiz_member;
