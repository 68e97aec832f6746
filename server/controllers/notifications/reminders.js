import { shouldAlert } from '#rules/alerts';
import { HOLDING_STATUSES } from '#rules/bookingStates';
import { COMPLETE_NUDGE_AFTER, reminderOfEarning, remindersOfBooking } from '#rules/reminders';
import { Transaction } from '../../models/Transaction.js';
import { findOutlines } from '../bookings/queries.js';
import { waitingAt } from '../bookings/read.js';
import { heldAt } from '../money/wallet.js';
import { readProvider } from '../support/transactions.js';
import { wordNotice } from './present.js';

// iOS keeps 64 scheduled notifications.
const MOST_REMINDERS = 60;

/** Everything that the phone should raise by itself from now on, soonest first. */
export async function listReminders(actor) {
  const now = new Date();
  const providerId = actor.id;
  const soonest = (filter, by) =>
    findOutlines({ providerId, ...filter }, { sort: { [by]: 1 }, limit: MOST_REMINDERS });
  const [provider, earnings, ...bookings] = await Promise.all([
    readProvider(providerId, { alerts: 1, timeZone: 1, currency: 1 }),
    Transaction.find(heldAt(providerId, now), 'amount releaseAt')
      .sort('releaseAt')
      .limit(MOST_REMINDERS)
      .lean(),
    soonest(waitingAt(now), 'expiresAt'),
    soonest(
      { status: { $in: HOLDING_STATUSES }, end: { $gt: new Date(now - COMPLETE_NUDGE_AFTER) } },
      'start',
    ),
  ]);
  const { timeZone, currency } = provider;
  const items = bookings
    .flat()
    .flatMap(remindersOfBooking)
    .concat(earnings.map(reminderOfEarning))
    .filter((reminder) => reminder.at > now && shouldAlert(provider, reminder, reminder.at))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS)
    .map(({ kind, refId, textKey, at, params }) => ({
      id: `${textKey}:${refId}`,
      kind,
      refId,
      textKey,
      ...wordNotice({ textKey, params: { ...params, timeZone, currency } }, actor.language),
      at: new Date(at),
    }));
  return { items, nextCursor: null };
}
