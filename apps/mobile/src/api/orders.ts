import type { OrderSlip, ReplyOf } from '@tajhiz/contract';
import type { OrderParty, OrderStatus } from '@tajhiz/rules';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession, useUserId } from '@/stores/session';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';
import { BY_PAGE } from './paging';
import { refreshOnce } from './refresh';

type OrderPages = InfiniteData<ReplyOf<'listOwnOrders'>>;

const CALLS = {
  buyer: { list: api.listOwnOrders, read: api.readOwnOrder },
  vendor: { list: api.listVendorOrders, read: api.readVendorOrder },
};

export function useOrderPages(
  party: OrderParty,
  filter: { status: readonly OrderStatus[]; q: string },
): UseInfiniteQueryResult<OrderPages> {
  const user = useUserId();
  return useInfiniteQuery({
    ...BY_PAGE,
    queryKey: [...keys.orderLists(user, party), filter],
    queryFn: ({ pageParam: page, signal }) =>
      CALLS[party].list({ query: { q: filter.q, status: [...filter.status], page }, signal }),
    enabled: user !== null,
    staleTime: 0,
    meta: filter.q ? { saved: false } : undefined,
  });
}

export function useOrdersUnderWay(): UseQueryResult<ReplyOf<'listOrdersUnderWay'>> {
  const user = useUserId();
  return useQuery({
    queryKey: keys.ordersUnderWay(user),
    queryFn: ({ signal }) => api.listOrdersUnderWay({ signal }),
    enabled: user !== null,
  });
}

/** Lists carry whole orders, so one that was ever listed opens at once, and offline. */
function latestListedCopy(
  user: string | null,
  party: OrderParty,
  id: string,
): { order: OrderSlip; seenAt: number } | undefined {
  const queryKeys = [keys.orderLists(user, party), keys.ordersUnderWay(user)];
  return queryKeys
    .flatMap((queryKey) => cache.getQueryCache().findAll({ queryKey }))
    .flatMap(({ state }) => {
      const data = state.data as OrderPages | OrderPages['pages'][number] | undefined;
      const pages = data && 'pages' in data ? data.pages : [data];
      const order = pages.flatMap((page) => page?.items ?? []).find((item) => item.id === id);
      return order ? [{ order, seenAt: state.dataUpdatedAt }] : [];
    })
    .sort((one, other) => other.seenAt - one.seenAt)[0];
}

export function useOrderSlip(party: OrderParty, id: string): UseQueryResult<OrderSlip> {
  const user = useUserId();
  return useQuery({
    queryKey: keys.order(user, party, id),
    queryFn: ({ signal }) => CALLS[party].read({ params: { id }, signal }),
    enabled: user !== null,
    staleTime: 0,
    initialData: () => latestListedCopy(user, party, id)?.order,
    initialDataUpdatedAt: () => latestListedCopy(user, party, id)?.seenAt,
  });
}

export function refreshOrders(user: string | null): void {
  refreshOnce(keys.orders(user));
  refreshOnce(keys.purchases(user));
}

/**
 * Runs a call that changes an order, and shows its answer. A failure refreshes too: after a refusal
 * someone else has moved the order, and after a timeout the change may have been made.
 */
export async function changeOrder(
  party: OrderParty,
  call: () => Promise<OrderSlip>,
): Promise<void> {
  const { userId } = useSession.getState();
  try {
    const order = await call();
    // An answer that outlives its session must not come back into the cache.
    if (useSession.getState().userId !== userId) return;
    cache.setQueryData(keys.order(userId, party, order.id), order);
  } finally {
    refreshOrders(userId);
  }
}
