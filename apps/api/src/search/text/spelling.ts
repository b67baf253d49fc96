/** What an unknown word was meant to be. Nothing here is asked about a word that matches. */
import { foldText } from '@tajhiz/rules';
import { soundOf, type KnownWord, type Lexicon } from './lexicon';
import { isFiller, stemOf, type Word } from './normalise';

const SHORTEST_CORRECTED = 4;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_PART = 3;
const FEWEST_CONSONANTS = 3;

/** "And", "with" and "for" in Arabic, and "the" and "of" in Darija, all written onto the word. */
const CLITIC = /^(?:[وبلد]|el|al|d?l|d)/;

export function withoutClitic({ spelling, stem }: Word, lexicon: Lexicon): Word | undefined {
  const bare = stem.replace(CLITIC, '');
  return bare.length >= SHORTEST_PART && lexicon.words.has(bare)
    ? { spelling, stem: bare }
    : undefined;
}

/** `lavevaisselle` or `fourapizza`, as the two known words in it. */
export function splitInTwo({ spelling }: Word, lexicon: Lexicon): Word[] | undefined {
  const text = foldText(spelling);
  const known = (part: string): KnownWord | undefined =>
    part.length >= SHORTEST_PART ? lexicon.words.get(stemOf(part)) : undefined;
  for (let cut = text.length - SHORTEST_PART; cut >= SHORTEST_PART; cut--) {
    const first = known(text.slice(0, cut));
    for (let gap = 0; first && gap <= 2; gap++) {
      const between = text.slice(cut, cut + gap);
      const second = known(text.slice(cut + gap));
      if (second && (gap === 0 || isFiller({ spelling: between, stem: between }))) {
        return [first, second];
      }
    }
  }
  return undefined;
}

/** Two letters in each other's place are one slip of the thumb, though two edits. */
function swapsOf(text: string): string[] {
  return [...text.slice(1)].map(
    (letter, at) => text.slice(0, at) + letter + text[at] + text.slice(at + 2),
  );
}

function wordsWithin(edits: number, stem: string, lexicon: Lexicon): KnownWord[] {
  return [...lexicon.words.fuzzyGet(stem, edits).values()].map(([word]) => word);
}

export interface Beside {
  before: Word | undefined;
  after: Word | undefined;
}

function likeliest(
  candidates: KnownWord[],
  { stem }: Word,
  { before, after }: Beside,
  lexicon: Lexicon,
): KnownWord | undefined {
  const sound = soundOf(stem);
  const likelihood = (word: KnownWord): number =>
    16 * Number(lexicon.areNeighbours(before, word) || lexicon.areNeighbours(word, after)) +
    8 * Number(soundOf(word.stem) === sound) +
    4 * Number(word.stem[0] === stem[0]) +
    2 * Number(lexicon.meaningOf([word.stem]) !== undefined) +
    Number(word.indexed) -
    Math.abs(word.stem.length - stem.length) / 4;
  return candidates
    .filter((word) => word.stem.length >= SHORTEST_PART)
    .map((word) => ({ word, score: likelihood(word) }))
    .sort((a, b) => b.score - a.score || a.word.stem.localeCompare(b.word.stem))[0]?.word;
}

/** Darija has no fixed spelling, so a word of the vocabulary is also known by its consonants. */
export function bySound(word: Word, beside: Beside, lexicon: Lexicon): KnownWord | undefined {
  const alike = lexicon
    .soundingLike(word.stem)
    .filter(({ stem }) => Math.abs(stem.length - word.stem.length) <= 2);
  return likeliest(alike, word, beside, lexicon);
}

export function oneSlipFrom(word: Word, beside: Beside, lexicon: Lexicon): KnownWord | undefined {
  const typed = foldText(word.spelling);
  if (typed.length < SHORTEST_CORRECTED) return undefined;
  const swapped = swapsOf(typed).flatMap((text) => lexicon.words.get(stemOf(text)) ?? []);
  return likeliest([...wordsWithin(1, word.stem, lexicon), ...swapped], word, beside, lexicon);
}

export function twoSlipsFrom(word: Word, beside: Beside, lexicon: Lexicon): KnownWord | undefined {
  const { stem } = word;
  const near =
    stem.length >= SHORTEST_WITH_TWO_SLIPS
      ? wordsWithin(2, stem, lexicon).filter((known) => known.stem[0] === stem[0])
      : [];
  return (
    likeliest(near, word, beside, lexicon) ??
    (soundOf(stem).length >= FEWEST_CONSONANTS ? bySound(word, beside, lexicon) : undefined)
  );
}
