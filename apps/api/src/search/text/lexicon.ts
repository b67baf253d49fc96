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

function append<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  lists.set(key, [...(lists.get(key) ?? []), value]);
}

/** The words of one index and the trade's vocabulary, as of one edition. */
export class Lexicon {
  readonly words = new SearchableMap<KnownWord>();
  private readonly meanings = new Map<string, Meaning>();
  private readonly phrases = new SearchableMap<Meaning>();
  private readonly sounds = new Map<string, KnownWord[]>();
  private readonly neighbours = new Set<string>();

  constructor(
    readonly edition: number,
    indexed: Word[],
    vocabulary: VocabularyEntry[],
  ) {
    for (const word of indexed) {
      this.words.set(word.stem, { ...word, indexed: true });
    }
    for (const entry of vocabulary) this.learn(entry);
    for (const word of this.words.values()) {
      if (!word.indexed) append(this.sounds, soundOf(word.stem), word);
    }
  }

  private learn({ term, synonyms }: VocabularyEntry): void {
    const findable = (names: string[]): string[][] =>
      names.map(stemsIn).filter((stems) => this.indexesAll(stems));
    const terms = findable([term]);
    const otherNames = findable(synonyms.filter((name) => !hasArabicLetters(name)));
    for (const name of [term, ...synonyms]) {
      const words = wordsIn(name).filter((word) => !isFiller(word));
      const stems = words.map((word) => word.stem);
      words.forEach((word, at) => {
        if (!this.words.has(word.stem)) this.words.set(word.stem, { ...word, indexed: false });
        if (at > 0) this.neighbours.add(`${stems[at - 1]} ${word.stem}`);
      });
      const meaning = this.meaningOf(stems) ?? { terms: [], otherNames: [] };
      meaning.terms.push(...terms);
      meaning.otherNames.push(...otherNames);
      this.meanings.set(stems.toSorted().join(' '), meaning);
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

  /** The order of the words makes no difference. */
  meaningOf(stems: string[]): Meaning | undefined {
    return this.meanings.get(stems.toSorted().join(' '));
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
