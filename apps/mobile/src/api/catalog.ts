import type {
  CatalogCategory,
  CatalogSeller,
  InputOf,
  ProductPage,
  ProductSheet,
  ProductSummary,
} from '@tajhiz/contract';
import { MINUTE_MS } from '@tajhiz/rules';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';
import { BY_PAGE } from './paging';

/** The tree and the list of vendors seldom change. */
const DIRECTORY_FRESH_MS = 10 * MINUTE_MS;

export function useCategoryList(): UseQueryResult<CatalogCategory[]> {
  return useQuery({
    queryKey: keys.categories(),
    queryFn: async ({ signal }) => (await api.listCategories({ signal })).items,
    staleTime: DIRECTORY_FRESH_MS,
  });
}

export function useSellers(category?: string, enabled = true): UseQueryResult<CatalogSeller[]> {
  return useQuery({
    queryKey: keys.sellers(category),
    queryFn: async ({ signal }) => (await api.listVendors({ query: { category }, signal })).items,
    staleTime: DIRECTORY_FRESH_MS,
    enabled,
  });
}

export type ProductQuery = Omit<NonNullable<InputOf<'listProducts'>['query']>, 'page'>;
export type ProductPages = UseInfiniteQueryResult<InfiniteData<ProductPage>>;

/** Searches need a connection and come by the dozen, so they are neither saved nor kept long. */
export const PASSING_SEARCH = { gcTime: 5 * MINUTE_MS, meta: { saved: false } } as const;

/** The previous list stays until the next has come, so typing or filtering never flashes. */
export function useProductPages(query: ProductQuery): ProductPages {
  return useInfiniteQuery({
    ...BY_PAGE,
    ...(query.q !== undefined && PASSING_SEARCH),
    queryKey: keys.productList(query),
    queryFn: ({ pageParam: page, signal }) =>
      api.listProducts({ query: { ...query, page }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function productSheetQuery(id: string): UseQueryOptions<ProductSheet> {
  return {
    queryKey: keys.product(id),
    queryFn: ({ signal }) => api.readProduct({ params: { id }, signal }),
  };
}

export function useProductSheet(id: string): UseQueryResult<ProductSheet> {
  return useQuery(productSheetQuery(id));
}

/** Lets the product's screen open on what its card already showed. */
export function keepTappedCard(card: ProductSummary): void {
  cache.setQueryData(keys.productCard(card.id), card);
}

export function tappedCard(id: string): ProductSummary | undefined {
  return cache.getQueryData(keys.productCard(id));
}
