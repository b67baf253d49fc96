export const CAN_PUSH = false;

function unavailable(): Promise<never> {
  return Promise.reject(new Error('A browser gets no push'));
}

export const readPushPermission = unavailable;
export const openPushChannel = unavailable;
export const showPermissionPrompt = unavailable;
export const fetchPushToken = unavailable;

export function refusePushes(): void {}

export function clearShownPushes(): void {}

export function watchPushTaps(): () => void {
  return () => {};
}
