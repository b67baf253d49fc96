import { PAGE_SIZE, type ProductListQuery, type ProductPage } from '@tajhiz/contract';
import { ReadyJson } from '../http/readyJson';
import { matchesOfCategory, priceUnder, specMatchesOf } from '../search/filters';
import { findProducts, SORT_KEYS, type SortKey } from '../search/findProducts';
import { currentIndex } from '../search/memory/currentIndex';
import { matching, type Matcher } from '../search/memory/matcher';
import { productRankOn } from '../search/rank';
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

function sortKeyOf({ sort }: ProductListQuery, matcher: Matcher, search?: SettledQuery): SortKey {
  if (sort && sort !== 'relevance') return SORT_KEYS[sort];
  return search ? productRankOn(search.reading.ladder, matcher) : SORT_KEYS.newest;
}

export async function listProducts(services: Services, list: ProductListQuery): Promise<ReadyJson> {
  const index = await currentIndex(services);
  const { products } = index;
  const { search, hits, total } = matching(products, (matcher) => {
    const search = settleQuery(index, matcher, list);
    const docs = matcher.narrow(products.onSale, [
      ...(search ? [search.reading.match] : []),
      ...matchesOfCategory(list.category),
      ...specMatchesOf(list).values(),
    ]);
    const { hits, total } = findProducts(products, {
      docs,
      priceOf: priceUnder(products, list),
      keyOf: sortKeyOf(list, matcher, search),
      offset: (list.page - 1) * PAGE_SIZE,
      limit: PAGE_SIZE,
    });
    return { search, hits, total };
  });
  const items = await cardsJson(services.db.guest, products, hits);
  const suggestions =
    search && total === 0 ? await suggestCategories(services, search.query.concepts) : [];
  const rest: Omit<ProductPage, 'items'> = { total, ...notesOn(search), suggestions };
  return new ReadyJson(`{"items":${items},${JSON.stringify(rest).slice(1)}`);
}
