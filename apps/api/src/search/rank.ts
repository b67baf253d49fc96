import { sql, type RawBuilder } from 'kysely';
import { NOTHING } from './text/lexemes';
import type { Ladder } from './text/textQuery';

/**
 * A product's `standing` is added to its rung. It can outweigh the hundreds, so a machine found by
 * a synonym comes before a part found by name, but never the ten thousands.
 */
const RUNGS: Record<keyof Ladder, number> = {
  model: 0,
  agreedPhrase: 10_000,
  phrase: 10_100,
  exactName: 10_200,
  synonymName: 10_300,
  kind: 10_400,
  mention: 20_000,
  guessedKind: 30_000,
  relatedKind: 30_100,
};
const BELOW_THE_LADDER = 30_200;

const SUPPLY = 1000;
const STANDING_OF_FAMILY: Record<string, number> = { hygiene: SUPPLY, spare_part: 2 * SUPPLY };
const SOLD_OUT_STANDING = 50;

/** Machines, then supplies, then parts. Of two that are alike, the plainer name comes first. */
export function standingOf(family: string | null, nameLength: number): number {
  return (STANDING_OF_FAMILY[family ?? ''] ?? 0) + Math.min(nameLength, SOLD_OUT_STANDING - 1);
}

/** The subquery hides the value from the planner, which then keeps one plan for every search. */
export function matching(query: string): RawBuilder<boolean> {
  return sql`words @@ (select ${query}::tsquery)`;
}

/** How well the `words` of a row match: the lower, the better. */
export function rungOn(ladder: Ladder, amongMentions = sql`0`): RawBuilder<number> {
  const tried = new Set([NOTHING]);
  const cases = Object.entries(RUNGS).map(([rung, height]) => {
    const query = ladder[rung as keyof Ladder];
    const worthTrying = !tried.has(query);
    tried.add(query);
    const place = rung === 'mention' ? sql`${sql.lit(height)} + ${amongMentions}` : sql.lit(height);
    return sql`when words @@ ${worthTrying ? query : null}::tsquery then ${place} `;
  });
  return sql`case ${sql.join(cases, sql``)} else ${sql.lit(BELOW_THE_LADDER)} end`;
}

/** Of the names that only mention "café", the dear ones are machines and the cheap ones spoons. */
const DEAREST_FIRST = sql`950 - (40 * ln(prices[1]::float8))::int`;

export function productRankOn(ladder: Ladder): RawBuilder<number> {
  return sql`${rungOn(ladder, DEAREST_FIRST)} + standing
    + (stocked_prices is null)::int * ${sql.lit(SOLD_OUT_STANDING)}`;
}
