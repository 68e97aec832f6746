// Stands in for expo-notifications, with the shapes of its types. The test plays the phone.

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const UNASKED = { granted: false, status: 'undetermined', canAskAgain: true };

export const phone = {
  channels: {},
  categories: {},
  reset: () =>
    Object.assign(phone, { permission: UNASKED, shown: [], scheduled: [], lastResponse: null }),
  answer(status) {
    const granted = status === 'granted';
    phone.permission = { granted, status, canAskAgain: granted };
  },
  /** A tap on a notification, or on one of its buttons. */
  tap(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    phone.lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
    phone.onResponse?.(phone.lastResponse);
  },
};
phone.reset();

export const getPermissionsAsync = async () => phone.permission;
export const requestPermissionsAsync = async () => phone.answer('granted');
export const setNotificationChannelAsync = async (id, channel) => (phone.channels[id] = channel);
export const setNotificationCategoryAsync = async (id, actions) => (phone.categories[id] = actions);
export const scheduleNotificationAsync = async (request) =>
  phone[request.trigger.type ? 'scheduled' : 'shown'].push(request);
export const cancelAllScheduledNotificationsAsync = async () => (phone.scheduled = []);
export const getPresentedNotificationsAsync = async () =>
  phone.shown.map((request) => ({ request }));
export const dismissNotificationAsync = async (id) =>
  (phone.shown = phone.shown.filter(({ identifier }) => identifier !== id));
export const addNotificationResponseReceivedListener = (listener) => (phone.onResponse = listener);
export const getLastNotificationResponse = () => phone.lastResponse;
export const clearLastNotificationResponse = () => (phone.lastResponse = null);
