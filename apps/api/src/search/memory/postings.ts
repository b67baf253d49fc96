/**
 * For each lexeme, where it occurs, in rising order. A posting is 32 bits: the document, the
 * position in it and the place. Lists are typed arrays, which the garbage collector need not walk.
 */
import type { Place } from '../text/match';

const LAST_DOC = 2 ** 22 - 1;
const LAST_POSITION = 255;
const GROUP_LETTERS = 3;
const NONE = new Uint32Array();

export function postingOf(doc: number, position: number, place: Place): number {
  if (doc > LAST_DOC) throw new RangeError('The search index is full');
  return doc * 1024 + Math.min(position, LAST_POSITION) * 4 + place;
}

export const docOf = (posting: number): number => posting >>> 10;
/** The document and position together: that of the next word is one more. */
export const spotOf = (posting: number): number => posting >>> 2;
export const placeOf = (posting: number): number => posting & 3;

export class PostingLists {
  /** Most lexemes are model codes that occur once. A longer list starts with its length. */
  private readonly lists = new Map<string, number | Uint32Array>();
  private readonly byBeginning = new Map<string, string[]>();

  add(lexeme: string, posting: number): void {
    const held = this.lists.get(lexeme);
    if (held === undefined) return this.begin(lexeme, posting);
    if (typeof held === 'number') {
      this.lists.set(lexeme, Uint32Array.of(2, held, posting, 0));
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

  private begin(lexeme: string, posting: number): void {
    this.lists.set(lexeme, posting);
    const beginning = lexeme.slice(0, GROUP_LETTERS);
    const group = this.byBeginning.get(beginning);
    if (group) group.push(lexeme);
    else this.byBeginning.set(beginning, [lexeme]);
  }

  of(lexeme: string): Uint32Array {
    const held = this.lists.get(lexeme);
    if (typeof held === 'number') return Uint32Array.of(held);
    return held?.subarray(1, (held[0] ?? 0) + 1) ?? NONE;
  }

  lexemesFrom(prefix: string): string[] {
    const begins = (text: string): boolean => text.startsWith(prefix);
    const beginnings =
      prefix.length < GROUP_LETTERS
        ? [...this.byBeginning.keys()].filter(begins)
        : [prefix.slice(0, GROUP_LETTERS)];
    return beginnings.flatMap((beginning) => this.byBeginning.get(beginning)?.filter(begins) ?? []);
  }
}
