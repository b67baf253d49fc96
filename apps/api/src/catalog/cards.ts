/** A card is what `product_entries` holds of it, and then three members that follow its offers. */
import type { ProductSummary } from '@tajhiz/contract';
import { toMad } from '@tajhiz/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from '../db/transaction';
import type { Hit } from '../search/findProducts';
import type { ProductIndex } from '../search/memory/productIndex';

const MOST_HELD_CARDS = 15_000;

/** Those three, over rows of `offers_on_sale o`. */
export const SALE_TERMS = `min(price_mad)::text as "lowestPriceMad", count(*) as "offerCount",
  coalesce(bool_or(o.stock > 0), false) as "inStock"`;

/** A product's card, as a column of any query. Its price is null when nothing of it is on sale. */
export function productCardJson(productId: Expression<unknown>): RawBuilder<ProductSummary> {
  return sql`(
    select card::jsonb || to_jsonb(terms) from product_entries e,
      lateral (select ${sql.raw(SALE_TERMS)} from offers_on_sale o where o.product_id = e.product_id) terms
    where e.product_id = ${productId})`;
}

/** By `doc`, which is new whenever an entry changes, so nothing here can be out of date. */
const heldCards = new WeakMap<ProductIndex, LRUCache<number, string>>();

async function storedCardsOf(db: Sql, products: ProductIndex, hits: Hit[]): Promise<string[]> {
  const held = heldCards.get(products) ?? new LRUCache({ max: MOST_HELD_CARDS });
  heldCards.set(products, held);
  const cards = hits.map(({ doc }) => held.get(doc));
  const missing = hits.filter((_, at) => !cards[at]).map(({ entry }) => entry);
  if (missing.length === 0) return cards as string[];
  const { rows } = await sql<{ number: number; open: string }>`
    select number, left(card, -1) as open from product_entries
    where number = any (${missing}::int[])`.execute(db);
  const read = new Map(rows.map(({ number, open }) => [number, open]));
  return hits.map(({ doc, entry }, at) => {
    const card = cards[at] ?? (read.get(entry) as string);
    held.set(doc, card);
    return card;
  });
}

/** The cards of a list, as the text of a JSON array. */
export async function cardsJson(db: Sql, products: ProductIndex, hits: Hit[]): Promise<string> {
  const { offerCount, inStock } = products;
  const endings = hits.map(
    ({ doc, price }) =>
      `,"lowestPriceMad":"${toMad(price)}","offerCount":${offerCount.get(doc)},"inStock":${inStock.has(doc)}}`,
  );
  const stored = await storedCardsOf(db, products, hits);
  return `[${stored.map((card, at) => card + endings[at]).join()}]`;
}
