/** The dictionary's words, in the form that tokens are compared with. */
import type { Spellings } from '../dictionary/types';
import { PERIODS, UNITS, type Period, type UnitId } from '../dictionary/units';
import * as words from '../dictionary/words';
import { tokenize, type Token } from './tokens';

/** Indexes are built at first use, so that they cost the app nothing at start-up. */
export function once<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

function phrasesIn(spellings: Spellings | undefined): string[][] {
  return (spellings ?? '')
    .split(',')
    .map((spelling) => tokenize(spelling.trim()).map((token) => token.text))
    .filter((phrase) => phrase.length > 0);
}

export interface Found<T> {
  meanings: T[];
  to: number;
}
export type Finder<T> = (tokens: readonly Token[], at: number) => Found<T> | null;

/** Finds the longest of the phrases that starts at a token, with all that it means. */
export function finderOf<T>(entries: () => (readonly [Spellings, T])[]): Finder<T> {
  const index = once(() => {
    const meanings = new Map<string, T[]>();
    for (const [spellings, meaning] of entries()) {
      for (const phrase of phrasesIn(spellings)) {
        phrase.forEach((_, last) => {
          const key = phrase.slice(0, last + 1).join(' ');
          const known = meanings.get(key) ?? [];
          if (last === phrase.length - 1 && !known.includes(meaning)) known.push(meaning);
          meanings.set(key, known);
        });
      }
    }
    return meanings;
  });
  return (tokens, at) => {
    let found: Found<T> | null = null;
    for (let to = at + 1, key = tokens[at]?.text ?? ''; to <= tokens.length; to++) {
      const meanings = index().get(key);
      if (!meanings) break;
      if (meanings.length > 0) found = { meanings, to };
      key += ` ${tokens[to]?.text}`;
    }
    return found;
  };
}

const findUnitName = finderOf(() =>
  Object.entries(UNITS).map(
    ([id, unit]) => [`${unit.symbol}, ${unit.names}`, id as UnitId] as const,
  ),
);
export const findUnit: Finder<UnitId> = (tokens, at) =>
  /^[àÀ]/.test(tokens[at]?.raw.normalize() ?? '') ? null : findUnitName(tokens, at);

export const findPeriod = finderOf(() =>
  Object.entries(PERIODS).map(([id, period]) => [period.names, id as Period] as const),
);

const ideas = once(
  () =>
    new Map(
      words.SYNONYMS.flatMap((line) => {
        const stems = phrasesIn(line).flat();
        return stems.map((stem) => [stem, stems[0] as string] as const);
      }),
    ),
);

/** The one word that stands for a word and its synonyms. */
export function ideaOf(stem: string): string {
  return ideas().get(stem) ?? stem;
}

export function wordTest(spellings: Spellings): (token: Token | undefined) => boolean {
  const listed = once(() => new Set(phrasesIn(spellings).flat().map(ideaOf)));
  return (token) => token?.kind === 'word' && listed().has(ideaOf(token.text));
}

export const isSmall = wordTest(words.SMALL_WORDS);
export const isIdle = wordTest(words.IDLE_IN_LABELS);
export const isRemark = wordTest(words.REMARKS);
export const isHedge = wordTest(words.HEDGES);
export const isQualifier = wordTest(words.QUALIFIERS);
export const isOr = wordTest('ou, or, أو');
const isAnd = wordTest('et, and, و');

/** It ends a statement. */
export function isStop(token: Token | undefined): boolean {
  return token?.kind === 'sign' && ',()'.includes(token.text);
}

/** It ends a statement, or one item of a list. */
export function isBreak(token: Token | undefined): boolean {
  const isSign = token?.kind === 'sign' && '/-+&'.includes(token.text);
  return isSign || isStop(token) || isAnd(token) || isOr(token);
}
