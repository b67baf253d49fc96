import { sql } from 'kysely';
import type { SearchScope } from '../db/rows.generated';
import type { Sql } from '../db/transaction';
import { perServer, type Services } from '../services';
import { Lexicon, type VocabularyEntry } from './text/lexicon';
import type { Word } from './text/normalise';

export const LEXICON_EDITION = sql<number>`(select edition from lexicon_edition)`;

async function loadLexicon(db: Sql, scope: SearchScope): Promise<Lexicon> {
  const { edition, words, vocabulary } = await db
    .selectNoFrom([
      LEXICON_EDITION.as('edition'),
      sql<Word[] | null>`(
        select json_agg(json_build_object('stem', stem, 'spelling', spelling) order by stem)
        from search_words where scope = ${scope})`.as('words'),
      sql<VocabularyEntry[] | null>`(
        select json_agg(json_build_object('term', term, 'synonyms', shipped || added) order by term)
        from search_vocabulary)`.as('vocabulary'),
    ])
    .executeTakeFirstOrThrow();
  return new Lexicon(edition, words ?? [], vocabulary ?? []);
}

const heldLexicons = perServer(() => new Map<SearchScope, Promise<Lexicon>>());

/** The lexicon that this server holds. It is loaded again, once, if it is older than `edition`. */
export async function lexiconOf(
  services: Services,
  scope: SearchScope,
  edition = 0,
): Promise<Lexicon> {
  const held = heldLexicons(services);
  const holding = held.get(scope);
  const lexicon = await holding;
  if (lexicon && lexicon.edition >= edition) return lexicon;
  if (held.get(scope) === holding) {
    const loading = loadLexicon(services.db.guest, scope);
    held.set(scope, loading);
    loading.catch(() => held.delete(scope));
  }
  return lexiconOf(services, scope, edition);
}
