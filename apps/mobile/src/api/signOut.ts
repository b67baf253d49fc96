/** Staff share phones, so whatever a user leaves on this one is listed here and goes with them. */
import { sessionIdOf } from '@tajhiz/contract';
import { MINUTE_MS, SECOND_MS } from '@tajhiz/rules';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hideToast } from '@/components/ui/Toast';
import { refusePushes } from '@/lib/pushDevice';
import { forgetSharedFiles } from '@/lib/shareFile';
import { forgetBrowsing } from '@/stores/browsing';
import { useCartStore, wipeCart } from '@/stores/cart';
import { forgetComparison } from '@/stores/comparison';
import { setPreferences } from '@/stores/preferences';
import { forgetPremises } from '@/stores/premises';
import { useServerDues } from '@/stores/serverDues';
import { closeSession, useSession, useUserId } from '@/stores/session';
import { forgetPrivateQueries } from './cache';
import { syncCart } from './cart';
import { api } from './client';
import { keys } from './keys';

/** Run however a session ends. The cart is not here: after a 401 it waits for the same user. */
const WIPED_WITH_THE_SESSION: (() => void)[] = [
  forgetPrivateQueries,
  forgetBrowsing,
  forgetComparison,
  forgetPremises,
  () => setPreferences({ deliverTo: null }),
  hideToast,
  forgetSharedFiles,
];

const CART_PATIENCE_MS = 3 * SECOND_MS;

useSession.subscribe(({ userId }, before) => {
  if (before.userId === null || userId === before.userId) return;
  for (const wipe of WIPED_WITH_THE_SESSION) wipe();
});

export function hasUnsentCartEdits(): boolean {
  return Object.keys(useCartStore.getState().unsent).length > 0;
}

/** Needs no network: the server hears of it when it can. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (token && hasUnsentCartEdits() && onlineManager.isOnline()) {
    const patience = new Promise((resolve) => setTimeout(resolve, CART_PATIENCE_MS));
    await Promise.race([syncCart().catch(() => {}), patience]);
  }
  const closing = closeSession();
  wipeCart();
  if (token) {
    useServerDues.setState((dues) => ({
      sessionsToEnd: [...dues.sessionsToEnd, sessionIdOf(token)],
    }));
  }
  await closing;
}

async function endSessions(ids: string[]): Promise<null> {
  await Promise.all(ids.map((id) => api.endSessionById({ params: { id } })));
  useServerDues.setState((dues) => ({
    sessionsToEnd: dues.sessionsToEnd.filter((id) => !ids.includes(id)),
  }));
  return null;
}

/** As a query, it tries again at start, on foreground and when the connection returns. */
export function useSessionEndings(): void {
  const ids = useServerDues((dues) => dues.sessionsToEnd);
  const { isPaused, isError } = useQuery({
    queryKey: keys.sessionEndings(ids),
    queryFn: () => endSessions(ids),
    enabled: ids.length > 0,
    refetchInterval: MINUTE_MS,
    gcTime: 0,
    meta: { saved: false },
  });
  // Until the server hears, it still pushes the last user's news to this phone.
  const unheard = useUserId() === null && (isPaused || isError);
  useEffect(() => {
    if (unheard) refusePushes();
  }, [unheard]);
}
