import { monthOfDate } from '#rules/periods';
import { localDateOf } from '#rules/zones';
import { MonthlyTotal } from '../../models/MonthlyTotal.js';
import { Transaction } from '../../models/Transaction.js';

export const NOTHING_EARNED = { net: 0, gross: 0, fees: 0, count: 0, minutes: 0 };

const SUMMED = { _id: 0, type: 1, amount: 1, gross: 1, fee: 1, minutes: 1, createdAt: 1 };

const earnedBy = ({ amount, gross, fee, minutes }) => ({
  net: amount,
  gross,
  fees: fee,
  count: 1,
  minutes,
});

export function addEarned(sum = NOTHING_EARNED, more = NOTHING_EARNED) {
  const added = {};
  for (const figure in NOTHING_EARNED) added[figure] = sum[figure] + more[figure];
  return added;
}

/** Adds a new row to its month. */
export function addToTotals(unit, { timeZone }, row) {
  const date = localDateOf(row.createdAt, timeZone);
  const $inc = { movement: row.amount };
  if (row.type === 'earning') {
    for (const [figure, value] of Object.entries(earnedBy(row))) {
      $inc[`earned.${figure}`] = value;
      $inc[`days.${date}.${figure}`] = value;
    }
  }
  const month = { providerId: row.providerId, month: monthOfDate(date) };
  const $setOnInsert = { _id: `${month.providerId}_${month.month}` };
  unit.update(MonthlyTotal, month, { $inc, $setOnInsert }, { upsert: true });
}

/** A provider's totals worked out from the rows, as a map from month to its sums. */
export async function recountTotals({ _id, timeZone }, session) {
  const months = new Map();
  const rows = Transaction.collection.find({ providerId: _id }, { projection: SUMMED, session });
  for await (const row of rows) {
    const date = localDateOf(row.createdAt, timeZone);
    const month = monthOfDate(date);
    if (!months.has(month)) months.set(month, { movement: 0 });
    const total = months.get(month);
    total.movement += row.amount;
    if (row.type !== 'earning') continue;
    total.earned = addEarned(total.earned, earnedBy(row));
    total.days ??= {};
    total.days[date] = addEarned(total.days[date], earnedBy(row));
  }
  return months;
}

/** For a locked provider whose time zone has changed, which moves rows to other days. */
export async function rebuildTotals(unit, provider) {
  const providerId = provider._id;
  unit.remove(MonthlyTotal, { providerId });
  for (const [month, sums] of await recountTotals(provider, unit.session)) {
    unit.insert(MonthlyTotal, { _id: `${providerId}_${month}`, providerId, month, ...sums });
  }
}
