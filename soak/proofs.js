// Each proof returns what contradicts it. They count for themselves and share no code with the server.
import { isDeepStrictEqual } from 'node:util';

import { markOfBooking } from './traffic.js';

const KEEPS_PLACE = ['accepted', 'active', 'completed'];

const sum = (rows, of = ({ amount }) => amount) => rows.reduce((total, row) => total + of(row), 0);
const having = (rows, fields) => {
  const wanted = Object.entries(fields);
  return rows.filter((row) => wanted.every(([name, value]) => row[name] === value));
};
const differs = (what, found, expected) =>
  isDeepStrictEqual(found, expected)
    ? []
    : [`${what}: ${JSON.stringify(found)} instead of ${JSON.stringify(expected)}`];

function indexBy(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return (key) => groups.get(key) ?? [];
}

const capacity = ({ providers, bookings }) =>
  providers.flatMap(({ _id, capacity: places }) => {
    const held = having(bookings, { providerId: _id }).filter(({ status }) =>
      KEEPS_PLACE.includes(status),
    );
    return held.flatMap(({ start: moment }) => {
      const { length } = held.filter(({ start, end }) => start <= moment && moment < end);
      return length > places
        ? `${_id} has ${length} bookings for ${places} places at ${moment.toISOString()}`
        : [];
    });
  });

function writes({ acknowledged, bookings, messages, settlements, transactions }) {
  const storedOnce = (kind, rows, markOf) => {
    const marked = indexBy(rows, markOf);
    return [
      ...acknowledged[kind].flatMap(({ id, mark }) =>
        differs(
          `${kind} ${mark}`,
          marked(mark).map(({ _id }) => _id),
          [id],
        ),
      ),
      ...differs(`${kind} stored`, rows.length, acknowledged[kind].length),
    ];
  };
  const inHistory = (kind, rows) => {
    const withId = indexBy(rows, ({ _id }) => _id);
    return acknowledged[kind].flatMap(({ id, status }) => {
      const history = withId(id)[0]?.statusHistory ?? [];
      return differs(`${status} rows of ${id}`, having(history, { status }).length, 1);
    });
  };
  return [
    ...storedOnce('bookings', bookings, markOfBooking),
    ...storedOnce('messages', messages, ({ text }) => text),
    ...storedOnce('settlements', settlements, ({ amount }) => amount),
    ...storedOnce(
      'adjustments',
      having(transactions, { type: 'adjustment' }),
      ({ reason }) => reason,
    ),
    ...inHistory('transitions', bookings),
    ...inHistory('moves', settlements),
  ];
}

function earnings({ providers, bookings, transactions, notifications }) {
  const rowsOf = indexBy(transactions, ({ bookingId }) => bookingId);
  const paid = bookings.flatMap(({ _id, status, providerNet }) => {
    const owed = {
      completed: [['earning', providerNet, 'available']],
      cancelled: [['refund', 0, 'available']],
    };
    const rows = rowsOf(_id).map((row) => [row.type, row.amount, row.balanceBucket]);
    return differs(`ledger rows of ${status} ${_id}`, rows, owed[status] ?? []);
  });
  const released = providers.flatMap(({ _id }) => {
    const notices = having(notifications, { recipientId: _id, textKey: 'earning_released' });
    const earned = having(transactions, { providerId: _id, type: 'earning' });
    const announced = [
      sum(notices, ({ params }) => params.count),
      sum(notices, ({ params }) => params.amount),
    ];
    return differs(`releases of ${_id}`, announced, [earned.length, sum(earned)]);
  });
  return [...paid, ...released];
}

const wallets = ({ providers, bookings, transactions, settlements, reconciliation }) => [
  ...providers.flatMap(({ _id: providerId, wallet }) => {
    const rows = having(transactions, { providerId });
    const inBucket = (balanceBucket) => sum(having(rows, { balanceBucket }));
    const owed =
      sum(having(bookings, { providerId, status: 'completed' }), ({ providerNet }) => providerNet) +
      sum(having(rows, { type: 'adjustment' })) -
      sum(having(settlements, { providerId }).filter(({ status }) => status !== 'rejected'));
    return [
      ...differs(
        `wallet of ${providerId}`,
        [wallet.available, wallet.pending],
        [inBucket('available'), inBucket('pending')],
      ),
      ...differs(`rows of ${providerId}`, sum(rows), owed),
    ];
  }),
  ...differs('reconciliation', reconciliation, { ok: true, mismatches: [] }),
];

/** Stored notifications that an account's phone does not have. */
export const undelivered = ({ listeners, notifications }) =>
  listeners.flatMap(({ account, received }) =>
    having(notifications, { recipientId: account.id })
      .filter(({ _id, seq }) => received.get(seq) !== _id)
      .map(({ seq }) => `${account.id} never got notification ${seq}`),
  );

function delivery(state) {
  const { listeners, notifications, bookings, messages, settlements } = state;
  const noticesOf = indexBy(notifications, ({ refId, textKey }) => `${refId} ${textKey}`);
  const told = (refId, textKey, count) =>
    differs(`${textKey} notices of ${refId}`, noticesOf(`${refId} ${textKey}`).length, count);
  return [
    ...bookings.flatMap(({ _id, statusHistory }) =>
      statusHistory.flatMap(({ status, by }) =>
        told(_id, `booking_${status}`, by === 'system' ? 2 : 1),
      ),
    ),
    ...settlements.flatMap(({ _id, statusHistory }) =>
      statusHistory.slice(1).flatMap(({ status }) => told(_id, `settlement_${status}`, 1)),
    ),
    ...differs(
      'message notices',
      having(notifications, { kind: 'message' }).length,
      messages.length,
    ),
    ...undelivered(state),
    ...differs('a connected phone fell silent', state.fellSilent, false),
    ...listeners.flatMap(({ account, received, faults }) => {
      const stored = having(notifications, { recipientId: account.id });
      return [
        ...faults.map((fault) => `${account.id} ${fault}`),
        ...differs(
          `last seq of ${account.id}`,
          stored.reduce((last, { seq }) => Math.max(last, seq), 0),
          stored.length,
        ),
        ...differs(`notifications on ${account.id}'s phone`, received.size, stored.length),
      ];
    }),
  ];
}

export const PROOFS = {
  'No slot is over capacity': capacity,
  'Every acknowledged write is stored, once': writes,
  'Every earning is paid and released once': earnings,
  'Every wallet equals its rows': wallets,
  'Every notification is stored and delivered': delivery,
  'No call got a 500 or an unexpected answer': ({ surprises }) => surprises,
};
