import { currentSession, resumeSession } from '../../stores/session';
import { restoreLanguage } from '../language';
import { raiseAlerts } from './alerts';
import { defineBackgroundFetch } from './backgroundFetch';
import { fetchMissed, notifier } from './notifier';
import { systemAlerts } from './systemAlerts';

/** Runs as the code loads: the system may start the app for a tap, or with no screen at all. */
export function prepareAlerts() {
  notifier.onReceive(raiseAlerts);
  systemAlerts.onTap((notice) => notifier.openTarget(notice.refId, notice));
  defineBackgroundFetch(async () => {
    if (!currentSession()) await Promise.all([restoreLanguage(), resumeSession()]);
    if (currentSession()) await fetchMissed();
  });
}
