import assert from 'node:assert/strict';
import { test } from 'node:test';

import { typedDate, typedSignedAmount, typedSpan } from '../scripts/cli/typedValues.js';
import { riyadh } from './support/clock.js';

// Still Sunday in UTC, already Monday in Riyadh.
const NOW = Date.parse(riyadh('2027-02-01 01:00'));
const span = (times, zone = 'Asia/Riyadh') => typedSpan(times, zone, NOW);

test('times are read as people type them, on the provider’s clock', () => {
  const expected = { start: riyadh('2027-02-02 09:00'), end: riyadh('2027-02-02 12:30') };
  for (const times of [
    { from: '2027-02-02 09:00', to: '2027-02-02 12:30' },
    { from: '2027/2/2 9:00', to: '1230' },
    { from: '2027-02-02T09:00', hours: '3.5' },
    { from: '2027-02-02T06:00:00Z', to: '2027-02-02T12:30+03:00' },
    { from: ' Tomorrow at 9 AM ', to: '12.30pm' },
    { from: '9 am tomorrow', hours: '3.5h' },
    { from: '09:00 2027-02-02', hours: '3.5 hours' },
    { from: 'tue, 9am', hours: '3,5' },
    { from: '\u200fغداً ٩:٠٠ ص', hours: '٣٫٥' },
  ]) {
    assert.deepEqual(span(times), expected, times.from);
  }
  assert.equal(span({ from: 'monday 12am', hours: '1' }).start, riyadh('2027-02-08 00:00'));
  assert.deepEqual(
    span({ from: 'tue noon', to: 'midnight' }),
    span({ from: 'tue 12:00', hours: '12' }),
  );
  assert.equal(span({ from: '20:00', to: '01:00' }).end, riyadh('2027-02-02 01:00'));
  assert.equal(span({ from: '20:00', to: '24:00' }).end, riyadh('2027-02-02 00:00'));
  assert.deepEqual(span({ from: '2027-04-29 21:00', to: '03:00' }, 'Africa/Cairo'), {
    start: '2027-04-29T19:00:00.000Z',
    end: '2027-04-30T00:00:00.000Z',
  });
});

test('a time that could be read two ways, or not at all, is refused with the cause', () => {
  assert.throws(() => span({ from: '01/02/2027 09:00', hours: '1' }), /year first/);
  assert.throws(() => span({ from: 'tomorrow 9', hours: '1' }), /not a time of day/);
  assert.throws(() => span({ from: '9:00', to: '5:00' }), /use 24-hour time/);
  assert.throws(() => span({ from: '9:00' }), /either --to or --hours/);
  assert.throws(() => span({ from: '9:00', hours: 'two' }), /number of hours/);
  assert.throws(() => span({ from: '2027-02-30T09:00Z', hours: '1' }), /not a date/);
  assert.throws(() => typedDate('2027-02-29'), /not a date/);
});

test('amounts keep their sign and their currency’s decimals', () => {
  for (const typed of ['-25.50', 'SAR -25.50', '-sar 25.5', '\u201325.50']) {
    assert.equal(typedSignedAmount(typed, 'SAR'), -2550, typed);
  }
  assert.equal(typedSignedAmount('+٨٠٫٥٠', 'SAR'), 8050);
  assert.equal(typedSignedAmount('2.625', 'KWD'), 2625);
  assert.throws(() => typedSignedAmount('1.2345', 'SAR'), /only 2 decimal places/);
});
