import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exceptionSpans, withDateHours, withWeekdayHours } from '../hours.js';
import { datesForm, weekdayForm } from '../inputs/hoursForms.js';

const NIGHT = { start: '22:00', end: '02:00', overnight: true };
const range = (start, end) => ({ start, end });
const written = (rules) =>
  rules.map(({ weekday, start, end }) => `${weekday} ${start}-${end}`).sort();
const problemsOf = ({ error }) =>
  error?.issues.map(({ path, params }) => `${path.join('.')} ${params.problem}`) ?? [];

test('copying a day replaces the chosen days and no others', () => {
  const rules = [2, 3].map((weekday) => ({ weekday, ...range('06:00', '07:00') }));
  assert.deepEqual(written(withWeekdayHours(rules, [1, 2], [range('09:00', '12:00')])), [
    '1 09:00-12:00',
    '2 09:00-12:00',
    '3 06:00-07:00',
  ]);
});

test('a night runs from Sunday into Monday, and joins what it touches there', () => {
  const rules = [{ weekday: 1, ...range('01:00', '08:00') }];
  assert.deepEqual(written(withWeekdayHours(rules, [6, 7], [NIGHT])), [
    '1 00:00-08:00',
    '6 22:00-24:00',
    '7 00:00-02:00',
    '7 22:00-24:00',
  ]);
});

test('a night on a date keeps the usual hours of the date after it', () => {
  const hours = { rules: [{ weekday: 2, ...range('09:00', '17:00') }], exceptions: [] };
  assert.deepEqual(withDateHours(hours, ['2027-02-01'], [NIGHT]), [
    { date: '2027-02-01', closed: false, ranges: [range('22:00', '24:00')] },
    {
      date: '2027-02-02',
      closed: false,
      ranges: [range('00:00', '02:00'), range('09:00', '17:00')],
    },
  ]);
});

test('following dates form one span only while their hours are the same', () => {
  const closed = withDateHours({ exceptions: [] }, ['2027-03-01', '2027-02-28', '2027-03-04'], []);
  const exceptions = withDateHours(
    { exceptions: closed },
    ['2027-03-02'],
    [range('09:00', '10:00')],
  );
  assert.deepEqual(
    exceptionSpans(exceptions).map(({ first, last }) => `${first} ${last}`),
    ['2027-02-28 2027-03-01', '2027-03-02 2027-03-02', '2027-03-04 2027-03-04'],
  );
});

test('a range that ends before it starts passes only as a night, which can still overlap', () => {
  const check = (...rows) => problemsOf(weekdayForm.safeParse({ rows, copyTo: [] }));
  assert.deepEqual(check(range('22:00', '02:00')), ['rows.0 range_order']);
  assert.deepEqual(check(NIGHT), []);
  assert.deepEqual(check(range('20:00', '23:00'), NIGHT), ['rows.1 range_overlap']);
});

test('a span of dates starts from today, runs forwards and covers up to a year', () => {
  const check = (first, last) =>
    problemsOf(datesForm('2027-02-01').safeParse({ first, last, rows: [] }));
  assert.deepEqual(check('2027-02-01', '2028-02-01'), []);
  assert.deepEqual(check('2027-02-01', '2028-02-02'), ['last dates_span']);
  assert.deepEqual(check('2027-01-31', '2027-02-01'), ['first date_passed']);
  assert.deepEqual(check('2027-02-03', '2027-02-02'), ['last dates_order']);
});
