import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { HOUR, MINUTE } from '../durations.js';
import { MAX_AMOUNT, MAX_PRICE } from '../limits.js';
import { exponentOf, parseAmount, toDecimalText, toMoneyText } from '../money.js';
import { priceBooking } from '../pricing.js';

const SEEDED = { seed: 20270201, numRuns: 500 };

const totalsOf = ({ baseHourlyRate, length, childCount = 1, services = [] }) => {
  const price = priceBooking({ baseHourlyRate, start: 0, end: length, childCount, services });
  return [price.subtotal, price.platformFee, price.providerNet];
};

test('a booking’s subtotal, fee and net', () => {
  const services = [{ price: 2000, unit: 'perBooking' }];
  const worked = { baseHourlyRate: 4000, length: 3 * HOUR, childCount: 2, services };
  assert.deepEqual(totalsOf(worked), [26000, 3900, 22100]);
  assert.deepEqual(totalsOf({ baseHourlyRate: 3030, length: HOUR }), [3030, 455, 2575]);
  const dinars = parseAmount('2.625', 'KWD').amount;
  assert.deepEqual(totalsOf({ baseHourlyRate: dinars, length: 3 * HOUR }), [7875, 1181, 6694]);
  assert.equal(toDecimalText(6694, 'KWD'), '6.694');
});

test('each add-on is multiplied by its unit and rounded half up once', () => {
  const { addOns } = priceBooking({
    baseHourlyRate: 0,
    start: 0,
    end: 90 * MINUTE,
    childCount: 3,
    services: ['perBooking', 'perHour', 'perChild'].map((unit) => ({ price: 101, unit })),
  });
  assert.deepEqual(
    addOns.map(({ qty, amount }) => [qty, amount]),
    [
      [1, 101],
      [1.5, 152],
      [3, 303],
    ],
  );
});

test('prices equal exact big-integer arithmetic up to the limits', () => {
  const halfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
  const rate = fc.integer({ min: 0, max: MAX_PRICE });
  const minutes = fc.integer({ min: 15, max: 7 * 1440 });
  fc.assert(
    fc.property(rate, minutes, fc.integer({ min: 1, max: 10 }), (hourly, length, childCount) => {
      const subtotal = halfUp(BigInt(hourly) * BigInt(length * childCount), 60n);
      const fee = halfUp(subtotal * 15n, 100n);
      assert.deepEqual(
        totalsOf({ baseHourlyRate: hourly, length: length * MINUTE, childCount }),
        [subtotal, fee, subtotal - fee].map(Number),
      );
    }),
    SEEDED,
  );
});

test('exponents come from ISO 4217', () => {
  assert.deepEqual(['JPY', 'SAR', 'KWD', 'IQD', 'LBP', 'XAU'].map(exponentOf), [
    0,
    2,
    3,
    3,
    2,
    undefined,
  ]);
});

const TYPED = [
  [
    'SAR',
    ['80.50', '80,5', '٨٠٫٥٠', '۸۰٫۵', ' \u200f80.50\u200e ', 'sar 80.50', '80.5000', '٨٠،٥٠'],
    8050,
  ],
  ['SAR', ['1,250', '1 250', '١٬٢٥٠', '1,250.00', '1.250,00', '1250.', "1'250"], 125000],
  ['SAR', ['.5', '0.500'], 50],
  ['KWD', ['2.625', '٢٫٦٢٥'], 2625],
  ['KWD', ['1,250.500'], 1250500],
  ['JPY', ['1,250', '1250.0'], 1250],
  ['INR', ['1,25,000'], 12500000],
  ['SAR', ['1.250', '80.500'], 'amount_ambiguous'],
  ['KWD', ['2,625'], 'amount_ambiguous'],
  ['SAR', ['80.5055', '0.005'], 'amount_decimals'],
  ['JPY', ['12.5'], 'whole_number'],
  ['SAR', ['-80', '8e3', '.', '1.2.3', '80 50', 'eighty', 'USD 80'], 'amount'],
  ['SAR', ['', ' \u200f'], 'required'],
  ['SAR', ['9'.repeat(20)], 'amount_too_large'],
];

test('amounts as people type them', () => {
  for (const [currency, texts, expected] of TYPED) {
    for (const text of texts) {
      const { amount, problem } = parseAmount(text, currency);
      assert.equal(amount ?? problem, expected, `${text} in ${currency}`);
    }
  }
});

test('whatever is shown can be typed back', () => {
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: MAX_AMOUNT }));
  fc.assert(
    fc.property(amounts, fc.constantFrom('JPY', 'SAR', 'KWD', 'CLF'), (amount, currency) => {
      assert.deepEqual(parseAmount(toDecimalText(amount, currency), currency), { amount });
      assert.deepEqual(parseAmount(toMoneyText(amount, currency), currency), { amount });
    }),
    SEEDED,
  );
});
