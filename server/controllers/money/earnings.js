import { HOLDING_STATUSES } from '#rules/bookingStates';
import { shiftDate } from '#rules/localDates';
import { bucketDatesOf, monthOfDate, periodAround } from '#rules/periods';
import { localDateOf } from '#rules/zones';
import { Booking, BY_STATUS } from '../../models/Booking.js';
import { MonthlyTotal } from '../../models/MonthlyTotal.js';
import { readProvider } from '../support/transactions.js';
import { addEarned, NOTHING_EARNED } from './totals.js';

/** A map from each bar's date to what it earned. A year needs no days, so it reads none. */
async function readEarnedByDate(providerId, period, { from, to }) {
  const months = { providerId, month: { $gte: monthOfDate(from), $lte: monthOfDate(to) } };
  const projection = period === 'year' ? { _id: 0, month: 1, earned: 1 } : { _id: 0, days: 1 };
  const totals = await MonthlyTotal.collection.find(months, { projection }).toArray();
  return new Map(
    totals.flatMap(({ month, earned, days = {} }) =>
      earned ? [[`${month}-01`, earned]] : Object.entries(days),
    ),
  );
}

function sumWithin(earnedByDate, { from, to }) {
  let sum = NOTHING_EARNED;
  for (const [date, earned] of earnedByDate) {
    if (date >= from && date <= to) sum = addEarned(sum, earned);
  }
  return sum;
}

export async function readEarnings(actor, { period, date }) {
  const fields = { timeZone: 1, weekStartsOn: 1, currency: 1 };
  const { timeZone, weekStartsOn, currency } = await readProvider(actor.id, fields);
  const today = localDateOf(Date.now(), timeZone);
  const shown = periodAround(period, date ?? today, weekStartsOn);
  const before = periodAround(period, shiftDate(shown.from, -1), weekStartsOn);
  const earned = await readEarnedByDate(actor.id, period, { from: before.from, to: shown.to });
  return {
    period,
    ...shown,
    today,
    currency,
    ...sumWithin(earned, shown),
    buckets: bucketDatesOf(period, shown).map((day) => {
      const { net, count } = earned.get(day) ?? NOTHING_EARNED;
      return { date: day, net, count };
    }),
    previous: { ...before, net: sumWithin(earned, before).net },
  };
}

/** What accepted and active bookings will bring once they are completed. */
export async function readExpectedEarnings(actor) {
  const pipeline = [
    { $match: { providerId: actor.id, status: { $in: HOLDING_STATUSES } } },
    { $group: { _id: null, net: { $sum: '$providerNet' }, count: { $sum: 1 } } },
  ];
  const [sums] = await Booking.collection.aggregate(pipeline, { hint: BY_STATUS }).toArray();
  return { net: sums?.net ?? 0, count: sums?.count ?? 0 };
}
