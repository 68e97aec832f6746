import { readReminders } from '../../api/notifications';
import { usePermissionStore } from '../../stores/alerts';
import { serverNow } from '../../stores/clock';
import { currentSession, wipeAtSignOut } from '../../stores/session';
import { coalesce } from '../../utils/coalesce';
import { isInForeground } from '../foreground';
import { alertInApp } from './alerts';
import { systemAlerts } from './systemAlerts';
import { startTimers } from './timers';

let scheduled = null;
let stopTimers = () => {};

// The server announces a release itself to an app that is open.
const remindInApp = (reminder) =>
  isInForeground() && reminder.kind !== 'settlement' && alertInApp([reminder], false);

/** Replaces the reminders on this device with the server's list, which drops the outdated. */
export const syncReminders = coalesce(async () => {
  const sessionId = currentSession()?.id;
  const { items } = await readReminders();
  if (currentSession()?.id !== sessionId) return;

  // The phone's own clock may be wrong.
  const lead = serverNow() - Date.now();
  const reminders = items.map((item) => ({ ...item, at: Date.parse(item.at) - lead }));
  stopTimers();
  stopTimers = startTimers(reminders, remindInApp);

  const wanted = JSON.stringify([items, Math.round(lead / 60_000)]);
  if (wanted === scheduled || usePermissionStore.getState().permission !== 'granted') return;
  scheduled = null;
  await systemAlerts.schedule(reminders);
  scheduled = wanted;
});

wipeAtSignOut(() => {
  stopTimers();
  scheduled = null;
  return systemAlerts.schedule([]);
});
