import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { cache } from '@/api/cache';
import { keys } from '@/api/keys';
import { fetchNoticeSettings, useNoticeSettings } from '@/api/notices';
import { i18n } from '@/lib/i18n';
import {
  CAN_PUSH,
  openPushChannel,
  readPushPermission,
  showPermissionPrompt,
} from '@/lib/pushDevice';
import { createSavedStore } from '@/stores/savedStore';

/** `unavailable` in a browser, and when the server has no Expo project. */
type PushState = 'on' | 'off' | 'unasked' | 'unavailable';

/** Android reports the same before its first prompt as after a first refusal. */
const usePrompted = createSavedStore({
  name: 'push-prompt',
  version: 1,
  initial: { prompted: false },
});

/** Read again whenever the app comes to the front, as it does from the system's settings. */
export function usePushState(): { state: PushState; checkedAt: number } {
  const { prompted } = usePrompted();
  const projectId = useNoticeSettings(CAN_PUSH).data?.pushProjectId;
  const { data: permission, dataUpdatedAt: checkedAt } = useQuery({
    queryKey: keys.pushPermission(),
    queryFn: readPushPermission,
    enabled: CAN_PUSH,
    staleTime: 0,
    networkMode: 'always',
    meta: { saved: false },
  });
  if (!projectId || !permission) return { state: 'unavailable', checkedAt };
  if (permission.granted) return { state: 'on', checkedAt };
  return { state: prompted || !permission.canAskAgain ? 'off' : 'unasked', checkedAt };
}

export async function promptForPush(): Promise<void> {
  await openPushChannel(i18n.t('notices.channel'));
  await showPermissionPrompt();
  await cache.invalidateQueries({ queryKey: keys.pushPermission() });
  usePrompted.setState({ prompted: true });
}

export function openSystemSettings(): void {
  void Linking.openSettings();
}

/** Shows the system's prompt once for each installation, when there is something to wait for. */
export function offerPush(): void {
  if (!CAN_PUSH || usePrompted.getState().prompted) return;
  fetchNoticeSettings()
    .then(({ pushProjectId }) => (pushProjectId ? promptForPush() : undefined))
    // The next order or request offers it again.
    .catch(() => {});
}
