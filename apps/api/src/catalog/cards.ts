/** A card is what `product_entries` holds of it, and then three members that follow its offers. */
import type { ProductSummary } from '@tajhiz/contract';
import { toMad } from '@tajhiz/rules';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Hit } from '../search/findProducts';
import type { HeldProduct } from '../search/memory/productIndex';
import { perServer, type Services } from '../services';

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

/** An entry that changes becomes a new HeldProduct, so nothing here can be out of date. */
const heldCards = perServer(() => new LRUCache<HeldProduct, string>({ max: MOST_HELD_CARDS }));

async function storedCardsOf(services: Services, products: HeldProduct[]): Promise<string[]> {
  const held = heldCards(services);
  const cards = products.map((product) => held.get(product));
  const missing = products.filter((_, at) => !cards[at]).map(({ entry }) => entry);
  if (missing.length === 0) return cards as string[];
  const { rows } = await sql<{ number: number; open: string }>`
    select number, left(card, -1) as open from product_entries
    where number = any (${missing}::int[])`.execute(services.db.guest);
  const read = new Map(rows.map(({ number, open }) => [number, open]));
  return products.map((product, at) => {
    const card = cards[at] ?? (read.get(product.entry) as string);
    held.set(product, card);
    return card;
  });
}

/** The cards of a list, as the text of a JSON array. */
export async function cardsJson(services: Services, hits: Hit[]): Promise<string> {
  const endings = hits.map(
    ({ price, product: { offers, inStock } }) =>
      `,"lowestPriceMad":"${toMad(price)}","offerCount":${offers.length},"inStock":${inStock}}`,
  );
  const stored = await storedCardsOf(
    services,
    hits.map(({ product }) => product),
  );
  return `[${stored.map((card, at) => card + endings[at]).join()}]`;
}
