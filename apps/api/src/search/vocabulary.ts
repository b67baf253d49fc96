import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { readInstallationFact, writeInstallationFact } from '../db/installation';
import { shippedFile } from '../paths';
import type { Services } from '../services';
import { readShippedData } from '../shippedData';

const FILE = 'data/vocabulary.yaml';
const INSTALLED = 'vocabulary';

const shippedVocabulary = z.array(z.object({ term: z.string(), synonyms: z.array(z.string()) }));

/** Brings the shipped synonyms up to date, and leaves those that the administrator added. */
export async function installVocabulary({ db }: Services): Promise<void> {
  const digest = createHash('sha256')
    .update(await readFile(shippedFile(FILE)))
    .digest('hex');
  if ((await readInstallationFact(db.guest, INSTALLED)) === digest) return;
  const entries = await readShippedData(FILE, shippedVocabulary);
  await db.asOffice(async (tx) => {
    // First, so that servers that start together take turns.
    await writeInstallationFact(tx, INSTALLED, digest);
    await sql`delete from search_vocabulary where added = '{}'`.execute(tx);
    await sql`update search_vocabulary set shipped = '{}'`.execute(tx);
    await sql`
      insert into search_vocabulary (term, shipped)
      select term, array_agg(synonym)
      from json_to_recordset(${JSON.stringify(entries)}::json) as entry (term text, synonyms text[]),
        unnest(synonyms) synonym
      group by term
      on conflict (term) do update set shipped = excluded.shipped`.execute(tx);
  });
}
