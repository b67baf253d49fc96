import { PAGE_SIZE, type ProductListQuery, type ProductPage } from '@tajhiz/contract';
import { ReadyJson } from '../http/readyJson';
import { applyFilters, matchesOfScope, specMatchesOf } from '../search/filters';
import { currentIndex } from '../search/memory/currentIndex';
import { matching } from '../search/memory/matcher';
import { pageOfProducts, type Order } from '../search/productPage';
import { rankProducts, rungOn } from '../search/rank';
import { settleQuery, type SettledQuery } from '../search/settleQuery';
import { suggestCategories } from '../search/suggestions';
import type { Services } from '../services';
import { cardsJson } from './cards';

type SearchNotes = Pick<ProductPage, 'correction' | 'ignoredWords' | 'measures'>;

function notesOn(search: SettledQuery | undefined): SearchNotes {
  if (!search) return { correction: null, ignoredWords: [], measures: [] };
  const { query, reading } = search;
  return {
    correction: reading.correction,
    ignoredWords: query.concepts
      .filter((concept) => !reading.concepts.includes(concept))
      .flatMap(({ words }) => words.map((word) => word.insteadOf ?? word.spelling)),
    measures: query.measures.map((measure) => ({
      ...measure,
      applied: reading.measures.includes(measure),
    })),
  };
}

export async function listProducts(services: Services, list: ProductListQuery): Promise<ReadyJson> {
  const index = await currentIndex(services);
  const { products } = index;
  const { search, hits, total } = matching(products, (matcher) => {
    const search = settleQuery(index, matcher, list);
    const docs = matcher.narrow(products.onSale, [
      ...(search ? [search.reading.match] : []),
      ...matchesOfScope(list),
      ...specMatchesOf(list).values(),
    ]);
    const prices = applyFilters(products, docs, list);
    const orderOf = ({ sort = 'relevance' }: ProductListQuery): Order => {
      if (sort === 'price') return { by: prices };
      if (sort === 'price_desc') return { by: prices, descending: true };
      if (sort === 'newest' || !search) return { by: products.listedAt, descending: true };
      return { by: rankProducts(products, docs, rungOn(search.reading.ladder, matcher)) };
    };
    const page = { offset: (list.page - 1) * PAGE_SIZE, limit: PAGE_SIZE };
    const hits = pageOfProducts(products, { docs, prices, order: orderOf(list), ...page });
    return { search, hits, total: docs.size() };
  });
  const items = await cardsJson(services.db.guest, products, hits);
  const suggestions =
    search && total === 0 ? await suggestCategories(services, search.query.concepts) : [];
  const rest: Omit<ProductPage, 'items'> = { total, ...notesOn(search), suggestions };
  return new ReadyJson(`{"items":${items},${JSON.stringify(rest).slice(1)}`);
}
