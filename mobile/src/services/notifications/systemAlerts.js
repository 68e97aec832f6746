import { openSettings } from 'expo-linking';
import * as System from 'expo-notifications';

import { KINDS } from '../../config/notificationKinds';
import { i18n } from '../../i18n/i18n';
import { answerButtons, isAnswerable, tapDataOf } from './systemNotice';

const ANSWERABLE = 'request';
const OPENS_APP = { opensAppToForeground: true, isAuthenticationRequired: true };

let declaredIn = null;

/** A channel for each kind (Android) and the request's buttons, in the current language. */
async function declareKinds() {
  const { language } = i18n;
  if (declaredIn === language) return;
  const buttons = answerButtons().map(({ action, title }) => ({
    identifier: action,
    buttonTitle: title,
    options: OPENS_APP,
  }));
  await Promise.all([
    System.setNotificationCategoryAsync(ANSWERABLE, buttons),
    ...Object.keys(KINDS).map((kind) =>
      System.setNotificationChannelAsync(kind, {
        name: i18n.t(`notifications.kinds.${kind}`),
        importance: System.AndroidImportance.HIGH,
      }),
    ),
  ]);
  declaredIn = language;
}

// No handler is set, so one that comes due in the foreground is left to the app's own banner.
async function raise(notice, when) {
  await declareKinds();
  const { id, kind = 'request', title, body } = notice;
  await System.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: tapDataOf(notice),
      ...(isAnswerable(notice) && { categoryIdentifier: ANSWERABLE }),
    },
    trigger: { ...when, channelId: kind },
  });
}

/** The phone's own notifications, all raised locally: no push token is ever asked for. */
export const systemAlerts = {
  openSettings,
  show: (notice) => raise(notice),

  async permission() {
    const { granted, status, canAskAgain } = await System.getPermissionsAsync();
    // Android 13 says `denied` before it has asked, and `granted: true` when switched off later.
    return canAskAgain && !granted ? 'undetermined' : status;
  },

  async ask() {
    // Android 13 asks only once a channel exists.
    await declareKinds();
    await System.requestPermissionsAsync();
  },

  /** Replaces all that is scheduled. Each `at` is on the phone's clock. */
  async schedule(reminders) {
    await System.cancelAllScheduledNotificationsAsync();
    const type = System.SchedulableTriggerInputTypes.DATE;
    for (const reminder of reminders) {
      // iOS refuses a date that has passed.
      if (reminder.at > Date.now() + 2000) await raise(reminder, { type, date: reminder.at });
    }
  },

  async dismiss(matches) {
    for (const { request } of await System.getPresentedNotificationsAsync()) {
      if (await matches(request.content.data))
        await System.dismissNotificationAsync(request.identifier);
    }
  },

  /** Includes the tap that started the app. */
  onTap(handler) {
    let last;
    function take({ actionIdentifier, notification: { date, request } }) {
      // A cold start can report its tap both ways, and a reload would report it again.
      const tap = [request.identifier, date, actionIdentifier].join();
      if (tap === last) return;
      last = tap;
      System.clearLastNotificationResponse();
      // Android leaves a notification in place when one of its buttons is pressed.
      System.dismissNotificationAsync(request.identifier);
      const isButton = actionIdentifier !== System.DEFAULT_ACTION_IDENTIFIER;
      handler({ ...request.content.data, action: isButton ? actionIdentifier : undefined });
    }
    System.addNotificationResponseReceivedListener(take);
    const first = System.getLastNotificationResponse();
    if (first) take(first);
  },
};
