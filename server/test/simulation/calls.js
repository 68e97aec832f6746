import { HOUR, MINUTE } from '../support/index.js';
import { minimumOf, statusOf, walletOf } from './model.js';

const ZONES = ['Asia/Riyadh', 'America/New_York', 'Pacific/Kiritimati', 'Asia/Kathmandu'];
const ACTIONS = ['accept', 'reject', 'start', 'complete', 'cancel'];
const LIKELY_ACTIONS = {
  requested: ['accept', 'accept', 'accept', 'accept', 'reject'],
  accepted: ['start', 'start', 'start', 'start', 'cancel'],
  active: ['complete'],
};

/** Mostly sensible calls, so that money moves, and some that must be refused. */
export function drawCall(books, now, { between, pick }) {
  const bookings = Object.values(books.bookings).slice(-30);
  const live = bookings.filter((booking) => statusOf(booking, now) in LIKELY_ACTIONS);
  const settlements = Object.values(books.settlements);
  const roll = between(1, 100);

  if (roll <= 50 && live.length > 0) {
    const { id, status } = pick(live);
    return { kind: 'act', id, action: pick(LIKELY_ACTIONS[status]), byParent: pick([true, false]) };
  }
  if (roll > 50 && roll <= 55 && bookings.length > 0) {
    return { kind: 'act', id: pick(bookings).id, action: pick(ACTIONS) };
  }
  if (roll > 55 && roll <= 65) {
    const [available, minimum] = [Math.max(0, walletOf(books, now).available), minimumOf(books)];
    const amounts = [available, available + 1, minimum, minimum - 1, between(0, available)];
    return { kind: 'settle', amount: pick(amounts) };
  }
  if (roll > 65 && roll <= 75 && settlements.length > 0) {
    const status = pick(['processing', 'processing', 'paid', 'paid', 'rejected']);
    return { kind: 'decide', id: settlements.at(-1).id, status };
  }
  if (roll > 75 && roll <= 79) {
    const [type, sign] = pick([
      ['fee', -1],
      ['adjustment', -1],
      ['adjustment', 1],
      ['adjustment', 1],
    ]);
    return { kind: 'adjust', type, amount: sign * between(1, 2 * minimumOf(books)) };
  }
  if (roll === 80) return { kind: 'moveHouse', timeZone: pick(ZONES) };
  const start = now + HOUR + between(1, 120) * MINUTE;
  return { kind: 'request', start, minutes: between(15, 400), children: between(1, 3) };
}

/** Each sends a call as the right one of `{provider, parent, staff}`. */
export const SEND = {
  request: ({ provider, parent }, { start, minutes, children }, options) =>
    parent.post(
      '/parent/bookings',
      {
        providerId: provider.id,
        childIds: parent.children.slice(0, children).map(({ id }) => id),
        start: new Date(start),
        end: new Date(start + minutes * MINUTE),
      },
      options,
    ),
  act: ({ provider, parent }, { id, action, byParent }, options) =>
    action === 'cancel' && byParent
      ? parent.post(`/parent/bookings/${id}/cancel`, { reason: 'Plans changed' }, options)
      : provider.post(`/bookings/${id}/${action}`, { reason: 'Plans changed' }, options),
  settle: ({ provider }, { amount }, options) =>
    provider.post('/settlements', { amount, bankAccountId: provider.bankAccount.id }, options),
  decide: ({ staff }, { id, status }) =>
    staff.patch(`/operator/settlements/${id}`, { status, reference: 'TR-1', note: 'Checked' }),
  adjust: ({ provider, staff }, { type, amount }, options) =>
    staff.post(
      '/operator/adjustments',
      { providerId: provider.id, type, amount, reason: 'Correction' },
      options,
    ),
  moveHouse: ({ provider }, { timeZone }) => provider.patch('/profile', { timeZone }),
};

/** The others are PATCHes, which take no Idempotency-Key. */
export const takesKey = ({ kind }) => !['decide', 'moveHouse'].includes(kind);
