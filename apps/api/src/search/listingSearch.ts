import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../services';
import { LEXICON_EDITION, lexiconOf } from './lexiconStore';
import { matching, rungOn } from './rank';
import { conceptsOf } from './text/concepts';
import { allOf } from './text/lexemes';
import { readQueryWords, respell } from './text/queryWords';
import { ladderOf, matchesOfConcepts } from './text/textQuery';

interface ListingSearch {
  /** A table of the listings that match, whatever their status. The lower rank is the better. */
  hits: RawBuilder<{ listingId: string; rank: number }>;
  correction: string | null;
}

export async function searchListings(services: Services, text: string): Promise<ListingSearch> {
  const { edition } = await services.db.guest
    .selectNoFrom(LEXICON_EDITION.as('edition'))
    .executeTakeFirstOrThrow();
  const lexicon = await lexiconOf(services, 'listings', edition);
  const words = readQueryWords(text, lexicon);
  const concepts = conceptsOf(words, lexicon);
  return {
    hits: sql`(
      select listing_id, ${rungOn(ladderOf(text, concepts))} as rank
      from listing_index where ${matching(allOf(matchesOfConcepts(concepts)))})`,
    correction: respell(text, words),
  };
}
