import { formattersFor } from './formatters';

const en = formattersFor('en', 'Asia/Riyadh', 'SAR');
const ar = formattersFor('ar', 'Asia/Riyadh', 'SAR');
const visible = (text) => text.replace(/[\u200e\u200f]/g, '').replace(/\u00a0/g, ' ');

test.each([
  [en, 123450, {}, 'SAR 1,234.50'],
  [en, 6694, { currency: 'KWD' }, 'KWD 6.694'],
  [en, 500, { currency: 'JPY' }, 'JPY 500'],
  [en, 1500, { currency: 'IQD' }, 'IQD 1.500'],
  [en, 22100, { signed: true }, '+SAR 221.00'],
  [en, 0, { signed: true }, 'SAR 0.00'],
  [ar, -8000, {}, '−80.00 ر.س'],
])('money %#', (format, amount, options, expected) => {
  expect(visible(format.money(amount, options))).toBe(expected);
});

test("days and times are the provider's", () => {
  const justAfterMidnight = '2027-02-01T21:05:00Z';
  expect(en.time(justAfterMidnight)).toBe('00:05');
  expect(en.dayKey(justAfterMidnight)).toBe('2027-02-02');
  expect(en.day(justAfterMidnight, '2027-02-01T20:59:00Z')).toBe('Tomorrow');
  expect(en.day(justAfterMidnight, '2028-02-01T20:59:00Z')).toBe('2 Feb 2027');
});

test('a local date is the same day in every zone', () => {
  for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    expect(formattersFor('en', zone, 'SAR').date('2027-02-01')).toBe('1 Feb 2027');
  }
});

test('Arabic dates are Gregorian, and weekday 1 is Monday', () => {
  expect(visible(ar.date('2027-02-01'))).toBe('1 فبراير 2027');
  expect([en.weekday(1), ar.weekday(7)]).toEqual(['Monday', 'الأحد']);
});

test('an engine that answers in Arabic-Indic digits still gives Latin ones', () => {
  const { DateTimeFormat } = Intl;
  const engine = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat('ar-u-nu-arab', options));
  expect(formattersFor('ar', 'Asia/Kuwait', 'KWD').time('2027-02-01T15:05:00Z')).toBe('18:05');
  engine.mockRestore();
});

test('spans take the right plural', () => {
  expect([0, 45, 180, 150].map(en.duration)).toEqual(['0 min', '45 min', '3 h', '2 h 30 min']);
  expect([120, 185, 660].map(ar.duration)).toEqual(['ساعتان', '3 ساعات و5 دقائق', '11 ساعة']);
  expect([0, 23, 24].map(en.age)).toEqual(['Under 1 month', '23 months', '2 years']);
  expect([-5, 59_001, 7_199_000].map(en.countdown)).toEqual(['0:00', '1:00', '1:59:59']);
});
