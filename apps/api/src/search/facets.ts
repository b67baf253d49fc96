import type { ProductFacets, ProductFilters } from '@tajhiz/contract';
import { facetIdsOf, groupFacetTokens, type FamilyId } from '@tajhiz/specs';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import type { Services } from '../services';
import { allHold, conditionsOf, tokensOfFacetLine } from './filters';
import { LEXICON_EDITION } from './lexiconStore';
import { settleQuery } from './settleQuery';
import { anyOf, NOTHING } from './text/lexemes';

/** Products with the same facet tokens, and how many of them are the very kind searched for. */
type Profile = [family: FamilyId | null, line: string, products: number, ofTheKind: number];

interface Profiles {
  edition: number;
  total: number;
  categoryFamily: FamilyId | null;
  profiles: Profile[] | null;
}

async function readProfiles(
  db: Sql,
  filters: ProductFilters,
  match?: string,
  kind = NOTHING,
): Promise<Profiles> {
  const categoryFamily = filters.category
    ? sql`(select family from category_lineage where id = ${filters.category})`
    : sql`null`;
  const { rows } = await sql<Profiles>`
    select ${LEXICON_EDITION} as edition, coalesce(sum(products), 0)::int as total,
      ${categoryFamily} as category_family,
      json_agg(json_build_array(family, facets, products, of_the_kind)) as profiles
    from (
      select family, facets, count(*) as products,
        count(*) filter (where words @@ ${kind === NOTHING ? null : kind}::tsquery) as of_the_kind
      from product_index where ${allHold(conditionsOf(filters, match))}
      group by 1, 2
    ) profile`.execute(db);
  return rows[0] as Profiles;
}

/** Ovens decide the filters for "four", however many gaskets mention one. */
function commonestFamily(profiles: Profile[]): FamilyId | null {
  const byKind = profiles.some(([, , , ofTheKind]) => ofTheKind > 0);
  const counts = new Map<FamilyId | null, number>();
  for (const [family, , products, ofTheKind] of profiles) {
    counts.set(family, (counts.get(family) ?? 0) + (byKind ? ofTheKind : products));
  }
  const ranked = [...counts].sort(
    ([a, ofA], [b, ofB]) => ofB - ofA || `${a}`.localeCompare(`${b}`),
  );
  return ranked[0]?.[0] ?? null;
}

function tally(profiles: Profile[], family: FamilyId | null, spec: string[]): ProductFacets {
  const chosen = groupFacetTokens(spec);
  const facets = [...new Set([...facetIdsOf(family), ...Object.keys(chosen)])].map((id) => ({
    id,
    prefix: `${id}:`,
    // A chosen option stays on show even when it finds nothing, so that it can be undone.
    counts: new Map(chosen[id]?.map((token) => [token, 0])),
    lacking: 0,
  }));
  let total = 0;
  for (const [, line, products] of profiles) {
    const tokens = tokensOfFacetLine(line);
    const failed = Object.keys(chosen).filter(
      (id) => !chosen[id]?.some((token) => tokens.includes(token)),
    );
    if (failed.length === 0) total += products;
    for (const facet of facets) {
      if (failed.some((id) => id !== facet.id)) continue;
      const own = tokens.filter((token) => token.startsWith(facet.prefix));
      for (const token of own) facet.counts.set(token, (facet.counts.get(token) ?? 0) + products);
      if (own.length === 0) facet.lacking += products;
    }
  }
  return {
    family,
    total,
    facets: facets
      .filter(({ counts }) => counts.size > 0)
      .map(({ id, counts, lacking }) => ({
        id,
        options: [...counts.keys()]
          .sort()
          .map((token) => ({ token, count: counts.get(token) ?? 0 })),
        lacking,
      })),
  };
}

async function profilesOfSearch(services: Services, filters: ProductFilters): Promise<Profiles> {
  const { result } = await settleQuery(services, filters, ({ match, ladder }) => {
    const kind = anyOf([ladder.model, ladder.kind, ladder.guessedKind]);
    return readProfiles(services.db.guest, filters, match, kind);
  });
  return { ...result, categoryFamily: null };
}

export async function countFacets(
  services: Services,
  filters: ProductFilters,
): Promise<ProductFacets> {
  const found = await (filters.q === undefined
    ? readProfiles(services.db.guest, filters)
    : profilesOfSearch(services, filters));
  const profiles = found.profiles ?? [];
  return tally(profiles, found.categoryFamily ?? commonestFamily(profiles), filters.spec ?? []);
}
