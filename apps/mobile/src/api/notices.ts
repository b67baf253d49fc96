import type { NoticeSettings, NoticeSwitch } from '@tajhiz/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession, useUserId } from '@/stores/session';
import { cache } from './cache';
import { api } from './client';
import { keys } from './keys';

function settingsOf(user: string | null): ReturnType<typeof queryOptions<NoticeSettings>> {
  return queryOptions<NoticeSettings>({
    queryKey: keys.noticeSettings(user),
    queryFn: ({ signal }) => api.readNoticeSettings({ signal }),
  });
}

export function useNoticeSettings(wanted = true): UseQueryResult<NoticeSettings> {
  const user = useUserId();
  return useQuery({ ...settingsOf(user), enabled: wanted && user !== null });
}

export function fetchNoticeSettings(): Promise<NoticeSettings> {
  return cache.fetchQuery(settingsOf(useSession.getState().userId));
}

/** Moves the switch at once, and back if the server does not take it. */
export async function saveNoticeSwitch(body: NoticeSwitch): Promise<void> {
  const queryKey = keys.noticeSettings(useSession.getState().userId);
  const show = (enabled: boolean): unknown =>
    cache.setQueryData<NoticeSettings>(
      queryKey,
      (settings) =>
        settings && {
          ...settings,
          items: settings.items.map((item) =>
            item.kind === body.kind && item.channel === body.channel ? { ...item, enabled } : item,
          ),
        },
    );
  await cache.cancelQueries({ queryKey });
  show(body.enabled);
  try {
    await api.setNoticeSwitch({ body });
  } catch (error) {
    show(!body.enabled);
    // After a timeout it may have been taken all the same.
    void cache.invalidateQueries({ queryKey });
    throw error;
  }
}
