import { PAGE_SIZE } from '@tajhiz/contract';
import type { OfficeSearch } from '@tajhiz/contract/office';
import { foldText } from '@tajhiz/rules';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Sql } from '../db/transaction';
import { headsOf } from '../db/wordHeads';

/** A search of a large table counts this many rows past the start of its page, and no more. */
export const COUNTED_AHEAD = 500;

export interface Page<Item> {
  items: Item[];
  total: number;
  totalIsPartial?: boolean;
}

/** Whether text that `plain_text` has prepared holds every word of the search. */
export function holdsWords(plain: RawBuilder<unknown>, q: string): RawBuilder<boolean> {
  if (q === '') return sql`true`;
  // Escaped after folding, which turns a full-width ％ into a wildcard.
  return sql`${plain} like all (array(
    select '%' || regexp_replace(word, '[\\\\%_]', '\\\\\\&', 'g') || '%'
    from string_to_table(plain_text(${q}), ' ') word))`;
}

/** The products that hold every word, through their index unless all the words are short. */
export async function productHolds(db: Sql, q: string): Promise<RawBuilder<boolean>> {
  const heads = await headsOf(db, sql`plain_text(${q})`);
  const words = holdsWords(sql`products.plain_name`, q);
  return heads.length === 0
    ? words
    : sql`(${words} and word_heads(products.plain_name) @> ${heads}::text[])`;
}

/**
 * The query must end its order on something unique, so that no page repeats a row. `counting` is how
 * to learn the total: from every row, from those a little ahead, or from an expression.
 */
export async function pageOfQuery<Schema, Tables extends keyof Schema, Item>(
  db: Sql,
  query: SelectQueryBuilder<Schema, Tables, Item>,
  page: number,
  counting: 'all' | 'ahead' | RawBuilder<number> = 'all',
): Promise<Page<Item>> {
  const offset = (page - 1) * PAGE_SIZE;
  const limit = counting === 'ahead' ? offset + COUNTED_AHEAD : null;
  const rows = query
    .clearSelect()
    .clearOrderBy()
    .select(sql`1`.as('one'))
    .limit(limit);
  const count =
    typeof counting === 'string' ? sql`(select count(*) from ${rows} counted)` : counting;
  const [items, counted] = await Promise.all([
    query.limit(sql.lit(PAGE_SIZE)).offset(offset).execute(),
    sql<{ total: number }>`select ${count} as total`.execute(db),
  ]);
  const total = counted.rows[0]?.total ?? 0;
  return { items, total, totalIsPartial: total === limit };
}

/** For the tables that stay small: categories, cities and synonyms. */
export function pageOfList<Item>(
  items: Item[],
  namesOf: (item: Item) => string[],
  { q, page }: OfficeSearch,
): Page<Item> {
  const words = foldText(q).split(' ');
  const matches = items.filter((item) => {
    const text = foldText(namesOf(item).join(' '));
    return words.every((word) => text.includes(word));
  });
  return { items: matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE), total: matches.length };
}
