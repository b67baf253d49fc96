import type { TradeEvent } from '@tajhiz/contract';
import { isolateLtr } from '@tajhiz/rules';
import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { api } from '@/api/client';
import { refreshOrders } from '@/api/orders';
import { refreshRequests } from '@/api/requests';
import { showToast } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { openLiveLine } from '@/lib/liveLine';
import { useOnline } from '@/lib/useOnline';
import { useSession } from '@/stores/session';
import { openScreenOf, screenOf } from './eventScreen';

function newsIn(event: TradeEvent): string | undefined {
  if ('orderId' in event) {
    return i18n.t(`notices.news.${event.status}`, { number: isolateLtr(event.number) });
  }
  if (event.type === 'request.created') return i18n.t('notices.news.request');
  return event.type === 'request.reply' ? i18n.t('notices.news.reply') : undefined;
}

const watchFront = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);
const isInFront = (): boolean => focusManager.isFocused();

/** Events are hints to refetch. A socket can die unseen in the background, so it closes there. */
export function useLiveEvents(): void {
  const { token, userId } = useSession();
  const online = useOnline();
  const inFront = useSyncExternalStore(watchFront, isInFront);
  const pathname = usePathname();

  const tell = useEffectEvent((event: TradeEvent) => {
    const message = newsIn(event);
    if (!message || event.by === event.side || pathname === screenOf(event)) return;
    const action = { label: i18n.t('notices.news.open'), onPress: () => openScreenOf(event) };
    showToast({ message, action });
  });

  useEffect(() => {
    if (!token || !online || !inFront) return;
    return openLiveLine(token, {
      onReady() {
        refreshOrders(userId);
        refreshRequests(userId);
      },
      onEvent(event) {
        ('orderId' in event ? refreshOrders : refreshRequests)(userId);
        tell(event);
      },
      // Only a 401 ends a session, so this asks for one.
      onRefused: () => void api.readProfile().catch(() => {}),
    });
  }, [token, userId, online, inFront]);
}
