import { FAMILY_IDS } from '@tajhiz/specs';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import type { Tx } from '../../db/transaction';
import { termsIn } from '../text/normalise';
import { inBatches } from './batches';
import {
  productEntryOf,
  type IndexedProduct,
  type Lineage,
  type ProductEntry,
} from './productEntry';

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

/** A row that would not change is not written, so servers have nothing to load again. */
async function writeEntries(tx: Tx, entries: ProductEntry[]): Promise<void> {
  await sql`
    insert into product_entries as held (product_id, family, indexed, card, facts)
    select * from json_to_recordset(${JSON.stringify(entries)}::json)
      as entry (id uuid, family text, indexed text, card text, facts text)
    on conflict (product_id) do update
    set (family, indexed, card, facts)
      = (excluded.family, excluded.indexed, excluded.card, excluded.facts)
    where (held.indexed, held.card, held.facts)
      <> (excluded.indexed, excluded.card, excluded.facts)`.execute(tx);
}

/** Writes a batch of products. It starts all of its statements at once, so that they run before the next. */
export type BatchWriter = (ids: string[]) => Promise<unknown>;

export async function indexProducts(
  tx: Tx,
  ids: string[],
  writeFirst?: BatchWriter,
): Promise<void> {
  if (ids.length === 0) return;
  const lineages = await readLineages(tx);
  await inBatches(ids, {
    read: async (batch) => {
      const [, { rows }] = await Promise.all([
        writeFirst?.(batch),
        sql<IndexedProduct>`
          select id, category_id, name, name_ar, brand, model, specs, image_keys, active, created_at
          from products where id = any (${batch}::uuid[])`.execute(tx),
      ]);
      assert.equal(rows.length, batch.length, 'A product to index is missing');
      return rows;
    },
    derive: (product) => {
      const lineage = lineages.get(product.categoryId);
      if (!lineage) throw new Error('A category is its own ancestor');
      return productEntryOf(product, lineage);
    },
    write: (entries) => writeEntries(tx, entries),
  });
}
