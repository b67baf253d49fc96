-- Each server holds the search index in memory (src/search/memory). The database keeps what the index
-- is loaded from, and a log that tells a server what to load again. All of it is derived, so the
-- tables that it replaces are dropped, and the next start fills the new ones.
drop view shown_cards;
drop function follow_offer, follow_vendor, follow_vocabulary, follow_product_index cascade;
drop function reprice_products, price_lists, card_json;
drop table product_index, product_cards, shelved_products, shelf_counts, listing_index,
  search_words, lexicon_edition;
drop type shelf_entry, search_scope;
delete from installation where key = 'index';

-- `shelf_ids` are the category and its ancestors.
create or replace recursive view category_lineage (id, shelf_ids, names, family, shown, place) as
  select id, array[id], array[name || ' ' || name_ar], family, active, array[sort_order]
  from categories where parent_id is null
  union all
  select c.id, above.shelf_ids || c.id, above.names || (c.name || ' ' || c.name_ar),
    coalesce(c.family, above.family), above.shown and c.active, above.place || c.sort_order
  from categories c join category_lineage above on above.id = c.parent_id;
drop function whole_catalog;

-- What refreshCatalog derives from a product and its category. `indexed`, `card` and `facts` are JSON.
-- There is no foreign key, since checking one would wait for a product's row under the index's lock.
create table product_entries (
  number int generated always as identity unique,
  product_id uuid primary key,
  family text,
  indexed text not null,
  card text not null,
  facts text not null
);

create table listing_entries (
  listing_id uuid primary key,
  document text not null
);

create type catalog_topic as enum ('products', 'offers', 'vendors', 'listings', 'vocabulary');
create sequence catalog_editions;

-- The ids of a change of offers are those of their products. `edition` is null until the commit.
create table catalog_changes (
  edition int8 unique,
  topic catalog_topic not null,
  ids uuid[] not null
);
insert into catalog_changes values (nextval('catalog_editions'), 'vocabulary', '{}');

-- The lock lasts from here to the end of the commit, so editions become visible in order. A server
-- that falls behind what is kept loads everything again.
create function number_catalog_change() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('catalog editions'));
  update catalog_changes set edition = nextval('catalog_editions') where edition is null;
  if found then
    delete from catalog_changes where edition < (select currval('catalog_editions') - 5000);
  end if;
  return null;
end $$;

create constraint trigger catalog_change_committed after insert on catalog_changes
  initially deferred for each row execute function number_catalog_change();

-- The trigger's argument is the topic. A sale that leaves an offer in stock logs nothing.
create function log_catalog_change() returns trigger language plpgsql as $$
declare
  topic catalog_topic := tg_argv[0];
  ids uuid[] := '{}';
begin
  if topic = 'offers' and tg_op = 'UPDATE' then
    ids := array(
      select product_id from (
        select id, product_id, vendor_id, price_mad, active, stock > 0 as stocked from old_rows
        union all
        select id, product_id, vendor_id, price_mad, active, stock > 0 from new_rows) either
      group by id, product_id, vendor_id, price_mad, active, stocked having count(*) = 1);
  elsif topic in ('offers', 'products') then
    ids := array(select product_id from new_rows);
  elsif topic = 'listings' then
    ids := array(select listing_id from new_rows);
  elsif topic = 'vendors' then
    ids := array[new.id];
  end if;
  if topic = 'vocabulary' or ids <> '{}' then
    insert into catalog_changes values (null, topic, array(select distinct unnest(ids)));
  end if;
  return null;
end $$;

create trigger offers_added after insert on offers
  referencing new table as new_rows execute function log_catalog_change('offers');
create trigger offers_changed after update on offers
  referencing old table as old_rows new table as new_rows
  execute function log_catalog_change('offers');
create trigger product_entries_added after insert on product_entries
  referencing new table as new_rows execute function log_catalog_change('products');
create trigger product_entries_changed after update on product_entries
  referencing new table as new_rows execute function log_catalog_change('products');
create trigger listing_entries_added after insert on listing_entries
  referencing new table as new_rows execute function log_catalog_change('listings');
create trigger listing_entries_changed after update on listing_entries
  referencing new table as new_rows execute function log_catalog_change('listings');
create trigger vendor_shown_or_hidden after update on vendors
  for each row when (old.visible <> new.visible) execute function log_catalog_change('vendors');
create trigger vocabulary_changed after insert or update or delete on search_vocabulary
  execute function log_catalog_change('vocabulary');

grant select on product_entries, listing_entries, catalog_changes to tajhiz_guest;
grant insert, update on product_entries, listing_entries to tajhiz_office;
grant insert, update (edition), delete on catalog_changes
  to tajhiz_office, tajhiz_member, tajhiz_jobs, tajhiz_signin;
grant usage on catalog_editions to tajhiz_office, tajhiz_member, tajhiz_jobs, tajhiz_signin;
