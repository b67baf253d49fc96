import type { ProductListQuery, ProductPage } from '@tajhiz/contract';
import { sql } from 'kysely';
import type { Sql } from '../db/transaction';
import { ReadyJson } from '../http/readyJson';
import { narrowsAShelf } from '../search/filters';
import { findProducts, orderOf, pageClause, type CardPage } from '../search/findProducts';
import { settleQuery } from '../search/settleQuery';
import { suggestCategories } from '../search/suggestions';
import type { Services } from '../services';

type SearchNotes = Omit<ProductPage, 'items' | 'total'>;

const NO_NOTES: SearchNotes = { correction: null, ignoredWords: [], measures: [], suggestions: [] };

function pageJson({ cards, total }: CardPage, notes: SearchNotes): ReadyJson {
  return new ReadyJson(`{"items":[${cards}],${JSON.stringify({ total, ...notes }).slice(1)}`);
}

async function browseShelf(db: Sql, { category, sort, page }: ProductListQuery): Promise<CardPage> {
  const shelf = category ? sql`(select ${category}::uuid)` : sql`whole_catalog()`;
  const { rows } = await sql<CardPage>`
    select
      coalesce((select products from shelf_counts where shelf_id = ${shelf} and vendor_id is null), 0)
        as total,
      array_to_string(array(
        select (select card from shown_cards c where c.product_id = shown.product_id)
        from (
          select * from shelved_products where shelf_id = ${shelf}
          order by ${orderOf(sort)} ${pageClause(page)}
        ) shown
        order by ${orderOf(sort)}
      ), ',') as cards`.execute(db);
  return rows[0] as CardPage;
}

async function searchProducts(services: Services, list: ProductListQuery): Promise<ReadyJson> {
  const { guest } = services.db;
  const { query, reading, result } = await settleQuery(services, list, (part) =>
    findProducts(guest, list, part),
  );
  return pageJson(result, {
    correction: reading.correction,
    ignoredWords: query.concepts
      .filter((concept) => !reading.concepts.includes(concept))
      .flatMap(({ words }) => words.map((word) => word.insteadOf ?? word.spelling)),
    measures: query.measures.map((measure) => ({
      ...measure,
      applied: reading.measures.includes(measure),
    })),
    suggestions: result.total === 0 ? await suggestCategories(guest, query.concepts) : [],
  });
}

export async function listProducts(services: Services, list: ProductListQuery): Promise<ReadyJson> {
  if (list.q !== undefined) return searchProducts(services, list);
  const read = narrowsAShelf(list) ? findProducts : browseShelf;
  return pageJson(await read(services.db.guest, list), NO_NOTES);
}
