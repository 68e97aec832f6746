// The money rules once more, as plainly as they can be written. It shares no code with the server.
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const MINIMUMS = { SAR: 5000, KWD: 50000, JPY: 50 };
const MOVES = [
  'requested>processing',
  'processing>paid',
  'requested>rejected',
  'processing>rejected',
];
const FROM = {
  accept: 'requested',
  reject: 'requested',
  start: 'accepted',
  cancel: 'accepted',
  complete: 'active',
};
const TO = {
  accept: 'accepted',
  reject: 'rejected',
  start: 'active',
  cancel: 'cancelled',
  complete: 'completed',
};

const halfUp = (top, bottom) => Number((2n * BigInt(top) + BigInt(bottom)) / (2n * BigInt(bottom)));

export const sumOf = (rows) => rows.reduce((sum, { amount }) => sum + amount, 0);

export const newBooks = (terms) => ({ ...terms, bookings: {}, settlements: {}, rows: [] });

export const isPending = (row, now) => row.type === 'earning' && now < row.at + 72 * HOUR;

export const walletOf = ({ rows }, now) => ({
  available: sumOf(rows.filter((row) => !isPending(row, now))),
  pending: sumOf(rows.filter((row) => isPending(row, now))),
});

export const statusOf = ({ status, expiresAt }, now) =>
  status === 'requested' && now >= expiresAt ? 'expired' : status;

function isFull({ bookings, capacity }, { start, end }) {
  const held = Object.values(bookings).filter(({ status }) =>
    ['accepted', 'active'].includes(status),
  );
  const moments = [
    start,
    ...held.map((other) => other.start).filter((at) => at > start && at < end),
  ];
  return moments.some(
    (at) => held.filter((other) => other.start <= at && at < other.end).length >= capacity,
  );
}

/** Each applies a call to the books and returns 'ok' or the code of its refusal. */
export const APPLY = {
  request(books, { start, minutes, children }, now, id) {
    const gross = halfUp(books.rate * minutes * children, 60);
    books.bookings[id] = {
      id,
      start,
      end: start + minutes * MINUTE,
      gross,
      net: gross - halfUp(gross * 15, 100),
      status: 'requested',
      expiresAt: Math.min(now + 2 * HOUR, start - HOUR),
    };
    return 'ok';
  },

  act(books, { id, action }, now) {
    const booking = books.bookings[id];
    const status = statusOf(booking, now);
    if (status === 'expired' && FROM[action] === 'requested') return 'expired';
    if (status !== FROM[action]) return 'invalid_transition';
    if (action === 'accept' && isFull(books, booking)) return 'fully_booked';
    if (action === 'start' && now < booking.start - 15 * MINUTE) return 'too_early';
    booking.status = TO[action];
    if (action === 'complete')
      books.rows.push({ type: 'earning', amount: booking.net, gross: booking.gross, at: now });
    if (action === 'cancel') books.rows.push({ type: 'refund', amount: 0, at: now });
    return 'ok';
  },

  settle(books, { amount }, now, id) {
    const statuses = Object.values(books.settlements).map(({ status }) => status);
    if (statuses.includes('requested') || statuses.includes('processing')) return 'settlement_open';
    if (amount < MINIMUMS[books.currency]) return 'below_minimum';
    if (amount > walletOf(books, now).available) return 'insufficient_funds';
    books.settlements[id] = { id, amount, status: 'requested' };
    books.rows.push({ type: 'settlement', amount: -amount, at: now });
    return 'ok';
  },

  decide(books, { id, status }, now) {
    const settlement = books.settlements[id];
    if (!MOVES.includes(`${settlement.status}>${status}`)) return 'settlement_move';
    settlement.status = status;
    if (status === 'rejected')
      books.rows.push({ type: 'settlement', amount: settlement.amount, at: now });
    return 'ok';
  },

  adjust(books, { type, amount }, now) {
    books.rows.push({ type, amount, at: now });
    return 'ok';
  },

  moveHouse(books, { timeZone }) {
    books.timeZone = timeZone;
    return 'ok';
  },
};

export const minimumOf = ({ currency }) => MINIMUMS[currency];
