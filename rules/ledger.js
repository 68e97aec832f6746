import { HOUR } from './durations.js';
import { toMinorUnits } from './money.js';

export const RELEASE_AFTER = 72 * HOUR;
const MINIMUM_SETTLEMENT = 50;

export const TRANSACTION_TYPES = ['earning', 'settlement', 'refund', 'adjustment', 'fee'];

/** Where the operator may move a settlement from each status. */
export const SETTLEMENT_MOVES = {
  requested: ['processing', 'rejected'],
  processing: ['paid', 'rejected'],
  paid: [],
  rejected: [],
};
export const SETTLEMENT_STATUSES = Object.keys(SETTLEMENT_MOVES);
export const OPEN_SETTLEMENT_STATUSES = ['requested', 'processing'];

export const isOpenSettlement = ({ status }) => OPEN_SETTLEMENT_STATUSES.includes(status);

export const minimumSettlement = (currency) => toMinorUnits(MINIMUM_SETTLEMENT, currency);

/** Why a wallet cannot pay out `amount`, as `{code, limit}`, or null if it can. */
export function settlementRefusal(amount, { available, currency }) {
  const minimum = minimumSettlement(currency);
  if (amount < minimum) return { code: 'below_minimum', limit: minimum };
  return amount > available ? { code: 'insufficient_funds', limit: available } : null;
}

/** An earning is available from `releaseAt` on, whether or not that has been stored yet. */
export const bucketAt = ({ balanceBucket, releaseAt }, now) =>
  balanceBucket === 'pending' && now >= +new Date(releaseAt) ? 'available' : balanceBucket;

/** A row's type, with the row that gives a rejected settlement back told apart. */
export const kindOfRow = ({ type, amount }) =>
  type === 'settlement' && amount > 0 ? 'settlementReturned' : type;
