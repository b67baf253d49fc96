import type { CatalogCategory, CatalogSeller } from '@tajhiz/contract';
import { FAMILY_IDS } from '@tajhiz/specs';
import { sql } from 'kysely';
import { matchesOfScope } from '../search/filters';
import { currentIndex } from '../search/memory/currentIndex';
import { matching, type DocSet } from '../search/memory/matcher';
import type { ProductIndex } from '../search/memory/productIndex';
import type { Services } from '../services';

/** The products that are directly in a category. `price` and `entry` are those of the dearest. */
interface Shelf {
  id: string;
  count: number;
  price: number;
  entry: number;
}

export function shelvesOf(products: ProductIndex, docs: DocSet): Shelf[] {
  const shelves = products.categories.values.map((id) => ({ id, count: 0, price: 0, entry: 0 }));
  docs.forEach((doc) => {
    const shelf = shelves[products.category.get(doc)] as Shelf;
    const price = products.lowestPrice.get(doc);
    shelf.count++;
    if ((price - shelf.price || products.keyOf(doc) - shelf.entry) < 0) return;
    shelf.price = price;
    shelf.entry = products.keyOf(doc);
  });
  return shelves.filter(({ count }) => count > 0);
}

/** A category is pictured by its dearest product, which is seldom an accessory. */
export async function readCategoryTree(services: Services): Promise<CatalogCategory[]> {
  const { products } = await currentIndex(services);
  const shelves = JSON.stringify(shelvesOf(products, products.onSale));
  const { rows } = await sql<CatalogCategory>`
    with lineage as (table category_lineage), below as (
      select shelf_id as id, sum(count) as products,
        (array_agg(entry order by price desc, entry desc))[1] as dearest
      from json_to_recordset(${shelves}::json) as own (id uuid, count int, price int8, entry int)
      join lineage using (id), unnest(shelf_ids) shelf_id
      group by 1
    )
    select id, parent_id, name, name_ar, icon_key, sort_order,
      case when lineage.family = any (${FAMILY_IDS}::text[]) then lineage.family end as family,
      coalesce(products, 0) as product_count,
      (select image_keys[1] from products p
        where p.id = (select product_id from product_entries where number = dearest)) as image_key
    from categories join lineage using (id) left join below using (id)
    where shown
    order by place, name`.execute(services.db.guest);
  return rows;
}

export async function readSellers(services: Services, category?: string): Promise<CatalogSeller[]> {
  const { products } = await currentIndex(services);
  const { firstOffer, offerCount, offers, onSale, vendors } = products;
  const selling = new Uint8Array(vendors.values.length);
  matching(products, (matcher) =>
    matcher.narrow(onSale, matchesOfScope({ category })).forEach((doc) => {
      const first = firstOffer.get(doc);
      for (let at = 0; at < offerCount.get(doc); at++) selling[offers.vendor.get(first + at)] = 1;
    }),
  );
  const ids = vendors.values.filter((_, vendor) => selling[vendor]);
  const { rows } = await sql<CatalogSeller>`
    select id, name, rating::float8 from vendors where id = any (${ids}::uuid[])
    order by lower(name)`.execute(services.db.guest);
  return rows;
}
