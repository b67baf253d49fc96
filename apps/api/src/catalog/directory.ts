import type { CatalogCategory, CatalogSeller } from '@tajhiz/contract';
import { FAMILY_IDS } from '@tajhiz/specs';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';

/** A category is pictured by its dearest product, which is seldom an accessory. */
export async function readCategoryTree(db: Sql): Promise<CatalogCategory[]> {
  const { rows } = await sql<CatalogCategory>`
    select c.id, parent_id, name, name_ar, icon_key, sort_order,
      case when l.family = any (${FAMILY_IDS}::text[]) then l.family end as family,
      coalesce((select products from shelf_counts where shelf_id = c.id and vendor_id is null), 0)
        as product_count,
      (select image_keys[1] from products where id = (
        select product_id from shelved_products where shelf_id = c.id
        order by price desc, product_id desc limit 1)) as image_key
    from categories c join category_lineage l using (id)
    where shown
    order by place, name`.execute(db);
  return rows;
}

export async function readSellers(db: Sql, categoryId?: string): Promise<CatalogSeller[]> {
  const { rows } = await sql<CatalogSeller>`
    select id, name, rating::float8 from vendors join shelf_counts on vendor_id = id
    where shelf_id = coalesce(${categoryId ?? null}::uuid, whole_catalog()) and products > 0
    order by lower(name)`.execute(db);
  return rows;
}
