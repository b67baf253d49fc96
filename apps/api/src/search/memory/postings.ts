/**
 * For each lexeme, where it occurs: for a word, in rising order. A posting is 32 bits: the document, the
 * position in it and the place. Lists are typed arrays, which the garbage collector need not walk.
 */
import { simpleComparator } from 'sorted-btree';
import { BTreeEx } from 'sorted-btree/extended';
import type { Place } from '../text/match';

const LAST_DOC = 2 ** 22 - 1;
const LAST_POSITION = 255;
const NONE = new Uint32Array();

export function postingOf(doc: number, position: number, place: Place): number {
  if (doc > LAST_DOC) throw new RangeError('The search index is full');
  return doc * 1024 + Math.min(position, LAST_POSITION) * 4 + place;
}

export const docOf = (posting: number): number => posting >>> 10;
/** The document and position together: that of the next word is one more. */
export const spotOf = (posting: number): number => posting >>> 2;
export const placeOf = (posting: number): number => posting & 3;

/** A list starts with its length, and has room to grow. */
function postingsIn(list: Uint32Array): Uint32Array {
  return list.subarray(1, (list[0] ?? 0) + 1);
}

export class PostingLists {
  /** Every lexeme, in order, with its first posting. Most are model codes, which have no other. */
  private readonly firsts = new BTreeEx<string, number>(undefined, simpleComparator);
  private readonly lists = new Map<string, Uint32Array>();

  add(lexeme: string, posting: number): void {
    const held = this.lists.get(lexeme);
    if (held === undefined) {
      if (this.firsts.setIfNotPresent(lexeme, posting)) return;
      this.lists.set(lexeme, Uint32Array.of(2, ...this.of(lexeme), posting, 0));
      return;
    }
    const length = (held[0] ?? 0) + 1;
    let list = held;
    if (length === held.length) {
      list = new Uint32Array(Math.ceil(length * 1.5));
      list.set(held);
      this.lists.set(lexeme, list);
    }
    list[0] = length;
    list[length] = posting;
  }

  of(lexeme: string): Uint32Array {
    const list = this.lists.get(lexeme);
    if (list) return postingsIn(list);
    const only = this.firsts.get(lexeme);
    return only === undefined ? NONE : Uint32Array.of(only);
  }

  lexemesFrom(prefix: string): string[] {
    const lexemes: string[] = [];
    this.visitFrom(prefix, (lexeme) => void lexemes.push(lexeme));
    return lexemes;
  }

  /** The postings of every lexeme that begins so, in no order. */
  from(prefix: string): Uint32Array[] {
    const lone: number[] = [];
    const lists: Uint32Array[] = [];
    this.visitFrom(prefix, (lexeme, first) => {
      const list = this.lists.get(lexeme);
      if (list) lists.push(postingsIn(list));
      else lone.push(first);
    });
    return [...lists, new Uint32Array(lone)];
  }

  private visitFrom(prefix: string, visit: (lexeme: string, first: number) => void): void {
    for (const [lexeme, first] of this.firsts.entries(prefix)) {
      if (!lexeme.startsWith(prefix)) return;
      visit(lexeme, first);
    }
  }
}
