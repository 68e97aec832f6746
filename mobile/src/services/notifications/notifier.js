import AsyncStorage from '@react-native-async-storage/async-storage';

import { readNotifications, refreshInbox, sendRead, sendSeen } from '../../api/notifications';
import { usePermissionStore } from '../../stores/alerts';
import { useConnectionStore } from '../../stores/connection';
import { currentSession, wipeAtSignOut } from '../../stores/session';
import { coalesce } from '../../utils/coalesce';
import { isInForeground, onForeground } from '../foreground';
import { navigationRef, openScreen } from '../navigator';
import { onSocketEvent } from '../socket';
import { withdrawOutdated, withdrawRead, withdrawRequest } from './alerts';
import { startBackgroundFetch } from './backgroundFetch';
import { createInboxSync } from './inboxSync';
import { checkPermission } from './permission';
import { markReadSoon, sendReadMarks } from './readMarks';
import { syncReminders } from './reminders';
import { systemAlerts } from './systemAlerts';
import { routeInFront, targetOf } from './targets';

const PLACE_KEY = 'inbox-place';
const RETRY_AFTER_MS = 5000;

const handlers = new Set();
const noticeOfRecord = new Map();
let inbox = null;

function openInbox(sessionId) {
  const isOurs = () => currentSession()?.id === sessionId;
  return createInboxSync({
    readPage: readNotifications,
    place: {
      read: async () => JSON.parse(await AsyncStorage.getItem(PLACE_KEY))?.[sessionId],
      write: (seq) =>
        isOurs() && AsyncStorage.setItem(PLACE_KEY, JSON.stringify({ [sessionId]: seq })),
    },
    canAnnounce: () =>
      isOurs() && (isInForeground() || usePermissionStore.getState().permission === 'granted'),
    announce(items, context) {
      items.forEach(({ refId, kind, textKey }) => noticeOfRecord.set(refId, { kind, textKey }));
      return Promise.all([...handlers].map((handler) => handler(items, context)));
    },
  });
}

const currentInbox = () => (inbox ??= openInbox(currentSession().id));

wipeAtSignOut(() => {
  inbox = null;
  noticeOfRecord.clear();
  return Promise.all([AsyncStorage.removeItem(PLACE_KEY), systemAlerts.dismiss(() => true)]);
});

/** Fetches and announces whatever this device has not heard, and renews its reminders. */
export async function fetchMissed() {
  await checkPermission();
  await Promise.all([
    currentInbox().catchUp(),
    syncReminders(),
    sendReadMarks(),
    withdrawOutdated(),
  ]);
}

// Only what a person can be looking at counts as seen: anything else still gets its text.
const reportSeen = coalesce(
  () => isInForeground() && inbox?.position() && sendSeen(inbox.position()),
);

/** Follows the socket and the app's state until the returned function is called. */
function register() {
  let wanted = true;
  let retry;

  // Whatever step fails, a later catch-up repairs it.
  const guarded = (step) => async (payload) => {
    try {
      await step(payload);
    } catch {
      clearTimeout(retry);
      // Offline, the reconnection brings one.
      if (wanted && useConnectionStore.getState().online)
        retry = setTimeout(catchUp, RETRY_AFTER_MS);
    }
  };
  const catchUp = guarded(() => fetchMissed().finally(reportSeen));
  const on = (event, step) => onSocketEvent(event, guarded(step));

  let openBookingId;
  const readOpenBooking = guarded(() => {
    const { name, params } = routeInFront();
    const before = openBookingId;
    openBookingId = name === 'BookingDetail' ? params.id : undefined;
    return openBookingId && openBookingId !== before && sendRead({ refId: openBookingId });
  });

  const stops = [
    onSocketEvent('connect', catchUp),
    onForeground(catchUp),
    usePermissionStore.subscribe(
      (now, before) => before.permission && now.permission !== before.permission && catchUp(),
    ),
    navigationRef.addListener('state', readOpenBooking),
    on('notification:new', (item) => {
      refreshInbox();
      return currentInbox().receive(item).then(reportSeen);
    }),
    on('notification:read', (which) => Promise.all([refreshInbox(), withdrawRead(which)])),
    on('booking:changed', ({ id, status }) =>
      Promise.all([
        syncReminders(),
        status !== 'requested' && refreshInbox(),
        status !== 'requested' && withdrawRequest(id),
      ]),
    ),
    on('profile:changed', syncReminders),
  ];
  catchUp();
  readOpenBooking();
  startBackgroundFetch();

  return () => {
    wanted = false;
    clearTimeout(retry);
    stops.forEach((stop) => stop());
  };
}

/** The local Notifier: the socket while the app runs, and `GET /notifications` for the rest. */
export const notifier = {
  register,

  /** Calls `handler(items, {missed})` with each notification once. Returns what stops it. */
  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  /**
   * Opens a record's screen, waiting for start-up or sign-in if need be. `notice` gives its kind
   * and a button's `action`; without it, the record must be one that this run has heard of.
   */
  openTarget(refId, notice = noticeOfRecord.get(refId)) {
    const { name, params } = targetOf({ ...notice, refId });
    openScreen(name, params);
    if (notice?.seq && !notice.read) markReadSoon([notice.id]);
  },
};
