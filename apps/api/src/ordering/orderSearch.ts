import { foldText } from '@tajhiz/rules';
import { sql } from 'kysely';
import type { OrderSearch } from './orderFinder';

interface NamedLine {
  productName: string;
  productNameAr: string | null;
}

/** What an order stores so that it can be found by its vendor or its products. */
export function orderSearchText(vendorName: string, lines: readonly NamedLine[]): string {
  const names = lines.flatMap((line) => [line.productName, line.productNameAr ?? '']);
  return foldText([vendorName, ...names].join(' '));
}

/** `C-2041`, however it is typed: `c2041`, `C 2041`, `n° C-2041`, `#2041`. */
const TYPED_NUMBER = /^(?:n[°o] ?|#)?c?[ -]?(\d+)$/;

/** A word matches by its start, so a plural or an Arabic article in the query is all that must go. */
const AFFIXES = /^ال(?=...)|(?<=\p{L}{3})[sx]$/gu;

/** Orders that hold every word of the query, or whose number starts with it. */
export function readOrderQuery(query: string): Pick<OrderSearch, 'plainQuery' | 'holdsQuery'> {
  const folded = foldText(query);
  const words = folded.match(/\p{L}+|\p{N}+/gu) ?? [folded];
  const stems = words.map((word) => word.replace(AFFIXES, ''));
  const digits = TYPED_NUMBER.exec(folded)?.[1];
  return {
    plainQuery: sql`${stems.join(' ')}::text`,
    holdsQuery: sql`(starts_with(number, ${digits ? `C-${digits}` : null}) or not exists (
      select from unnest(${stems}::text[]) stem where strpos(search_text, stem) = 0))`,
  };
}
