import { MAX_COUNT } from '@childcare/rules/limits';

import { readNotifications } from '../../api/notifications';
import { addToBanner, dropFromBanner } from '../../stores/alerts';
import { isInForeground } from '../foreground';
import { haptics } from '../haptics';
import { markReadSoon } from './readMarks';
import { summarise } from './summary';
import { systemAlerts } from './systemAlerts';
import { isListedInFront, isTargetInFront } from './targets';

const MOST_SYSTEM_ALERTS_AT_ONCE = 3;

const deservesAlert = ({ alert, causedHere, read, outcome }) =>
  alert && !causedHere && !read && !outcome;

// The phone raises a release by itself, on time.
const hasNoReminder = ({ textKey }) => textKey !== 'earning_released';

/** What is already on screen gets no banner, but is still felt. */
export function alertInApp(notices, missed) {
  const unseen = notices.filter((notice) => !isTargetInFront(notice));
  if (unseen.length === 0) return;
  haptics[unseen.some(({ kind }) => kind === 'request') ? 'warning' : 'success']();
  const unlisted = unseen.filter((notice) => !(notice.seq && isListedInFront(notice)));
  if (unlisted.length > 0) addToBanner(unlisted, missed);
}

async function alertInSystem(notices, missed) {
  if (notices.length > MOST_SYSTEM_ALERTS_AT_ONCE) {
    await systemAlerts.show({ ...summarise(notices, missed), id: `up-to-${notices.at(-1).seq}` });
  } else {
    for (const notice of notices) await systemAlerts.show(notice);
  }
}

/** Raises a banner in the foreground, and the system's own notifications otherwise. */
export async function raiseAlerts(items, { missed }) {
  const wanted = items.filter(deservesAlert);
  if (!isInForeground()) return alertInSystem(wanted.filter(hasNoReminder), missed);
  markReadSoon(items.filter((item) => !item.read && isTargetInFront(item)).map(({ id }) => id));
  alertInApp(wanted, missed);
}

/** Takes back the alerts of what has been read, here or on another device. */
export function withdrawRead({ ids, all }) {
  dropFromBanner(({ id }) => all || ids.includes(id));
  return systemAlerts.dismiss(({ id }) => all || ids.includes(id));
}

/** After a gap, takes back what was read or answered elsewhere. An empty tray costs no call. */
export function withdrawOutdated() {
  let unread;
  return systemAlerts.dismiss(async ({ id, seq }) => {
    if (!seq) return false;
    unread ??= readNotifications({ unread: true, limit: MAX_COUNT.page });
    return !(await unread).items.some((item) => item.id === id && !item.outcome);
  });
}

/** Takes back a request's alert and reminders once it no longer waits for an answer. */
export function withdrawRequest(bookingId) {
  const isAboutIt = ({ kind, refId }) => kind === 'request' && refId === bookingId;
  dropFromBanner(isAboutIt);
  return systemAlerts.dismiss(isAboutIt);
}
