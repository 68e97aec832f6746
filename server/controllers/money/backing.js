// The bookings behind a settlement: the latest released earnings that make up the balance it
// was drawn from. One can stand behind two settlements, but none is paid out unseen.
import { RELEASE_AFTER } from '#rules/ledger';
import { BY_TYPE, Transaction } from '../../models/Transaction.js';
import { presentPage, readPage } from '../support/paging.js';

const isEarly = ({ createdAt, end }) => createdAt < end;

/** For a locked provider whose due earnings have been released. */
export async function findBacking({ now, session }, { _id, wallet }) {
  const to = new Date(now - RELEASE_AFTER);
  const backing = { from: to, to, bookingCount: 0, earlyCount: 0 };
  const released = Transaction.collection.find(
    { providerId: _id, type: 'earning', createdAt: { $lte: to } },
    { sort: { createdAt: -1 }, projection: { amount: 1, createdAt: 1, end: 1 }, session },
  );
  let uncovered = wallet.available;
  for await (const row of released) {
    if (uncovered <= 0 && row.createdAt < backing.from) break;
    uncovered -= row.amount;
    backing.from = row.createdAt;
    backing.bookingCount += 1;
    if (isEarly(row)) backing.earlyCount += 1;
  }
  return backing;
}

export async function readBacking({ providerId, backing: { from, to } }, query) {
  const earnings = { providerId, type: 'earning', createdAt: { $gte: from, $lte: to } };
  const page = await readPage(Transaction, earnings, query, { by: 'createdAt', hint: BY_TYPE });
  return presentPage(page, (row) => ({
    id: row.bookingId,
    parentId: row.parentId,
    parentName: row.parentName,
    start: row.start,
    end: row.end,
    total: row.gross,
    providerNet: row.amount,
    completedAt: row.createdAt,
    completedEarly: isEarly(row),
  }));
}
