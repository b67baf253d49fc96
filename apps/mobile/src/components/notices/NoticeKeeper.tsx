import { useEffect, useRef } from 'react';
import { api } from '@/api/client';
import { useNoticeSettings } from '@/api/notices';
import { i18n } from '@/lib/i18n';
import { clearShownPushes, fetchPushToken, openPushChannel, watchPushTaps } from '@/lib/pushDevice';
import { useOnline } from '@/lib/useOnline';
import { useSession } from '@/stores/session';
import { openScreenOf } from './eventScreen';
import { usePushState } from './pushPermission';
import { useLiveEvents } from './useLiveEvents';

async function registerDevice(session: string, projectId: string): Promise<void> {
  await openPushChannel(i18n.t('notices.channel'));
  const token = await fetchPushToken(projectId);
  if (useSession.getState().token === session) await api.savePushToken({ body: { token } });
}

/** Registers once for each session and start. The server drops the token with the session. */
function usePushRegistration(): void {
  const session = useSession(({ token }) => token);
  const online = useOnline();
  const { state, checkedAt } = usePushState();
  const projectId = useNoticeSettings(state === 'on').data?.pushProjectId;
  const registered = useRef<string>(null);

  useEffect(() => {
    if (state !== 'on' || !session || !projectId || !online) return;
    if (registered.current === session) return;
    registered.current = session;
    // A failure is tried again at the next reconnection or return to the app.
    registerDevice(session, projectId).catch(() => (registered.current = null));
  }, [state, session, projectId, online, checkedAt]);
}

export function NoticeKeeper(): null {
  useLiveEvents();
  usePushRegistration();
  useEffect(() => watchPushTaps(openScreenOf), []);
  useEffect(
    () =>
      useSession.subscribe(({ userId }, before) => {
        if (before.userId && userId !== before.userId) clearShownPushes();
      }),
    [],
  );
  return null;
}
