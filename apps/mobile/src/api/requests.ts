import type { InputOf, ReplyOf, RequestThread, TradeSide } from '@tajhiz/contract';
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

const CALLS = {
  buyer: {
    list: api.listOwnRequests,
    read: api.readOwnRequest,
    open: api.openOwnRequest,
    reply: api.replyToOwnRequest,
    close: api.closeOwnRequest,
  },
  vendor: {
    list: api.listVendorRequests,
    read: api.readVendorRequest,
    open: api.openVendorRequest,
    reply: api.replyToVendorRequest,
    close: api.closeVendorRequest,
  },
};

export function useRequestPages(
  side: TradeSide,
): UseInfiniteQueryResult<InfiniteData<ReplyOf<'listOwnRequests'>>> {
  const user = useUserId();
  return useInfiniteQuery({
    ...BY_PAGE,
    queryKey: keys.requestList(user, side),
    queryFn: ({ pageParam: page, signal }) => CALLS[side].list({ query: { page }, signal }),
    enabled: user !== null,
    staleTime: 0,
  });
}

export function useRequestThread(side: TradeSide, id: string): UseQueryResult<RequestThread> {
  const user = useUserId();
  return useQuery({
    queryKey: keys.request(user, side, id),
    queryFn: ({ signal }) => CALLS[side].read({ params: { id }, signal }),
    enabled: user !== null,
    staleTime: 0,
  });
}

export function useUnreadRequests(side: TradeSide): number {
  const user = useUserId();
  const { data } = useQuery({
    queryKey: keys.unreadRequests(user),
    queryFn: ({ signal }) => api.countUnreadRequests({ signal }),
    enabled: user !== null,
  });
  return data?.[side] ?? 0;
}

export function refreshRequests(user: string | null): void {
  refreshOnce(keys.requests(user));
}

/** Shows a call's answer. A failure refreshes too: the other side may have closed the request. */
async function changeRequest(side: TradeSide, call: Promise<RequestThread>): Promise<void> {
  const { userId } = useSession.getState();
  try {
    const thread = await call;
    if (useSession.getState().userId !== userId) return;
    cache.setQueryData(keys.request(userId, side, thread.id), thread);
  } finally {
    refreshRequests(userId);
  }
}

export function postRequest(body: InputOf<'sendRequest'>['body'], key: string): Promise<void> {
  return changeRequest('buyer', api.sendRequest({ body, headers: { 'idempotency-key': key } }));
}

export function postReply(
  side: TradeSide,
  id: string,
  message: string,
  key: string,
): Promise<void> {
  const headers = { 'idempotency-key': key };
  return changeRequest(side, CALLS[side].reply({ params: { id }, headers, body: { message } }));
}

export function stepRequest(side: TradeSide, id: string, step: 'open' | 'close'): Promise<void> {
  return changeRequest(side, CALLS[side][step]({ params: { id } }));
}
