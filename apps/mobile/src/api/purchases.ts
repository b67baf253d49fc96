import type { PurchaseSort, ReplyOf, SpendingHistory } from '@tajhiz/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useUserId } from '@/stores/session';
import { api } from './client';
import { keys } from './keys';
import { BY_PAGE } from './paging';

export function useBoughtProducts(
  sort: PurchaseSort,
): UseInfiniteQueryResult<InfiniteData<ReplyOf<'listPurchases'>>> {
  const user = useUserId();
  return useInfiniteQuery({
    ...BY_PAGE,
    queryKey: [...keys.purchases(user), 'products', sort],
    queryFn: ({ pageParam: page, signal }) => api.listPurchases({ query: { sort, page }, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useSpendingHistory(): UseQueryResult<SpendingHistory> {
  const user = useUserId();
  return useQuery({
    queryKey: [...keys.purchases(user), 'spending'],
    queryFn: ({ signal }) => api.readSpending({ signal }),
  });
}
