import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInCode } from '../inputs/auth.js';
import { availabilityInput } from '../inputs/availability.js';
import { REASON_INPUTS } from '../inputs/bookings.js';
import { clockTime } from '../inputs/fields.js';
import { wordIssues } from '../inputs/wording.js';
import { ageInMonths } from '../localDates.js';

const error = wordIssues((key) => key.replace('problems.', ''));

const problemsOf = (schema, input) =>
  (schema.safeParse(input, { error }).error?.issues ?? []).map(
    ({ path, message }) => `${path.join('.')} ${message}`,
  );

const monday = (...ranges) => ({
  rules: ranges.map((range) => ({ weekday: 1, start: range.slice(0, 5), end: range.slice(6) })),
});

test('weekly hours report the faulty row', () => {
  const cases = [
    [monday('09:00-12:00', '12:00-24:00'), []],
    [monday('09:00-12:00', '11:00-14:00'), ['rules.1 range_overlap']],
    [monday('11:00-14:00', '09:00-12:00'), ['rules.1 range_overlap']],
    [monday('22:00-02:00'), ['rules.0 range_order']],
    [monday('09:00-09:00'), ['rules.0 range_order']],
    [monday('09:00-24:30'), ['rules.0.end time']],
    [
      monday('01:00-02:00', '03:00-04:00', '05:00-06:00', '07:00-08:00'),
      ['rules.3 ranges_per_day'],
    ],
  ];
  for (const [input, problems] of cases)
    assert.deepEqual(problemsOf(availabilityInput, input), problems);
});

test('an exception is closed or has ranges, on a real date of its own', () => {
  const date = '2027-02-05';
  const ranges = [{ start: '09:00', end: '12:00' }];
  const cases = [
    [[{ date, closed: true }], []],
    [[{ date, closed: false, ranges: [] }], ['exceptions.0 closed_or_ranges']],
    [[{ date, closed: true, ranges }], ['exceptions.0 closed_or_ranges']],
    [[{ date, ranges: [...ranges, ...ranges] }], ['exceptions.0.ranges.1 range_overlap']],
    [
      [
        { date, ranges },
        { date, closed: true },
      ],
      ['exceptions.1 date_repeated'],
    ],
    [[{ date: '2027-02-30', closed: true }], ['exceptions.0.date date']],
  ];
  for (const [exceptions, problems] of cases) {
    assert.deepEqual(problemsOf(availabilityInput, { rules: [], exceptions }), problems);
  }
});

test('times and codes as people type them', () => {
  for (const typed of ['09:30', '9:30', '٠٩:٣٠', '۹.۳۰', '0930', '\u200e09 : 30']) {
    assert.equal(clockTime.parse(typed), '09:30');
  }
  for (const typed of ['123456', '١٢٣ ٤٥٦', '۱۲۳-۴۵۶', '\u202a123456\u202c']) {
    assert.equal(signInCode.parse(typed), '123456');
  }
});

test('a reason needs a preset or visible text, of at most 500 characters', () => {
  for (const input of [{}, { reason: '   ' }, { reason: '\u200f\n' }]) {
    assert.deepEqual(problemsOf(REASON_INPUTS.reject, input), ['reason reason_required']);
  }
  assert.deepEqual(problemsOf(REASON_INPUTS.reject, { reasonCode: 'too_far' }), []);
  assert.deepEqual(problemsOf(REASON_INPUTS.reject, { reason: 'x'.repeat(500) }), []);
  assert.deepEqual(problemsOf(REASON_INPUTS.cancel, { reason: 'x'.repeat(501) }), [
    'reason too_long',
  ]);
});

test('an age turns on the birthday', () => {
  const ages = ['2027-02-14', '2027-02-15'].map((today) => ageInMonths('2024-02-15', today));
  assert.deepEqual(ages, [35, 36]);
});
