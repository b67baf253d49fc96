import { FAMILY_IDS } from '@tajhiz/specs';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction';
import { termsIn } from '../text/normalise';
import { inBatches } from './batches';
import { productEntryOf, type IndexedProduct, type Lineage } from './productEntry';
import { WordLedger } from './wordLedger';

async function readLineages(tx: Tx): Promise<Map<string, Lineage>> {
  const { rows } = await sql<{ id: string; shelfIds: string[]; names: string[]; family: string }>`
    select id, shelf_ids, names, family from category_lineage`.execute(tx);
  return new Map(
    rows.map(({ id, shelfIds, names, family }) => [
      id,
      {
        shelfIds,
        family: FAMILY_IDS.find((known) => known === family) ?? null,
        levels: names.map((name) => ({
          terms: termsIn(name),
          holdsSeveralKinds: / et |[,&]/.test(name),
        })),
      },
    ]),
  );
}

/** A row that would not change is not written, so the same import twice costs no index work. */
async function writeEntries(tx: Tx, rows: object[]): Promise<void> {
  await sql`
    with entry as (
      select * from json_to_recordset(${JSON.stringify(rows)}::json) as entry (
        product_id uuid, standing int, words tsvector, family text, facets text, needs int[],
        shelf_ids uuid[], members text, facts text, parts tsquery, machines tsquery)
    ), cards as (
      insert into product_cards as held
      select product_id, members, facts, parts, machines from entry
      on conflict (product_id) do update
      set (members, facts, parts, machines)
        = (excluded.members, excluded.facts, excluded.parts, excluded.machines)
      where row(held.*) is distinct from row(excluded.*)
    )
    insert into product_index as held
    select product_id, (select created_at from products where id = product_id), standing,
      prices, stocked_prices, words, vendor_ids, stocked_vendor_ids, family, facets, needs, shelf_ids
    from entry, price_lists(product_id)
    on conflict (product_id) do update
    set (listed_at, standing, prices, stocked_prices, words, vendor_ids, stocked_vendor_ids, family,
        facets, needs, shelf_ids)
      = (excluded.listed_at, excluded.standing, excluded.prices, excluded.stocked_prices,
        excluded.words, excluded.vendor_ids, excluded.stocked_vendor_ids, excluded.family,
        excluded.facets, excluded.needs, excluded.shelf_ids)
    where row(held.*) is distinct from row(excluded.*)`.execute(tx);
}

export async function indexProducts(
  tx: Tx,
  ids: string[],
  onIndexed?: (count: number) => void,
): Promise<void> {
  if (ids.length === 0) return;
  const lineages = await readLineages(tx);
  const ledger = new WordLedger('products');
  await inBatches(ids, {
    read: async (batch) => {
      const { rows } = await sql<IndexedProduct & { lexemes: string[] | null }>`
        select id, category_id, name, name_ar, brand, model, specs, image_keys, active,
          (select to_json(tsvector_to_array(words)) from product_index where product_id = id) lexemes
        from products where id = any (${batch}::uuid[])`.execute(tx);
      return rows;
    },
    derive: (product) => {
      const lineage = lineages.get(product.categoryId);
      if (!lineage) throw new Error('A category is its own ancestor');
      const { document, row } = productEntryOf(product, lineage);
      ledger.replace(product.lexemes, document);
      return row;
    },
    write: (rows) => writeEntries(tx, rows).then(() => onIndexed?.(rows.length)),
  });
  await ledger.settle(tx);
}
