import type { InputOf, ReplyOf, TradeListing } from '@tajhiz/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';
import { BY_PAGE } from './paging';

export type ListingQuery = NonNullable<InputOf<'listListings'>['query']>;
export type ListingPages = UseInfiniteQueryResult<InfiniteData<ReplyOf<'listListings'>>>;

export function useListingPages(query: ListingQuery): ListingPages {
  return useInfiniteQuery({
    ...BY_PAGE,
    queryKey: keys.listings(query),
    queryFn: ({ pageParam: page, signal }) =>
      api.listListings({ query: { ...query, page }, signal }),
    // Results stay while the next word is searched. Under another filter they would mislead.
    ...(query.q !== undefined && { placeholderData: keepPreviousData, meta: { saved: false } }),
  });
}

export function useTradeListing(id: string): UseQueryResult<TradeListing> {
  return useQuery({
    queryKey: keys.listing(id),
    queryFn: ({ signal }) => api.readListing({ params: { id }, signal }),
  });
}

/** A card holds the whole listing, so its screen opens at once, offline too, and then refreshes. */
export function keepTappedListing(listing: TradeListing): void {
  const queryKey = keys.listing(listing.id);
  if (cache.getQueryData(queryKey)) return;
  cache.setQueryData(queryKey, listing);
  void cache.invalidateQueries({ queryKey });
}

export function useListingProviders(
  wanted = true,
): UseQueryResult<ReplyOf<'listProviders'>['items']> {
  return useQuery({
    queryKey: keys.providers(),
    queryFn: async ({ signal }) => (await api.listProviders({ signal })).items,
    enabled: wanted,
  });
}
