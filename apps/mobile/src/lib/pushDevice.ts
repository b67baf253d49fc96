/** The phone's side of push. A browser has none of it. */
import { PUSH_CHANNEL_ID, type TradeEvent } from '@tajhiz/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CAN_PUSH: boolean = true;

// While the app is in front, the socket's toast tells the news, and a banner would repeat it.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function readPushPermission(): Promise<{ granted: boolean; canAskAgain: boolean }> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return { granted, canAskAgain };
}

/** Android shows neither its prompt nor a push until the channel exists. */
export async function openPushChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, { name, importance });
}

export async function showPermissionPrompt(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

let unregistering: Promise<unknown> = Promise.resolve();

/** Stops pushes without the server, until the next `fetchPushToken`. Android must reach Google for it. */
export function refusePushes(): void {
  unregistering = Promise.allSettled([
    // Otherwise Expo registers the phone again at the next start.
    Notifications.setAutoServerRegistrationEnabledAsync(false),
    Notifications.unregisterForNotificationsAsync(),
  ]);
}

export async function fetchPushToken(projectId: string): Promise<string> {
  await unregistering;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

export function clearShownPushes(): void {
  void Notifications.dismissAllNotificationsAsync();
}

/** Reports each tap once, beginning with the one that started the app. Returns how to stop. */
export function watchPushTaps(onTap: (event: TradeEvent) => void): () => void {
  let lastTapped: string | undefined;
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    const { identifier, content } = response.notification.request;
    // It would otherwise be reported again after a reload, such as a change of language.
    Notifications.clearLastNotificationResponse();
    if (identifier === lastTapped || !content.data?.side) return;
    lastTapped = identifier;
    onTap(content.data as TradeEvent);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
