/** Reads the database into an index: all of it, or what `catalog_changes` names. */
import { sql, type RawBuilder } from 'kysely';
import type { CatalogTopic } from '../../db/rows.generated';
import type { Sql } from '../../db/transaction';
import { slicesOf } from '../../slices';
import type { SearchDocument } from '../text/document';
import type { VocabularyEntry } from '../text/lexicon';
import { ProductIndex, type IndexedTraits, type OfferTerms } from './productIndex';
import { TextIndex } from './textIndex';

/** The database prepares the next batches while the server takes one in. */
const BATCHES_AT_ONCE = 3;

export interface CatalogIndex {
  /** It holds every change up to this one, and perhaps some later ones. */
  edition: number;
  products: ProductIndex;
  listings: TextIndex<string>;
  vocabulary: VocabularyEntry[];
}

async function inLanes<Key>(keys: Key[], load: (batch: Key[]) => Promise<void>): Promise<void> {
  const batches = slicesOf(keys);
  const lane = async (): Promise<void> => {
    for await (const batch of batches) await load(batch);
  };
  const lanes = Array.from({ length: BATCHES_AT_ONCE }, lane);
  // No lane may outlive a failure, or it could write over what a later update has loaded.
  await Promise.allSettled(lanes);
  await Promise.all(lanes);
}

async function keysOf<Key>(db: Sql, query: RawBuilder<unknown>): Promise<Key[]> {
  const { rows } = await sql<{ keys: Key[] }>`select to_json(array(${query})) as keys`.execute(db);
  return rows[0]?.keys ?? [];
}

async function loadProducts(
  db: Sql,
  { products }: CatalogIndex,
  part: 'whole' | 'offers',
  which: RawBuilder<unknown>,
): Promise<void> {
  const entries = await keysOf(db, sql`select number from product_entries ${which} order by 1`);
  await inLanes(entries, async (batch) => {
    const { rows } = await sql<{ number: number; indexed: string | null; offers: OfferTerms[] }>`
      select number, ${sql.raw(part === 'whole' ? 'indexed' : 'null')} as indexed,
        to_json(array(
          select json_build_array((price_mad * 100)::int8, vendor_id, stock > 0)
          from offers_on_sale o where o.product_id = e.product_id)) as offers
      from product_entries e where number = any (${batch}::int[])`.execute(db);
    for (const { number, indexed, offers } of rows) {
      if (indexed) products.putProduct(number, JSON.parse(indexed) as IndexedTraits);
      products.setOffers(number, offers);
    }
  });
}

async function loadListings(db: Sql, { listings }: CatalogIndex, ids: string[]): Promise<void> {
  await inLanes(ids, async (batch) => {
    const { rows } = await sql<{ id: string; document: string }>`
      select listing_id as id, document from listing_entries
      where listing_id = any (${batch}::uuid[])`.execute(db);
    for (const { id, document } of rows) {
      listings.put(id, JSON.parse(document) as SearchDocument);
    }
  });
}

async function readVocabulary(db: Sql): Promise<VocabularyEntry[]> {
  const { rows } = await sql<VocabularyEntry>`
    select term, to_json(shipped || added) as synonyms from search_vocabulary
    order by term`.execute(db);
  return rows;
}

export async function loadIndex(db: Sql, edition: number): Promise<CatalogIndex> {
  const index: CatalogIndex = {
    edition,
    products: new ProductIndex(),
    listings: new TextIndex(),
    vocabulary: await readVocabulary(db),
  };
  await loadProducts(db, index, 'whole', sql``);
  await loadListings(db, index, await keysOf(db, sql`select listing_id from listing_entries`));
  return index;
}

/** Undefined when it takes a new index: the log no longer goes back to this one's edition. */
export async function updateIndex(db: Sql, index: CatalogIndex): Promise<CatalogIndex | undefined> {
  if (index.products.isWorthReloading || index.listings.isWorthReloading) return undefined;
  const { rows } = await sql<{ edition: number; topic: CatalogTopic; ids: string[] }>`
    select edition, topic, to_json(case when edition > ${index.edition} then ids end) as ids
    from catalog_changes where edition >= ${index.edition} order by edition`.execute(db);
  const [known, ...changes] = rows;
  if (known?.edition !== index.edition) return undefined;
  const idsOf = (topic: CatalogTopic): string[] => [
    ...new Set(changes.flatMap((change) => (change.topic === topic ? change.ids : []))),
  ];
  const among = (ids: string[]): RawBuilder<unknown> => sql`any (${ids}::uuid[])`;

  const products = idsOf('products');
  const loadedWhole = new Set(products);
  const repriced = idsOf('offers').filter((id) => !loadedWhole.has(id));
  const vendors = idsOf('vendors');
  if (products.length > 0) {
    await loadProducts(db, index, 'whole', sql`where product_id = ${among(products)}`);
  }
  if (repriced.length > 0) {
    await loadProducts(db, index, 'offers', sql`where product_id = ${among(repriced)}`);
  }
  if (vendors.length > 0) {
    const sold = sql`select product_id from offers where vendor_id = ${among(vendors)}`;
    await loadProducts(db, index, 'offers', sql`where product_id in (${sold})`);
  }
  await loadListings(db, index, idsOf('listings'));
  const hasNewWords = changes.some(({ topic }) => topic === 'vocabulary');
  return {
    ...index,
    edition: changes.at(-1)?.edition ?? index.edition,
    vocabulary: hasNewWords ? await readVocabulary(db) : index.vocabulary,
  };
}
