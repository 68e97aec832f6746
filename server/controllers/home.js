import { HOLDING_STATUSES, holdsPlace } from '#rules/bookingStates';
import { localDateOf, localDayOf } from '#rules/zones';
import { byStart, findOutlines, findOverlapping } from './bookings/queries.js';
import { waitingAt } from './bookings/read.js';
import { walletAt } from './money/wallet.js';
import { presentProvider } from './profile/profile.js';
import { readProvider } from './support/transactions.js';

const MOST_SHOWN = 20;

const isOverdue = ({ status, start, end }, now) => (status === 'accepted' ? start : end) < now;

export async function readHome(actor) {
  const now = new Date();
  const providerId = actor.id;
  const provider = await readProvider(providerId);
  const today = localDateOf(now, provider.timeZone);
  const [requests, begun, todays] = await Promise.all([
    findOutlines({ providerId, ...waitingAt(now) }),
    findOutlines({ providerId, status: { $in: HOLDING_STATUSES }, start: { $lt: now } }),
    findOverlapping(
      providerId,
      [localDayOf(today, provider.timeZone)],
      [...HOLDING_STATUSES, 'completed'],
    ),
  ]);
  const overdue = begun.filter((booking) => isOverdue(booking, now)).sort(byStart);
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
