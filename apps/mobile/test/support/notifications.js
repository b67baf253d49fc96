/** A stand-in for expo-notifications. Tests play the user and the system through `phone`. */
const tapListeners = new Set();

const phone = {
  permission: { granted: false, canAskAgain: true },
  answer: false,
  prompts: 0,
  registered: false,
  lastResponse: null,
  tap(data) {
    const request = { identifier: JSON.stringify(data), content: { data } };
    phone.lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(phone.lastResponse));
  },
};

module.exports = {
  phone,
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    phone.prompts += 1;
    phone.permission = { granted: phone.answer, canAskAgain: true };
    return phone.permission;
  },
  async getExpoPushTokenAsync({ projectId }) {
    phone.registered = true;
    return { data: `ExponentPushToken[${projectId}]` };
  },
  setAutoServerRegistrationEnabledAsync: async () => {},
  unregisterForNotificationsAsync: async () => void (phone.registered = false),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
