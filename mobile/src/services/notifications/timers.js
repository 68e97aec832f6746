import { MINUTE } from '@childcare/rules/durations';

const CHECK_EVERY = 5000;

/**
 * Calls `onDue` for each reminder at its `at`, until the returned function is called. Timers stand
 * still while a device sleeps, so it watches the clock, and skips what was slept through.
 */
export function startTimers(reminders, onDue) {
  let waiting = reminders;
  const timer =
    reminders.length > 0 &&
    setInterval(() => {
      const now = Date.now();
      const due = waiting.filter(({ at }) => at <= now && now - at < 2 * MINUTE);
      waiting = waiting.filter(({ at }) => at > now);
      due.forEach((reminder) => onDue(reminder));
    }, CHECK_EVERY);
  return () => clearInterval(timer);
}
