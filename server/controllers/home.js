import { BOOKING_LENGTH, HOLDING_STATUSES, holdsPlace } from '#rules/bookingStates';
import { localDateOf, localDayOf } from '#rules/zones';
import { byStart, findOutlines } from './bookings/queries.js';
import { waitingAt } from './bookings/read.js';
import { walletAt } from './money/wallet.js';
import { presentProvider } from './profile/profile.js';
import { readProvider } from './support/transactions.js';

const MOST_SHOWN = 20;

const isOverdue = ({ status, start, end }, now) =>
  (status === 'accepted' && start < now) || (status === 'active' && end < now);

/** In one query: the waiting requests, all care due to have begun by tonight, and today's done. */
function findCurrent(providerId, day, now) {
  const [start, end] = [new Date(day.start), new Date(day.end)];
  const earliest = new Date(day.start - BOOKING_LENGTH.max);
  const kinds = [
    waitingAt(now),
    { status: { $in: HOLDING_STATUSES }, start: { $lt: end } },
    { status: 'completed', start: { $gt: earliest, $lt: end }, end: { $gt: start } },
  ];
  return findOutlines({ $or: kinds.map((kind) => ({ providerId, ...kind })) });
}

export async function readHome(actor) {
  const now = new Date();
  const provider = await readProvider(actor.id);
  const today = localDateOf(now, provider.timeZone);
  const day = localDayOf(today, provider.timeZone);
  const current = await findCurrent(actor.id, day, now);
  const requests = current.filter(({ status }) => status === 'requested');
  const todays = current.filter(({ status, end }) => status !== 'requested' && end > day.start);
  const overdue = current.filter((booking) => isOverdue(booking, now)).sort(byStart);
  const expiries = requests.map(({ expiresAt }) => expiresAt).sort((a, b) => a - b);
  // On a long day, what is still to do comes before what is done.
  const agenda = todays.sort((a, b) => holdsPlace(b) - holdsPlace(a) || byStart(a, b));
  return {
    provider: presentProvider(provider),
    today,
    requestCount: requests.length,
    nextExpiresAt: expiries[0] ?? null,
    todayCount: todays.length,
    overdueCount: overdue.length,
    unreadChats: provider.unreadChats,
    unreadNotifications: provider.inbox.unread,
    wallet: await walletAt(provider, now),
    agenda: agenda.slice(0, MOST_SHOWN),
    overdue: overdue.slice(0, MOST_SHOWN),
  };
}
