import type { ProductFacets, ProductSheet } from '@tajhiz/contract';
import { keepPreviousData, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PASSING_SEARCH, productSheetQuery, type ProductQuery } from './catalog';
import { api } from './client';
import { keys } from './keys';

/** The previous counts stay until the next have come, so ticking an option never flashes. */
export function useFacetCounts({ sort: _, ...query }: ProductQuery): UseQueryResult<ProductFacets> {
  return useQuery({
    ...PASSING_SEARCH,
    queryKey: keys.facets(query),
    queryFn: ({ signal }) => api.countFacets({ query, signal }),
    placeholderData: keepPreviousData,
  });
}

/** With `anyAge`, a saved product is not fetched again: its prices age, but hardly its sheet. */
export function useProductSheets(ids: string[], anyAge = false): UseQueryResult<ProductSheet>[] {
  return useQueries({
    queries: ids.map((id) => ({
      ...productSheetQuery(id),
      ...(anyAge && { staleTime: Infinity }),
    })),
  });
}
