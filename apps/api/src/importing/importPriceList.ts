import type { ImportChoices, ImportPreview, ImportProgress } from '@tajhiz/contract/office';
import { sql } from 'kysely';
import { readCities } from '../catalog/cities';
import type { Sql } from '../db/transaction';
import { fieldRefusal, found, Refusal } from '../http/refusal';
import type { Services } from '../services';
import { readKnownCatalog } from './knownCatalog';
import { planImport, previewOf, type PlannedRow } from './plan';
import { readPriceList, type PriceList } from './reading/readPriceList';
import { writePlan } from './writePlan';

interface ImportRequest {
  file: Uint8Array;
  choices: ImportChoices;
}

async function planFor(
  db: Sql,
  vendorId: string | null,
  list: PriceList,
  choices: ImportChoices,
): Promise<PlannedRow[]> {
  const vendor = vendorId
    ? found(
        await db
          .selectFrom('vendors')
          .select(['id', 'cities'])
          .where('id', '=', vendorId)
          .executeTakeFirst(),
      )
    : undefined;
  const known = await readKnownCatalog(db, vendor, list.rows);
  if (choices.category && !known.categories.some(({ id }) => id === choices.category)) {
    throw fieldRefusal('category', 'unknown_choice');
  }
  return planImport(list.rows, known, choices);
}

/** A null vendor is one that does not exist yet. */
export async function previewImport(
  { db }: Services,
  vendorId: string | null,
  { file, choices }: ImportRequest,
): Promise<ImportPreview> {
  const list = await readPriceList(file, choices, await readCities(db.guest));
  return previewOf(list.layout, await planFor(db.guest, vendorId, list, choices));
}

interface Commit extends ImportRequest {
  skipRefused: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

/** Writes every accepted row or none. Unless `skipRefused`, one refused row stops them all. */
export async function commitImport(
  { db, clock }: Services,
  vendorId: string,
  { file, choices, skipRefused, onProgress = () => {} }: Commit,
): Promise<ImportPreview> {
  const list = await readPriceList(file, choices, await readCities(db.guest));
  if (list.layout.problem) throw new Refusal('columns_unclear');
  return db.asOffice(async (tx) => {
    // Imports take turns, so that two vendors' lists cannot each make the same product.
    await sql`select pg_advisory_xact_lock(hashtext('price list import'))`.execute(tx);
    const plan = await planFor(tx, vendorId, list, choices);
    const preview = previewOf(list.layout, plan);
    if (preview.counts.refused > 0 && !skipRefused) throw new Refusal('rows_refused');
    await writePlan(tx, plan, { vendorId, now: clock.now(), onProgress });
    return preview;
  });
}
