import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ibanProblem, tidyIban } from '../iban.js';
import { settlementRefusal } from '../ledger.js';
import { bucketDatesOf, periodAround } from '../periods.js';

const IBAN = 'SA0799000000000000001234';

test('an IBAN reads the same however it is spaced, cased or pasted', () => {
  for (const typed of [
    'sa07 9900 0000 0000 0000 1234',
    '\u200fIBAN: SA07-9900-0000-0000-0000-1234\n',
    'SA٠٧٩٩٠٠٠٠٠٠٠٠٠٠٠٠٠٠١٢٣٤',
  ]) {
    assert.equal(tidyIban(typed), IBAN);
  }
  assert.equal(ibanProblem(IBAN), null);
});

test('a faulty IBAN is refused by its cause', () => {
  assert.equal(ibanProblem(IBAN.slice(2)).key, 'iban_country');
  assert.equal(ibanProblem(`US${IBAN.slice(2)}`).key, 'iban_country');
  assert.deepEqual(ibanProblem(IBAN.slice(0, -1)).values, {
    country: 'SA',
    expected: 24,
    typed: 23,
  });
  assert.equal(ibanProblem(IBAN.replace('1234', '1243')).key, 'iban_check');
});

test('a settlement is from 50 whole units up to the available balance', () => {
  for (const [currency, minimum] of Object.entries({ JPY: 50, SAR: 5000, KWD: 50000 })) {
    const codes = [-1, 0, 1, 2].map(
      (more) => settlementRefusal(minimum + more, { currency, available: minimum + 1 })?.code,
    );
    assert.deepEqual(codes, ['below_minimum', undefined, undefined, 'insufficient_funds']);
  }
});

test('periods follow the first day of the week, leap years and the turn of the year', () => {
  for (const [period, date, weekStartsOn, from, to, bars] of [
    ['week', '2027-01-01', 1, '2026-12-28', '2027-01-03', 7],
    ['week', '2027-01-02', 6, '2027-01-02', '2027-01-08', 7],
    ['week', '2027-01-02', 7, '2026-12-27', '2027-01-02', 7],
    ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29', 29],
    ['month', '2027-12-31', 1, '2027-12-01', '2027-12-31', 31],
    ['year', '2027-06-15', 1, '2027-01-01', '2027-12-31', 12],
  ]) {
    assert.deepEqual(periodAround(period, date, weekStartsOn), { from, to });
    assert.equal(bucketDatesOf(period, { from, to }).length, bars);
  }
});
