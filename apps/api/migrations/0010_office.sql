-- Whoever changes a RIB or a link decides who is paid, so each change is kept with its author.
-- People are held by id alone, and erasing one leaves the change with no name on it.
create type vendor_change_kind as enum ('rib', 'link', 'unlink');

create table vendor_changes (
  id int primary key generated always as identity,
  vendor_id uuid not null references vendors,
  kind vendor_change_kind not null,
  old_rib text,
  new_rib text,
  user_id uuid references users on delete set null,
  author_id uuid references users on delete set null,
  at timestamptz not null
);
create index vendor_changes_by_vendor on vendor_changes (vendor_id, id);
alter table vendor_changes enable row level security;
create policy staff on vendor_changes to tajhiz_office using (true);
grant select, insert on vendor_changes to tajhiz_office;

-- The back office also finds what is archived, which the buyers' index leaves out.
create function plain_text(written text) returns text language sql immutable parallel safe
return replace(replace(
  lower(regexp_replace(normalize(written, nfkd), '[\u0300-\u036f]', '', 'g')), 'œ', 'oe'), 'Œ', 'oe');

alter table products add plain_name text not null generated always as (
  plain_text(name || ' ' || brand || ' ' || model || ' ' || coalesce(name_ar, ''))) stored;
create index products_by_date on products (created_at desc, id);

-- Narrows the products that a price list's row may join. The import then compares brand and model.
create function model_outline(model text) returns text language sql immutable parallel safe
return regexp_replace(plain_text(model), '[^a-z0-9]', '', 'g');
create index products_by_model on products (model_outline(model));

create index orders_by_date on orders (created_at desc, id);
