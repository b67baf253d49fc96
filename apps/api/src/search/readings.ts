/** The ways to take a search for products: as typed, and then with less and less of it. */
import { readQueryMeasures } from '@tajhiz/specs';
import { conceptsOf, type Concept } from './text/concepts';
import type { Lexicon } from './text/lexicon';
import { allOf, anyOf, lexeme, mark, NOTHING, phraseOf, type Match } from './text/match';
import { stemsIn } from './text/normalise';
import { readQueryWords, respell } from './text/queryWords';
import {
  ladderOf,
  matchesOfConcepts,
  matchOfConcept,
  matchOfModel,
  type Ladder,
} from './text/textQuery';

const MOST_MEASURES = 4;

interface Measure {
  typed: string;
  token: string;
}

/** The part of a query that is searched for, and the matches that do it. */
export interface Reading {
  concepts: Concept[];
  measures: Measure[];
  match: Match;
  ladder: Ladder;
  correction: string | null;
}

export interface ProductQuery extends Reading {
  text: string;
}

/** The words count too, for a name in which the measure cannot be told apart: "3 × 12 L". */
function matchOfMeasure({ token, typed }: Measure): Match {
  const asTyped = stemsIn(typed).map((stem) => lexeme(stem));
  return anyOf([lexeme(mark.measure(token)), phraseOf(asTyped)]);
}

function readingOf(text: string, concepts: Concept[], measures: Measure[]): Reading {
  const parts = [...matchesOfConcepts(concepts), ...measures.map(matchOfMeasure)];
  const match = anyOf([allOf(parts), matchOfModel(text)]);
  const correction = respell(
    text,
    concepts.flatMap(({ words }) => words),
  );
  return { concepts, measures, match, ladder: ladderOf(text, concepts), correction };
}

export function readProductQuery(text: string, removed: string[], lexicon: Lexicon): ProductQuery {
  const { rest, measures } = readQueryMeasures(text);
  const words = readQueryWords(rest, lexicon);
  const distinct = new Map(measures.map((measure) => [measure.token, measure]));
  const kept = [...distinct.values()].filter(({ token }) => !removed.includes(token));
  return { ...readingOf(text, conceptsOf(words, lexicon), kept), text };
}

/** Every choice among the items, the largest first, and of those the ones that keep the earliest. */
function subsetsOf<Item>(items: Item[]): Item[][] {
  const subsets = items.reduceRight<Item[][]>(
    (rests, item) => [...rests.map((rest) => [item, ...rest]), ...rests],
    [[]],
  );
  return subsets.sort((a, b) => b.length - a.length);
}

const VAGUE = new Set(stemsIn('machine appareil matériel équipement produit'));

function isVague({ exact, synonyms }: Concept): boolean {
  return [...exact, ...synonyms].some((run) => VAGUE.has(run.join(' ')));
}

/**
 * Vague words go first, and then the last ones. Words are left out only while a kind of product
 * remains, and so does half of the query.
 */
function shorterQueries(concepts: Concept[]): Concept[][] {
  const findable = concepts.filter((concept) => matchOfConcept(concept) !== NOTHING);
  const telling = findable.filter((concept) => !isVague(concept));
  const allButOne = telling.map((_, at) => telling.toSpliced(at, 1)).reverse();
  const beginnings = telling.map((_, at) => telling.slice(0, at)).reverse();
  return [findable, telling, ...allButOne, ...beginnings.slice(1)].filter(
    (kept) =>
      kept.length < concepts.length &&
      2 * kept.flatMap(({ words }) => words).length >= concepts.length &&
      kept.some((concept) => concept.isKind && !isVague(concept)),
  );
}

/** The fullest first. Measures are given up before words are. */
export function shorterReadingsOf(query: ProductQuery): Reading[] {
  const someMeasures = subsetsOf(query.measures.slice(0, MOST_MEASURES));
  const fewer = someMeasures.filter((measures) => measures.length < query.measures.length);
  return [
    ...fewer.map((measures) => readingOf(query.text, query.concepts, measures)),
    ...shorterQueries(query.concepts).flatMap((concepts) =>
      (fewer.length > 0 ? [query.measures, []] : [[]]).map((measures) =>
        readingOf(query.text, concepts, measures),
      ),
    ),
  ];
}
