import { sql, type RawBuilder } from 'kysely';
import type { Services } from '../services';
import { currentIndex } from './memory/currentIndex';
import { matching } from './memory/matcher';
import { rungOn } from './rank';
import { conceptsOf } from './text/concepts';
import { allOf } from './text/match';
import { readQueryWords, respell } from './text/queryWords';
import { ladderOf, matchesOfConcepts } from './text/textQuery';

interface ListingSearch {
  /** A table of the listings that match, whatever their status. The lower rank is the better. */
  hits: RawBuilder<{ listingId: string; rank: number }>;
  correction: string | null;
}

export async function searchListings(services: Services, text: string): Promise<ListingSearch> {
  const { listings, vocabulary } = await currentIndex(services);
  const lexicon = listings.lexiconWith(vocabulary);
  const words = readQueryWords(text, lexicon);
  const concepts = conceptsOf(words, lexicon);
  const { ids, ranks } = matching(listings, (matcher) => {
    const docs = matcher.narrow(listings.live, [allOf(matchesOfConcepts(concepts))]).array();
    return {
      ids: docs.map((doc) => listings.keyOf(doc)),
      ranks: docs.map(rungOn(ladderOf(text, concepts), matcher)),
    };
  });
  return {
    hits: sql`(select * from unnest(${ids}::uuid[], ${ranks}::int[]) as hit (listing_id, rank))`,
    correction: respell(text, words),
  };
}
