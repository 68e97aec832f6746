import { KINDS } from '../../config/notificationKinds';
import { navigationRef } from '../navigator';

const SHOW_ONE_RECORD = ['BookingDetail', 'Conversation', 'Settlement', 'Transaction'];

// Wallet events with a record of their own, by the first word of their text key.
const MONEY_SCREENS = { settlement: 'Settlement', wallet: 'Transaction' };

/** The screen that a notice opens. One without a `refId` stands for several. */
export function targetOf({ kind, refId, textKey, action }) {
  if (textKey === 'test') return { name: 'NotificationSettings' };
  if (!refId || !KINDS[kind]) return { name: KINDS[kind]?.list ?? 'Notifications' };
  const name = MONEY_SCREENS[textKey?.split('_')[0]] ?? KINDS[kind].screen;
  if (!SHOW_ONE_RECORD.includes(name)) return { name };
  return { name, params: { id: refId, ...(action && { action }) } };
}

export const routeInFront = () =>
  (navigationRef.isReady() && navigationRef.getCurrentRoute()) || {};

/** Whether the screen that the notice would open is the one in front. */
export function isTargetInFront(notice) {
  const [route, { name, params }] = [routeInFront(), targetOf(notice)];
  return (
    notice.textKey !== 'test' && route.name === name && (!params || route.params?.id === params.id)
  );
}

/** Whether the screen in front is a list in which the notice, or its request, appears by itself. */
export function isListedInFront({ textKey }) {
  const { name } = routeInFront();
  return name === 'Notifications' || (name === 'Requests' && textKey === 'booking_requested');
}
