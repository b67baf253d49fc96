import { TypedFastBitSet } from 'typedfastbitset';
import type { LexemeMatch, Match, Place } from '../text/match';
import { docOf, placeOf, spotOf, type PostingLists } from './postings';

export type DocSet = TypedFastBitSet;

interface Searched {
  postings: PostingLists;
  docCount: number;
}

/** The postings of `next` that come straight after one of `before`. */
function following(before: Uint32Array, within: Place, next: Uint32Array): Uint32Array {
  const found = new Uint32Array(Math.min(before.length, next.length));
  let count = 0;
  let at = 0;
  for (const posting of before) {
    if (placeOf(posting) > within) continue;
    const wanted = spotOf(posting) + 1;
    while (at < next.length && spotOf(next[at] ?? 0) < wanted) at++;
    if (spotOf(next[at] ?? 0) === wanted) found[count++] = next[at++] ?? 0;
  }
  return found.subarray(0, count);
}

function addDocs(docs: DocSet, postings: Uint32Array, within: Place): void {
  for (let at = 0; at < postings.length; at++) {
    const posting = postings[at] ?? 0;
    if (placeOf(posting) <= within) docs.add(docOf(posting));
  }
}

const MOST_SPARE_SETS = 64;
/** Allocating a set takes longer than filling it, so each search borrows those of the one before. */
const spareSets: DocSet[] = [];

/** Lends `work` a matcher. Its sets are good only until `work` returns, so `work` cannot await. */
export function matching<Result>(index: Searched, work: (matcher: Matcher) => Result): Result {
  const lent: DocSet[] = [];
  const length = (index.docCount >>> 5) + 1;
  const emptySet = (): DocSet => {
    const spare = spareSets.pop();
    const docs =
      spare?.words.length === length ? spare : TypedFastBitSet.fromWords(new Uint32Array(length));
    docs.words.fill(0);
    lent.push(docs);
    return docs;
  };
  const result = work(new Matcher(index, emptySet));
  spareSets.push(...lent.slice(0, MOST_SPARE_SETS - spareSets.length));
  return result;
}

export type { Matcher };

/** Finds the documents of matches, and works out a repeated part only once. */
class Matcher {
  private readonly known = new Map<string, DocSet>();

  constructor(
    private readonly index: Searched,
    private readonly emptySet: () => DocSet,
  ) {}

  /** Replaced documents are among them. The set is shared, so it must not be changed. */
  docsOf(match: Match): DocSet {
    const known = this.known.get(match.key);
    if (known) return known;
    const docs = this.find(match);
    this.known.set(match.key, docs);
    return docs;
  }

  /** The documents of `among` that meet every match, in a set that the caller may change. */
  narrow(among: DocSet, matches: Match[]): DocSet {
    return this.keepMatching(this.everyDoc().intersection(among), matches);
  }

  /**
   * How many documents of `among` have a family's or a facet's mark, which none has twice. They are
   * taken out of `unmarked`. Unlike `docsOf`, this costs nothing for those that lack the mark.
   */
  countMarked(among: DocSet, mark: string, unmarked?: DocSet): number {
    const postings = this.index.postings.of(mark);
    let count = 0;
    for (let at = 0; at < postings.length; at++) {
      const doc = docOf(postings[at] ?? 0);
      if (!among.has(doc)) continue;
      count++;
      unmarked?.remove(doc);
    }
    return count;
  }

  private everyDoc(): DocSet {
    const docs = this.emptySet();
    docs.addRange(0, this.index.docCount);
    return docs;
  }

  private keepMatching(docs: DocSet, matches: Match[]): DocSet {
    for (const match of matches) if (!docs.isEmpty()) docs.intersection(this.docsOf(match));
    return docs;
  }

  private find(match: Match): DocSet {
    if (match.kind === 'all') return this.keepMatching(this.everyDoc(), match.parts);
    const { postings } = this.index;
    const docs = this.emptySet();
    switch (match.kind) {
      case 'lexeme':
        addDocs(docs, postings.of(match.text), match.within);
        break;
      case 'prefix':
        for (const list of postings.from(match.text)) addDocs(docs, list, match.within);
        break;
      case 'phrase':
        this.addPhrase(docs, match.parts);
        break;
      case 'any':
        for (const part of match.parts) docs.union(this.docsOf(part));
    }
    return docs;
  }

  private addPhrase(docs: DocSet, parts: LexemeMatch[]): void {
    const { ends, within } = parts
      .map(({ text, within }) => ({ ends: this.index.postings.of(text), within }))
      .reduce((before, next) => ({
        ends: following(before.ends, before.within, next.ends),
        within: next.within,
      }));
    addDocs(docs, ends, within);
  }
}
