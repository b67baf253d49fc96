import { Column } from './memory/column';
import type { DocSet, Matcher } from './memory/matcher';
import type { ProductIndex } from './memory/productIndex';
import { NOTHING } from './text/match';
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

/** How well a document matches: the lower, the better. A rung is worked out once one reaches it. */
export function rungOn(ladder: Ladder, matcher: Matcher): (doc: number) => number {
  const rungs = Object.entries(RUNGS)
    .map(([name, height]) => ({
      match: ladder[name as keyof Ladder],
      height,
      docs: undefined as DocSet | undefined,
    }))
    .filter(({ match }) => match !== NOTHING);
  return (doc) => {
    for (const rung of rungs) {
      if ((rung.docs ??= matcher.docsOf(rung.match)).has(doc)) return rung.height;
    }
    return BELOW_THE_LADDER;
  };
}

/** Of the names that only mention "café", the dear ones are machines and the cheap ones spoons. */
function dearestFirst(price: number): number {
  return 950 - Math.round(40 * Math.log(price));
}

/** Every search writes over it. */
const ranks = new Column();

/** Good until the next call. Of two products of the same rank, the one with more offers comes first. */
export function rankProducts(
  { standing, inStock, lowestPrice, offerCount }: ProductIndex,
  docs: DocSet,
  rungOf: (doc: number) => number,
): Column {
  docs.forEach((doc) => {
    const rung = rungOf(doc);
    const amongMentions = rung === RUNGS.mention ? dearestFirst(lowestPrice.get(doc)) : 0;
    const soldOut = inStock.has(doc) ? 0 : SOLD_OUT_STANDING;
    const fewness = 1 / (offerCount.get(doc) + 1);
    ranks.set(doc, rung + amongMentions + standing.get(doc) + soldOut + fewness);
  });
  return ranks;
}
