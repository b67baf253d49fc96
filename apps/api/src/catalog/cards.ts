/** A card is what `product_entries` holds of it, and then three members that follow its offers. */
import type { ProductSummary } from '@tajhiz/contract';
import { toMad } from '@tajhiz/rules';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Sql } from '../db/transaction';
import type { Hit } from '../search/productPage';
import { currentIndex } from '../search/memory/currentIndex';
import type { ProductIndex } from '../search/memory/productIndex';
import type { Services } from '../services';

const MOST_HELD_CARDS = 15_000;

/** A price of 0 stands for a product that is not on sale. */
type Shown = Omit<Hit, 'key'>;

interface Terms {
  price: number;
  offerCount: number;
  inStock: boolean;
}

/** A card as it was last written. Its text up to `storedLength` is what the database holds. */
interface HeldCard extends Terms {
  text: string;
  storedLength: number;
}

function cardOf(stored: string, { price, offerCount, inStock }: Terms): HeldCard {
  const lowest = price === 0 ? null : `"${toMad(price)}"`;
  const ending = `"lowestPriceMad":${lowest},"offerCount":${offerCount},"inStock":${inStock}}`;
  return { price, offerCount, inStock, text: [stored, ending].join(), storedLength: stored.length };
}

function hasTerms(card: HeldCard, { price, offerCount, inStock }: Terms): boolean {
  return card.price === price && card.offerCount === offerCount && card.inStock === inStock;
}

async function readStoredCards(db: Sql, entries: number[]): Promise<Map<number, string>> {
  const { rows } = await sql<{ number: number; open: string }>`
    select number, left(card, -1) as open from product_entries
    where number = any (${entries}::int[])`.execute(db);
  return new Map(rows.map(({ number, open }) => [number, open]));
}

/** By `doc`, which is new whenever an entry changes, so a stored part is never out of date. */
const heldCards = new WeakMap<ProductIndex, LRUCache<number, HeldCard>>();

async function cardTexts(db: Sql, products: ProductIndex, shown: Shown[]): Promise<string[]> {
  const held = heldCards.get(products) ?? new LRUCache({ max: MOST_HELD_CARDS });
  heldCards.set(products, held);
  const wanted = shown.map(({ doc, entry, price }) => ({
    doc,
    entry,
    price,
    offerCount: products.offerCount.get(doc),
    inStock: products.inStock.has(doc),
    known: held.get(doc),
  }));
  const missing = wanted.filter(({ known }) => !known).map(({ entry }) => entry);
  const read = missing.length > 0 ? await readStoredCards(db, missing) : undefined;
  return wanted.map((terms) => {
    const { doc, entry, known } = terms;
    if (known && hasTerms(known, terms)) return known.text;
    const stored = known?.text.slice(0, known.storedLength) ?? (read?.get(entry) as string);
    const card = cardOf(stored, terms);
    held.set(doc, card);
    return card.text;
  });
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
