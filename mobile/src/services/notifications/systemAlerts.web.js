import { directionOf, i18n } from '../../i18n/i18n';
import { isInForeground } from '../foreground';
import { answerButtons, isAnswerable, tapDataOf } from './systemNotice';
import { startTimers } from './timers';

// Neither exists on a page served over plain HTTP, nor in Safari's tabs on an iPhone.
// A development build runs no service worker.
const workers = !__DEV__ && window.Notification ? navigator.serviceWorker : undefined;

let stopTimers = () => {};

// Chromium forgets a notification that is being raised while the list of them is read.
let lastTurn = Promise.resolve();
const inTurn = (work) => (lastTurn = lastTurn.then(work, work));

async function show(notice) {
  const registration = await workers.ready;
  const options = {
    body: notice.body,
    // Another tab's copy is replaced rather than doubled.
    tag: notice.id,
    lang: i18n.language,
    dir: directionOf(i18n.language),
    data: tapDataOf(notice),
    actions: isAnswerable(notice) ? answerButtons() : [],
  };
  await inTurn(() => registration.showNotification(notice.title, options));
}

/** The browser's notifications. A page cannot open the browser's settings. */
export const systemAlerts = {
  openSettings: null,
  show,
  ask: () => Notification.requestPermission(),

  async permission() {
    if (!workers) return 'unsupported';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async schedule(reminders) {
    stopTimers();
    stopTimers = startTimers(reminders, (reminder) => !isInForeground() && show(reminder));
  },

  async dismiss(matches) {
    const registration = await workers?.getRegistration('/app/');
    const shown = (await inTurn(() => registration?.getNotifications())) ?? [];
    for (const notification of shown) if (await matches(notification.data)) notification.close();
  },

  onTap: (handler) => workers?.addEventListener('message', ({ data }) => handler(data)),
};
