import type { IdentityProof, ReplyOf } from '@tajhiz/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { wipeCart } from '@/stores/cart';
import { closeSession, useSession, useUserId } from '@/stores/session';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';

export type DeletionPreview = ReplyOf<'previewDeletion'>;

/** Never kept: yesterday's copy would promise the wrong date. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  const user = useUserId();
  return useQuery({
    queryKey: keys.deletionPreview(user),
    queryFn: ({ signal }) => api.previewDeletion({ signal }),
    enabled: user !== null,
    staleTime: 0,
    gcTime: 0,
    meta: { saved: false },
  });
}

/** Asks for the deletion, wipes the phone, and answers with the date of the erasure. */
export async function leaveForGood(body: IdentityProof): Promise<string> {
  const leaver = useSession.getState().userId;
  const { eraseAt } = await api.requestDeletion({ body });
  const { userId } = useSession.getState();
  if (userId === leaver || userId === null) {
    const closing = closeSession();
    wipeCart();
    await closing;
  }
  return eraseAt;
}

/** The server refused most private reads while the deletion was pending. */
export function reloadRestoredAccount(user: string): void {
  void cache.invalidateQueries({ queryKey: keys.everythingOf(user) });
}
