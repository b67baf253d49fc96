/** The ways to take a search for products: as typed, and then with less and less of it. */
import { readQueryMeasures } from '@tajhiz/specs';
import { conceptsOf, type Concept } from './text/concepts';
import { allOf, anyOf, lexeme, mark, NOTHING } from './text/lexemes';
import type { Lexicon } from './text/lexicon';
import { stemsIn } from './text/normalise';
import { readQueryWords, respell } from './text/queryWords';
import { ladderOf, matchOfConcept, matchOfModel, type Ladder } from './text/textQuery';

const MOST_MEASURES = 4;

interface Measure {
  typed: string;
  token: string;
}

export interface ProductQuery {
  text: string;
  concepts: Concept[];
  measures: Measure[];
  correction: string | null;
}

/** The part of a query that is searched for. */
export type Reading = Pick<ProductQuery, 'concepts' | 'measures'>;

export function readProductQuery(text: string, removed: string[], lexicon: Lexicon): ProductQuery {
  const { rest, measures } = readQueryMeasures(text);
  const words = readQueryWords(rest, lexicon);
  const distinct = new Map(measures.map((measure) => [measure.token, measure]));
  return {
    text,
    concepts: conceptsOf(words, lexicon),
    measures: [...distinct.values()].filter(({ token }) => !removed.includes(token)),
    correction: respell(text, words),
  };
}

/** The words count too, for a name in which the measure cannot be told apart: "3 × 12 L". */
function matchOfMeasure({ token, typed }: Measure): string {
  const asTyped = stemsIn(typed).map((stem) => lexeme(stem));
  return anyOf([lexeme(mark.measure(token)), allOf(asTyped, '<->')]);
}

export function matchOf({ text }: ProductQuery, { concepts, measures }: Reading): string {
  const parts = [...concepts.map(matchOfConcept), ...measures.map(matchOfMeasure)];
  return anyOf([allOf(parts), matchOfModel(text)]);
}

export function ladderFor({ text }: ProductQuery, { concepts }: Reading): Ladder {
  return ladderOf(text, concepts);
}

/** Every choice among the items, the largest first, and of those the ones that keep the earliest. */
function subsetsOf<Item>(items: Item[]): Item[][] {
  const subsets = items.reduceRight<Item[][]>(
    (rests, item) => [...rests.map((rest) => [item, ...rest]), ...rests],
    [[]],
  );
  return subsets.sort((a, b) => b.length - a.length);
}

/** Words are left out only while a kind of product remains, and so does half of the query. */
function shorterQueries(concepts: Concept[]): Concept[][] {
  const findable = concepts.filter((concept) => matchOfConcept(concept) !== NOTHING);
  const allButOne = findable.map((_, at) => findable.toSpliced(at, 1)).reverse();
  const beginnings = findable.map((_, at) => findable.slice(0, at)).reverse();
  return [findable, ...allButOne, ...beginnings.slice(1)].filter(
    (kept) =>
      kept.length < concepts.length &&
      2 * kept.flatMap(({ words }) => words).length >= concepts.length &&
      kept.some((concept) => concept.isKind),
  );
}

/** The whole query first. Measures are given up before words are. */
export function readingsOf(query: ProductQuery): Reading[] {
  const someMeasures = subsetsOf(query.measures.slice(0, MOST_MEASURES));
  const fewer = someMeasures.filter((measures) => measures.length < query.measures.length);
  return [
    query,
    ...fewer.map((measures) => ({ concepts: query.concepts, measures })),
    ...shorterQueries(query.concepts).flatMap((concepts) =>
      (fewer.length > 0 ? [query.measures, []] : [[]]).map((measures) => ({ concepts, measures })),
    ),
  ];
}
