import assert from 'node:assert/strict';
import { test } from 'node:test';

import { quietUntil, shouldAlert } from '../alerts.js';

const REQUEST = { kind: 'request', textKey: 'booking_requested' };
const CANCELLATION = { kind: 'bookingChange', textKey: 'booking_cancelled' };

const sleeper = (start, end, timeZone = 'Asia/Riyadh', kinds = {}) => ({
  timeZone,
  alerts: { kinds, quietHours: { enabled: true, start, end } },
});

// prettier-ignore
const CASES = [
  ['22:00', '07:00', 'Asia/Riyadh', '2027-02-01T21:59:59+03:00', null],
  ['22:00', '07:00', 'Asia/Riyadh', '2027-02-01T22:00:00+03:00', '2027-02-02T07:00+03:00'],
  ['22:00', '07:00', 'Asia/Riyadh', '2027-02-02T06:59:59+03:00', '2027-02-02T07:00+03:00'],
  ['22:00', '07:00', 'Asia/Riyadh', '2027-02-02T07:00:00+03:00', null],
  ['13:00', '15:00', 'Asia/Riyadh', '2027-02-01T14:00:00+03:00', '2027-02-01T15:00+03:00'],
  ['13:00', '15:00', 'Asia/Riyadh', '2027-02-01T23:00:00+03:00', null],
  ['20:00', '24:00', 'Asia/Riyadh', '2027-02-01T23:00:00+03:00', '2027-02-02T00:00+03:00'],
  ['00:00', '06:00', 'Asia/Riyadh', '2027-02-01T00:00:00+03:00', '2027-02-01T06:00+03:00'],
  ['22:00', '07:00', 'America/New_York', '2027-03-13T23:00:00-05:00', '2027-03-14T07:00-04:00'],
  ['22:00', '02:30', 'America/New_York', '2027-03-13T23:00:00-05:00', '2027-03-14T03:00-04:00'],
];

for (const [start, end, zone, instant, until] of CASES) {
  test(`quiet ${start} to ${end} in ${zone}, at ${instant}: until ${until}`, () => {
    const actual = quietUntil(sleeper(start, end, zone), REQUEST, Date.parse(instant));
    assert.equal(actual, until && Date.parse(until));
  });
}

test('a cancellation passes quiet hours, but not its own toggle', () => {
  const night = Date.parse('2027-02-01T23:00+03:00');
  assert.equal(shouldAlert(sleeper('22:00', '07:00'), CANCELLATION, night), true);
  const muted = sleeper('22:00', '07:00', 'Asia/Riyadh', { bookingChange: false });
  assert.equal(shouldAlert(muted, CANCELLATION, night), false);
});
