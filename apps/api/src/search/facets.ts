import type { ProductFacets, ProductFilters } from '@tajhiz/contract';
import { facetIdsOf, FAMILY_IDS, groupFacetTokens, type FamilyId } from '@tajhiz/specs';
import type { Sql } from '../db/transaction';
import type { Services } from '../services';
import { applyFilters, matchesOfScope, specMatchesOf } from './filters';
import { currentIndex } from './memory/currentIndex';
import { matching, type DocSet, type Matcher } from './memory/matcher';
import type { ProductIndex } from './memory/productIndex';
import { settleQuery } from './settleQuery';
import { anyOf, mark } from './text/match';
import type { Ladder } from './text/textQuery';

const FAMILIES = [...FAMILY_IDS, null].sort((a, b) => `${a}`.localeCompare(`${b}`));

async function familyOfCategory(db: Sql, id: string): Promise<FamilyId | undefined> {
  const category = await db
    .selectFrom('categoryLineage')
    .select('family')
    .where('id', '=', id)
    .executeTakeFirst();
  return FAMILY_IDS.find((family) => family === category?.family);
}

/** Ovens decide the filters for "four", however many gaskets mention one. */
function commonestFamily(matcher: Matcher, docs: DocSet, ladder?: Ladder): FamilyId | null {
  const kind = anyOf(ladder ? [ladder.model, ladder.kind, ladder.guessedKind] : []);
  const ofTheKind = matcher.narrow(docs, [kind]);
  const voters = ofTheKind.isEmpty() ? docs : ofTheKind;
  const counts = FAMILIES.map((family) => matcher.countMarked(voters, mark.family(family)));
  return voters.isEmpty() ? null : (FAMILIES[counts.indexOf(Math.max(...counts))] ?? null);
}

interface Tally {
  /** What passes every filter but those on specifications. */
  docs: DocSet;
  family: FamilyId | null;
  filters: ProductFilters;
}

function tally(products: ProductIndex, matcher: Matcher, tallied: Tally): ProductFacets {
  const { docs, family, filters } = tallied;
  const chosen = groupFacetTokens(filters.spec ?? []);
  const wanted = [...specMatchesOf(filters)];
  const underAllBut = (own?: string): DocSet =>
    matcher.narrow(
      docs,
      wanted.filter(([id]) => id !== own).map(([, match]) => match),
    );
  const facets = [...new Set([...facetIdsOf(family), ...Object.keys(chosen)])].map((id) => {
    const counted = underAllBut(id);
    const lacking = matcher.narrow(counted, []);
    const stating = mark.facet(`${id}:`);
    const stated = products.postings
      .lexemesFrom(stating)
      .map((text) => `${id}:${text.slice(stating.length)}`);
    const options = [...new Set([...stated, ...(chosen[id] ?? [])])]
      .sort()
      .map((token) => ({ token, count: matcher.countMarked(counted, mark.facet(token), lacking) }))
      // A chosen option stays on show even when it finds nothing, so that it can be undone.
      .filter(({ token, count }) => count > 0 || chosen[id]?.includes(token));
    return { id, options, lacking: lacking.size() };
  });
  return {
    family,
    total: underAllBut().size(),
    facets: facets.filter(({ options }) => options.length > 0),
  };
}

export async function countFacets(
  services: Services,
  filters: ProductFilters,
): Promise<ProductFacets> {
  const { q, category } = filters;
  const categoryFamily =
    q === undefined && category ? await familyOfCategory(services.db.guest, category) : undefined;
  const index = await currentIndex(services);
  const { products } = index;
  return matching(products, (matcher) => {
    const reading = settleQuery(index, matcher, filters)?.reading;
    const wanted = [...(reading ? [reading.match] : []), ...matchesOfScope(filters)];
    const docs = matcher.narrow(products.onSale, wanted);
    applyFilters(products, docs, filters);
    const family = categoryFamily ?? commonestFamily(matcher, docs, reading?.ladder);
    return tally(products, matcher, { docs, family, filters });
  });
}
