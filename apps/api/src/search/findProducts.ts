import { PAGE_SIZE, type ProductListQuery, type ProductSort } from '@tajhiz/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Sql } from '../db/transaction';
import { allHold, conditionsOf, priceUnder, specConditionsOf } from './filters';
import { LEXICON_EDITION } from './lexiconStore';
import { productRankOn } from './rank';
import type { Reading } from './readings';

export interface CardPage {
  total: number;
  /** The cards' JSON, with commas between. */
  cards: string;
}

/** The id settles ties, so that paging never repeats or skips a product. */
export function orderOf(sort: ProductSort | undefined): RawBuilder<unknown> {
  if (sort === 'price') return sql`price, product_id`;
  if (sort === 'price_desc') return sql`price desc, product_id desc`;
  return sql`listed_at desc, product_id desc`;
}

/** Hidden from the planner, so that every page has the one kept plan. */
export function pageClause(page: number): RawBuilder<unknown> {
  return sql`limit ${sql.lit(PAGE_SIZE)} offset (select ${(page - 1) * PAGE_SIZE}::int)`;
}

/** Gathers the matches once, to count and sort them, and reads the cards of one page only. */
export async function findProducts(
  db: Sql,
  list: ProductListQuery,
  search?: Reading,
): Promise<CardPage & { edition: number }> {
  const ranked = search && (list.sort ?? 'relevance') === 'relevance';
  const order = ranked ? sql`rank, offer_count desc, product_id` : orderOf(list.sort);
  const sortKey = ranked ? sql`${productRankOn(search.ladder)} as rank` : sql`listed_at`;
  const { rows } = await sql<CardPage & { edition: number }>`
    with hits as materialized (
      select product_id, ${priceUnder(list)} as price, cardinality(prices) as offer_count,
        stocked_prices is not null as in_stock, ${sortKey}
      from product_index
      where ${allHold([...conditionsOf(list, search?.match), ...specConditionsOf(list)])}
    )
    select ${LEXICON_EDITION} as edition, (select count(*) from hits) as total,
      array_to_string(array(
        select card_json(
          (select members from product_cards c where c.product_id = shown.product_id),
          price, offer_count, in_stock)
        from (select * from hits order by ${order} ${pageClause(list.page)}) shown
        order by ${order}
      ), ',') as cards`.execute(db);
  return rows[0] as CardPage & { edition: number };
}
