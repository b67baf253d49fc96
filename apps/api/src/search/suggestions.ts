import type { ProductPage } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import { matching } from './rank';
import type { Concept } from './text/concepts';
import { anyOf } from './text/lexemes';
import { matchOfConcept } from './text/textQuery';

const MOST_SUGGESTIONS = 4;
const SAMPLE = 200;

/** The categories where any part of the query is found, and after them the largest main ones. */
export async function suggestCategories(
  db: Sql,
  concepts: Concept[],
): Promise<ProductPage['suggestions']> {
  const kinds = concepts.filter((concept) => concept.isKind);
  const match = anyOf((kinds.length > 0 ? kinds : concepts).map(matchOfConcept));
  const { rows } = await sql<ProductPage['suggestions'][number]>`
    with found as (
      select shelf_ids[cardinality(shelf_ids)] as id, count(*) as hits
      from (
        select shelf_ids from (select * from product_index where ${matching(match)} offset 0) hit
        where prices is not null limit ${sql.lit(SAMPLE)}
      ) sample
      group by 1
    )
    select id, name, name_ar, icon_key
    from categories
    join category_lineage using (id)
    join shelf_counts on shelf_id = id and vendor_id is null
    left join found using (id)
    where shown and products > 0 and (hits > 0 or parent_id is null)
    order by hits desc nulls last, products desc, id
    limit ${sql.lit(MOST_SUGGESTIONS)}`.execute(db);
  return rows;
}
