import { PAGE_SIZE } from '@tajhiz/contract';
import type { OfficeSearch } from '@tajhiz/contract/office';
import { foldText } from '@tajhiz/rules';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

interface Page<Item> {
  items: Item[];
  total: number;
}

/** Whether text that `plain_text` has prepared holds every word of the search. */
export function holdsWords(plain: RawBuilder<unknown>, q: string): RawBuilder<boolean> {
  if (q === '') return sql`true`;
  // Escaped after folding, which turns a full-width ％ into a wildcard.
  return sql`${plain} like all (array(
    select '%' || regexp_replace(word, '[\\\\%_]', '\\\\\\&', 'g') || '%'
    from string_to_table(plain_text(${q}), ' ') word))`;
}

/** The query must end its order on something unique, so that no page repeats a row. */
export async function pageOfQuery<Schema, Tables extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, Tables, Item>,
  page: number,
): Promise<Page<Item>> {
  const items = await query
    .limit(PAGE_SIZE)
    .offset((page - 1) * PAGE_SIZE)
    .execute();
  const counted = await query
    .clearSelect()
    .clearOrderBy()
    .select(sql<number>`count(*)`.as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  return { items, total: counted.total };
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
