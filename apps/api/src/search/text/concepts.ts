/** Groups a query's words into the things that it asks for, each with the ways to find it. */
import { machineKeys } from '@tajhiz/specs';
import type { Lexicon } from './lexicon';
import { hasDigit, stemsIn } from './normalise';
import { joined, type QueryWord } from './queryWords';
import { splitInTwo } from './spelling';

const LONGEST_PHRASE = 5;
const MOST_COMPLETIONS = 6;
const MOST_MEANINGS_AHEAD = 8;
const SHORTEST_GUESS = 3;
const SHORTEST_FINISHED = 4;

/** Stems that a document must all have. The last may be a prefix, marked `*`. */
export type Run = string[];

export interface Concept {
  words: QueryWord[];
  exact: Run[];
  synonyms: Run[];
  /** Longer words that begin with what was typed. */
  completions: Run[];
  /** The likeliest kind of thing that an unfinished word is on its way to. */
  guesses: Run[];
  /** Names that count only when they open a product's name, word for word. */
  related: Run[];
  /** The vocabulary has it, so it names a kind of thing and does not just describe one. */
  isKind: boolean;
  /** For a code: its letters and digits, with no separators. */
  modelKey?: string;
}

export function modelKeyOf(text: string): string | undefined {
  return machineKeys('', text)[0];
}

function codeConcept(word: QueryWord): Concept {
  const pieces = stemsIn(word.spelling);
  // A short number is a size, and "6" is not on its way to "600".
  const mayGoOn = pieces.length > 1 || word.stem.length >= SHORTEST_GUESS;
  return {
    words: [word],
    exact: [pieces],
    synonyms: [],
    completions: mayGoOn ? [pieces.with(-1, `${pieces.at(-1)}*`)] : [],
    guesses: [],
    related: [],
    isKind: false,
    modelKey: pieces.length > 1 ? modelKeyOf(word.spelling) : undefined,
  };
}

function completionsOf(stem: string, lexicon: Lexicon): string[] {
  const words = [...lexicon.completionsOf(stem)].filter((word) => word.indexed);
  return words.map((word) => word.stem).filter((longer) => longer !== stem);
}

/** The terms behind the shortest phrases of the vocabulary that begin with these words. */
function termsAhead(stems: string[], lexicon: Lexicon): Run[] {
  if (stems.join('').length < SHORTEST_GUESS) return [];
  const ahead = [...lexicon.phrasesAhead(stems)].filter(([, { terms }]) => terms.length > 0);
  const wordCount = (phrase: string): number => phrase.split(' ').length;
  const fewest = Math.min(...ahead.map(([phrase]) => wordCount(phrase)));
  const terms = ahead.flatMap(([phrase, { terms }]) => (wordCount(phrase) === fewest ? terms : []));
  return [...new Set(terms)].slice(0, MOST_MEANINGS_AHEAD);
}

/** One word that some suppliers write as two, or two that some write as one. */
function otherWaysToWrite([first, second, third]: QueryWord[], lexicon: Lexicon): Run[] {
  if (!first || third) return [];
  const words = second ? [joined(first, second)] : splitInTwo(first, lexicon);
  return words ? [words.map((word) => word.stem)] : [];
}

function wordConcept(words: QueryWord[], isLast: boolean, lexicon: Lexicon): Concept {
  const stems = words.map((word) => word.stem);
  const lastStem = stems.at(-1) ?? '';
  const meaning = lexicon.meaningOf(stems);
  const known = lexicon.words.get(lastStem);
  const findable = (run: Run): boolean => lexicon.indexesAll(run);
  const typed = stems.flatMap((stem) => (hasDigit(stem) ? stemsIn(stem) : stem));
  const exact = [typed, ...otherWaysToWrite(words, lexicon)].filter(findable);

  // "four" names a kind of product, so it is not on its way to "fourchette".
  const isFinished = meaning && known?.indexed && lastStem.length >= SHORTEST_FINISHED;
  const mayGoOn = !known || (isLast && !isFinished && !words.at(-1)?.insteadOf);
  const endingIn = (stem: string): Run => stems.with(-1, stem);
  const longer = (mayGoOn ? completionsOf(lastStem, lexicon) : []).map(endingIn).filter(findable);
  const [shortestKind] = longer
    .filter((run) => lexicon.meaningOf(run))
    .sort((a, b) => a.join().length - b.join().length);
  const ahead = !meaning && exact.length === 0 ? termsAhead(stems, lexicon) : [];
  return {
    words,
    exact,
    synonyms: meaning?.terms ?? [],
    // A few whole words are quicker to look up than a prefix is.
    completions: longer.length > MOST_COMPLETIONS ? [endingIn(`${lastStem}*`)] : longer,
    guesses: shortestKind ? [shortestKind] : ahead,
    related: meaning?.otherNames ?? ahead,
    isKind: meaning !== undefined,
  };
}

/** How many of these words, from the first, go together. */
function phraseLength(words: QueryWord[], lexicon: Lexicon): number {
  for (let length = Math.min(words.length, LONGEST_PHRASE); length > 1; length--) {
    const stems = words.slice(0, length).map((word) => word.stem);
    if (lexicon.meaningOf(stems)) return length;
    // "makina dyal 9ah" is on its way to a phrase, and its last word finds nothing by itself.
    const isUnfinished = length === words.length && !lexicon.words.has(stems.at(-1) ?? '');
    if (isUnfinished && !lexicon.indexesAll(stems.slice(0, -1))) {
      if (termsAhead(stems, lexicon).length > 0) return length;
    }
  }
  const [first, second] = words;
  return first && second && lexicon.words.get(joined(first, second).stem)?.indexed ? 2 : 1;
}

export function conceptsOf(words: QueryWord[], lexicon: Lexicon): Concept[] {
  const concepts: Concept[] = [];
  for (let at = 0; at < words.length;) {
    const phrase = words.slice(at, at + phraseLength(words.slice(at), lexicon));
    const [first] = phrase;
    at += phrase.length;
    concepts.push(
      first?.isCode && phrase.length === 1
        ? codeConcept(first)
        : wordConcept(phrase, at === words.length, lexicon),
    );
  }
  return concepts;
}
