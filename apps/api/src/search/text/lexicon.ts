import { hasArabicLetters } from '@tajhiz/rules';
import SearchableMap from 'minisearch/SearchableMap';
import { isFiller, stemsIn, wordsIn, type Word } from './normalise';

export interface VocabularyEntry {
  term: string;
  synonyms: string[];
}

export interface KnownWord extends Word {
  /** Otherwise only the vocabulary has it. */
  indexed: boolean;
}

/** What a phrase of the vocabulary stands for, as runs of stems that the index has. */
interface Meaning {
  terms: string[][];
  /** Other names of the same thing, in case a supplier used one of those. */
  otherNames: string[][];
}

/** Spellings that sound alike to a Moroccan typing French or Darija, applied in this order. */
const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/s?ch|sh/g, 'ʃ'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu|[cq9]/g, 'k'],
  [/g(?=[ei])|dj/g, 'j'],
  [/5/g, 'kh'],
  [/7/g, 'h'],
  [/x/g, 'ks'],
  [/(.)\1/g, '$1'],
  [/(?<=.)[aeiouwy23اوي]/g, ''],
];

/** The consonants of a word: `tellaja`, `talaja` and `tlaja` have the same. */
export function soundOf(stem: string): string {
  return SOUNDS.reduce((sound, [spelling, plain]) => sound.replace(spelling, plain), stem);
}

interface Name {
  text: string;
  words: Word[];
  stems: string[];
}

function nameOf(text: string): Name {
  const words = wordsIn(text).filter((word) => !isFiller(word));
  return { text, words, stems: words.map((word) => word.stem) };
}

/** The order of a phrase's words makes no difference. */
function keyOf(stems: string[]): string {
  return stems.toSorted().join(' ');
}

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  lists.set(key, [...(lists.get(key) ?? []), value]);
}

/** The words of one index and the trade's vocabulary. */
export class Lexicon {
  readonly words = new SearchableMap<KnownWord>();
  private readonly meanings = new Map<string, Meaning>();
  private readonly plainMeanings = new Map<string, Meaning>();
  private readonly phrases = new SearchableMap<Meaning>();
  /** For a synonym of one word, its term of one word: `makina` is `machine` in any phrase. */
  private readonly plainWords = new Map<string, string>();
  private readonly sounds = new Map<string, KnownWord[]>();
  private readonly neighbours = new Set<string>();

  constructor(
    readonly indexed: Word[],
    readonly vocabulary: VocabularyEntry[],
  ) {
    // Their order settles ties, and must not depend on the order in which a server met them.
    for (const word of indexed.toSorted((a, b) => (a.stem < b.stem ? -1 : 1))) {
      this.words.set(word.stem, { ...word, indexed: true });
    }
    const entries = vocabulary.map(({ term, synonyms }) => ({
      term: nameOf(term),
      synonyms: synonyms.map(nameOf),
    }));
    for (const { term, synonyms } of entries) {
      const [plain, second] = term.stems;
      if (!plain || second) continue;
      for (const { stems } of synonyms) {
        if (stems.length === 1) this.plainWords.set(stems.join(), plain);
      }
    }
    for (const { term, synonyms } of entries) this.learn(term, synonyms);
    for (const word of this.words.values()) {
      if (!word.indexed) append(this.sounds, soundOf(word.stem), word);
    }
  }

  private learn(term: Name, synonyms: Name[]): void {
    const findable = (names: Name[]): string[][] =>
      names.map(({ text }) => stemsIn(text)).filter((stems) => this.indexesAll(stems));
    const terms = findable([term]);
    const otherNames = findable(synonyms.filter(({ text }) => !hasArabicLetters(text)));
    for (const { words, stems } of [term, ...synonyms]) {
      words.forEach((word, at) => {
        if (!this.words.has(word.stem)) this.words.set(word.stem, { ...word, indexed: false });
        if (at > 0) this.neighbours.add(`${stems[at - 1]} ${word.stem}`);
      });
      const meaning = this.meanings.get(keyOf(stems)) ?? { terms: [], otherNames: [] };
      meaning.terms.push(...terms);
      meaning.otherNames.push(...otherNames);
      this.meanings.set(keyOf(stems), meaning);
      if (stems.length > 1) this.plainMeanings.set(this.plainKeyOf(stems), meaning);
      this.phrases.set(stems.join(' '), meaning);
    }
  }

  /** Numbers are not kept here, so any number may be in the index. */
  indexesAll(stems: string[]): boolean {
    return (
      stems.length > 0 &&
      stems.every((stem) => /^[\d.]+$/.test(stem) || this.words.get(stem)?.indexed)
    );
  }

  private plainKeyOf(stems: string[]): string {
    return keyOf(stems.map((stem) => this.plainWords.get(stem) ?? stem));
  }

  meaningOf(stems: string[]): Meaning | undefined {
    return this.meanings.get(keyOf(stems)) ?? this.plainMeanings.get(this.plainKeyOf(stems));
  }

  /** The phrases that begin with these words, the last of which may be unfinished. */
  phrasesAhead(stems: string[]): Iterable<[phrase: string, Meaning]> {
    return this.phrases.atPrefix(stems.join(' ')).entries();
  }

  completionsOf(stem: string): Iterable<KnownWord> {
    return this.words.atPrefix(stem).values();
  }

  soundingLike(stem: string): KnownWord[] {
    return this.sounds.get(soundOf(stem)) ?? [];
  }

  areNeighbours(first: Word | undefined, second: Word | undefined): boolean {
    return this.neighbours.has(`${first?.stem} ${second?.stem}`);
  }
}
