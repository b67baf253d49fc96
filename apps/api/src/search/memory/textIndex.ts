import { TypedFastBitSet } from 'typedfastbitset';
import type { SearchDocument } from '../text/document';
import { Lexicon, type VocabularyEntry } from '../text/lexicon';
import { PLACE, type Place } from '../text/match';
import { hasDigit, stemOfSpelling, type Word } from '../text/normalise';
import { docOf, postingOf, PostingLists } from './postings';

/** Replaced documents are let be until they outnumber the others by this many. */
const REPLACED_ALLOWED = 1000;

/**
 * Documents by their words. A document is known by its number, `doc`. One that changes gets a new
 * number and its old one stops being live, so postings are only ever appended.
 */
export class TextIndex<Key> {
  readonly postings = new PostingLists();
  readonly live = new TypedFastBitSet();
  private readonly keys: Key[] = [];
  private readonly docs = new Map<Key, number>();
  /** By spelling, for words of letters, which are what a typo may be corrected to. */
  private readonly stems = new Map<string, string>();
  /** By stem, each in its shortest spelling. */
  private readonly words = new Map<string, Word>();
  private lexicon: Lexicon | undefined;
  private hasNewDocuments = false;

  get docCount(): number {
    return this.keys.length;
  }

  get isWorthReloading(): boolean {
    return this.keys.length > 2 * this.docs.size + REPLACED_ALLOWED;
  }

  docOf(key: Key): number | undefined {
    return this.docs.get(key);
  }

  keyOf(doc: number): Key {
    return this.keys[doc] as Key;
  }

  put(key: Key, { names, details, marks }: SearchDocument): number {
    const former = this.docs.get(key);
    if (former !== undefined) this.live.remove(former);
    const doc = this.keys.push(key) - 1;
    this.docs.set(key, doc);
    this.live.add(doc);
    this.hasNewDocuments = true;

    for (const mark of marks) this.addMark(doc, mark);
    let position = 0;
    const place = (spelling: string, where: Place): void =>
      this.postings.add(this.stemOf(spelling), postingOf(doc, ++position, where));
    for (const { terms, head } of names) {
      terms.forEach((term, at) => place(term, at === head ? PLACE.head : PLACE.name));
      // No phrase runs from one name into the next.
      position++;
    }
    for (const term of details) place(term, PLACE.detail);
    return doc;
  }

  protected addMark(doc: number, mark: string): void {
    this.postings.add(mark, postingOf(doc, 0, PLACE.detail));
  }

  private stemOf(spelling: string): string {
    const known = this.stems.get(spelling);
    if (known !== undefined) return known;
    if (hasDigit(spelling)) return spelling;
    const stem = stemOfSpelling(spelling);
    this.stems.set(spelling, stem);
    const held = this.words.get(stem)?.spelling;
    const isPlainer = !held || (spelling.length - held.length || spelling.localeCompare(held)) < 0;
    if (isPlainer) this.words.set(stem, { stem, spelling });
    return stem;
  }

  private liveWords(): Word[] {
    const isLive = (posting: number): boolean => this.live.has(docOf(posting));
    return [...this.words.values()].filter(({ stem }) => this.postings.of(stem).some(isLive));
  }

  /** It is slow to make, so it is kept for as long as the words and the vocabulary are the same. */
  lexiconWith(vocabulary: VocabularyEntry[]): Lexicon {
    const kept = this.lexicon?.vocabulary === vocabulary ? this.lexicon : undefined;
    if (kept && !this.hasNewDocuments) return kept;
    this.hasNewDocuments = false;
    const words = this.liveWords();
    const isSame =
      kept?.indexed.length === words.length && words.every((word, at) => word === kept.indexed[at]);
    return (this.lexicon = isSame ? kept : new Lexicon(words, vocabulary));
  }
}
