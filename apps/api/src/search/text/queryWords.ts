/** A typed query as the words that were meant: codes kept whole, slips mended, fillers dropped. */
import { foldText } from '@tajhiz/rules';
import type { Lexicon } from './lexicon';
import { hasDigit, isFiller, joinThousands, stemOf, wordsIn, type Word } from './normalise';
import {
  bySound,
  oneSlipFrom,
  splitInTwo,
  twoSlipsFrom,
  withoutClitic,
  type Beside,
} from './spelling';

const MOST_WORDS = 12;

/** Darija in Latin letters, where a lone 3, 5, 7 or 9 is a letter. */
const ARABIZI = /^(?=.*[aeiou])(?=.{4})(?:[a-z]|[23579](?!\d))+$/;

/** What people type around the thing that they want. They count when nothing else is typed. */
const ASIDES = new Set(
  wordsIn(
    `je j cherche recherche veux voudrais besoin acheter achat prix tarif pas cher chere bon
     meilleur maroc pro professionnel professionnelle bghit baghi chi wahed taman thaman ch7al
     بغيت باغي شي واحد اريد ابحث عن ثمن سعر شحال شراء المغرب`,
  ).map((word) => word.stem),
);

export interface QueryWord extends Word {
  /** A number or a model code, in `spelling` as typed. It is never corrected. */
  isCode?: true;
  /** What was typed, when this is a correction of it. */
  insteadOf?: string;
}

function beginsAWord({ stem }: Word, lexicon: Lexicon): boolean {
  const [completion] = lexicon.completionsOf(stem);
  return completion !== undefined;
}

function readChunk(chunk: string, lexicon: Lexicon): QueryWord[] {
  const words = wordsIn(chunk);
  const [first] = words;
  if (!first || !hasDigit(words.map((word) => word.stem).join())) return words;
  if (words.length === 1 && (isFiller(first) || ASIDES.has(first.stem))) return words;
  if (words.length === 1 && /[a-z]/.test(first.stem)) {
    const whole = beginsAWord(first, lexicon) ? first : withoutClitic(first, lexicon);
    if (whole && first.stem.length > 2) return [whole];
    const alike =
      ARABIZI.test(first.stem) && bySound(first, { before: undefined, after: undefined }, lexicon);
    if (alike) return [{ ...first, stem: alike.stem }];
  }
  return [{ spelling: chunk, stem: words.map((word) => word.stem).join(''), isCode: true }];
}

export function joined(first: Word, second: Word): Word {
  const spelling = first.spelling + second.spelling;
  return { spelling, stem: stemOf(foldText(spelling)) };
}

/** `cous coussier` is one word. Two words that each exist are left for the caller to weigh. */
function mendSplits(words: QueryWord[], lexicon: Lexicon): QueryWord[] {
  const mended: QueryWord[] = [];
  for (const word of words) {
    const before = mended.at(-1);
    const whole = before && !before.isCode && !word.isCode && joined(before, word);
    const bothExist = [before, word].every(
      (part) => part && (isFiller(part) || lexicon.words.has(part.stem)),
    );
    if (whole && !bothExist && lexicon.words.has(whole.stem)) mended.splice(-1, 1, whole);
    else mended.push(word);
  }
  return mended;
}

function mendWord(word: QueryWord, beside: Beside, lexicon: Lexicon): QueryWord[] {
  if (word.isCode || beginsAWord(word, lexicon)) return [word];
  const bare = withoutClitic(word, lexicon);
  if (bare) return [bare];
  const halves = splitInTwo(word, lexicon);
  if (halves && lexicon.areNeighbours(halves[0], halves[1])) return halves;
  const corrected = (meant: Word | undefined): QueryWord[] | undefined =>
    meant && [{ spelling: meant.spelling, stem: meant.stem, insteadOf: word.spelling }];
  return (
    corrected(oneSlipFrom(word, beside, lexicon)) ??
    halves ??
    corrected(twoSlipsFrom(word, beside, lexicon)) ?? [word]
  );
}

export function readQueryWords(text: string, lexicon: Lexicon): QueryWord[] {
  const chunks = joinThousands(text).split(/\s+/, 2 * MOST_WORDS);
  const typed = mendSplits(
    chunks.flatMap((chunk) => readChunk(chunk, lexicon)),
    lexicon,
  );
  const meaningful = typed.filter((word) => !isFiller(word));
  const wanted = meaningful.filter((word) => !ASIDES.has(word.stem));
  // A lone "la" is on its way to "lave".
  const words = [wanted, meaningful].find((some) => some.length > 0) ?? typed.slice(-1);
  return words
    .slice(0, MOST_WORDS)
    .flatMap((word, at) =>
      mendWord(word, { before: words[at - 1], after: words[at + 1] }, lexicon),
    );
}

/** The query with its corrections, or null when it needed none. */
export function respell(text: string, words: QueryWord[]): string | null {
  const corrections = new Map(words.map((word) => [word.insteadOf, word.spelling]));
  corrections.delete(undefined);
  if (corrections.size === 0) return null;
  return text.replace(
    /[\p{L}\p{M}\d]+/gu,
    (typed) => corrections.get(typed.toLowerCase()) ?? typed,
  );
}
