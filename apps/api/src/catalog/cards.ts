/** A card is what `product_entries` holds of it, and then three members that follow its offers. */
import type { ProductSummary } from '@tajhiz/contract';
import { toMad } from '@tajhiz/rules';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from '../db/transaction';
import type { Hit } from '../search/findProducts';
import { currentIndex } from '../search/memory/currentIndex';
import type { ProductIndex } from '../search/memory/productIndex';
import type { Services } from '../services';

const MOST_HELD_CARDS = 15_000;

/** A price of 0 stands for a product that is not on sale. */
type Shown = Omit<Hit, 'key'>;

/** By `doc`, which is new whenever an entry changes, so nothing here can be out of date. */
const heldCards = new WeakMap<ProductIndex, LRUCache<number, string>>();

async function storedCardsOf(db: Sql, products: ProductIndex, hits: Shown[]): Promise<string[]> {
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

async function cardTexts(db: Sql, products: ProductIndex, shown: Shown[]): Promise<string[]> {
  const { offerCount, inStock } = products;
  const endings = shown.map(({ doc, price }) => {
    const lowest = price === 0 ? null : `"${toMad(price)}"`;
    return `,"lowestPriceMad":${lowest},"offerCount":${offerCount.get(doc)},"inStock":${inStock.has(doc)}}`;
  });
  return (await storedCardsOf(db, products, shown)).map((card, at) => card + endings[at]);
}

/** The cards of a list, as the text of a JSON array. */
export async function cardsJson(db: Sql, products: ProductIndex, hits: Hit[]): Promise<string> {
  return `[${(await cardTexts(db, products, hits)).join()}]`;
}

/** The cards of these `product_entries.number`s, on sale or not, by product id. */
export async function readCards(
  services: Services,
  entries: number[],
): Promise<Map<string, ProductSummary>> {
  const { products } = await currentIndex(services);
  const shown = entries.map((entry) => {
    const doc = products.docOf(entry) as number;
    return { doc, entry, price: products.lowestPrice.get(doc) };
  });
  const texts = await cardTexts(services.db.guest, products, shown);
  const cards = texts.map((text) => JSON.parse(text) as ProductSummary);
  return new Map(cards.map((card) => [card.id, card]));
}
