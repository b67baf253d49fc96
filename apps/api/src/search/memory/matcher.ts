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

/** Finds the documents of matches for one request, and works out a repeated part only once. */
export class Matcher {
  private readonly known = new Map<string, DocSet>();

  constructor(private readonly index: Searched) {}

  /** Replaced documents are among them. The set is shared, so it must not be changed. */
  docsOf(match: Match): DocSet {
    const docs = this.known.get(match.key) ?? this.find(match);
    this.known.set(match.key, docs);
    return docs;
  }

  private find(match: Match): DocSet {
    const { postings, docCount } = this.index;
    const docs = TypedFastBitSet.fromWords(new Uint32Array((docCount >>> 5) + 1));
    switch (match.kind) {
      case 'lexeme':
        addDocs(docs, postings.of(match.text), match.within);
        break;
      case 'prefix':
        for (const text of postings.lexemesFrom(match.text)) {
          addDocs(docs, postings.of(text), match.within);
        }
        break;
      case 'phrase':
        this.addPhrase(docs, match.parts);
        break;
      case 'any':
        for (const part of match.parts) docs.union(this.docsOf(part));
        break;
      case 'all':
        docs.addRange(0, docCount);
        match.parts.some((part) => docs.intersection(this.docsOf(part)).isEmpty());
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
