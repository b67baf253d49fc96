import type { CatalogCategory, CatalogSeller } from '@tajhiz/contract';
import { FAMILY_IDS } from '@tajhiz/specs';
import { sql } from 'kysely';
import { docsOnSale } from '../search/filters';
import { currentIndex } from '../search/memory/currentIndex';
import { Matcher, type DocSet } from '../search/memory/matcher';
import type { ProductIndex } from '../search/memory/productIndex';
import type { Services } from '../services';

/** The products that are directly in a category. `price` and `entry` are those of the dearest. */
interface Shelf {
  id: string;
  count: number;
  price: number;
  entry: number;
}

export function shelvesOf(products: ProductIndex, docs: DocSet): Map<string, Shelf> {
  const shelves = new Map<string, Shelf>();
  docs.forEach((doc) => {
    const { categoryId: id, lowestPrice: price, entry } = products.itemOf(doc);
    const shelf = shelves.get(id);
    const isDearest = !shelf || (price - shelf.price || entry - shelf.entry) > 0;
    if (isDearest) shelves.set(id, { id, count: (shelf?.count ?? 0) + 1, price, entry });
    else shelf.count++;
  });
  return shelves;
}

/** A category is pictured by its dearest product, which is seldom an accessory. */
export async function readCategoryTree(services: Services): Promise<CatalogCategory[]> {
  const { products } = await currentIndex(services);
  const shelves = JSON.stringify([...shelvesOf(products, products.onSale).values()]);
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
  const ids = new Set<string>();
  docsOnSale(products, new Matcher(products), category, []).forEach((doc) => {
    for (const { vendorId } of products.itemOf(doc).offers) ids.add(vendorId);
  });
  const { rows } = await sql<CatalogSeller>`
    select id, name, rating::float8 from vendors where id = any (${[...ids]}::uuid[])
    order by lower(name)`.execute(services.db.guest);
  return rows;
}
