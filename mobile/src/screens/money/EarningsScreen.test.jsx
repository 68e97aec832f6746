import { bucketDatesOf, periodAround } from '@childcare/rules/periods';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';

import { serve } from '../../../test/memoryServer';
import { press, renderScreen } from '../../../test/render';
import { shareFile } from '../../services/shareFile';
import { noteServerTime } from '../../stores/clock';
import EarningsScreen from './EarningsScreen';

jest.mock('../../services/shareFile', () => ({ shareFile: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///p' })) }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}`, delete: jest.fn() })),
}));

const NETS = { '2027-02-01': 3400, '2027-02-10': 22100, '2027-02-28': 1700 };

function earningsFor({ params: { period, date } }) {
  const range = periodAround(period, date, 7);
  const buckets = bucketDatesOf(period, range).map((day) => ({
    date: day,
    net: NETS[day] ?? 0,
    count: day in NETS ? 1 : 0,
  }));
  const net = buckets.reduce((sum, bucket) => sum + bucket.net, 0);
  const figures = { net, gross: 32000, fees: 4800, count: 3, minutes: 480 };
  return { period, ...range, today: '2027-02-28', ...figures, buckets };
}

async function openEarnings(language, previous = { net: 20000 }) {
  // Still 27 February in UTC.
  noteServerTime(Date.parse('2027-02-27T22:00:00Z'));
  const calls = serve({
    'GET /earnings': (call) => ({ ...earningsFor(call), previous }),
    'GET /earnings/expected': { net: 6800, count: 2 },
    'GET /transactions': { items: [], nextCursor: null },
    'GET /statements/2027-01.html': '<p>January</p>',
  });
  await renderScreen(<EarningsScreen />, { language });
  return () => calls.findLast(({ route }) => route === 'GET /earnings').params;
}

test('it shows the change and what is expected, and the chart also as a list', async () => {
  await openEarnings();
  await screen.findByText(/SAR.72\.00 more than the month before/);
  await screen.findByText(/SAR.68\.00 still to come/);
  await press('Show as a list');
  expect(screen.getByText(/^SAR.17\.00$/)).toBeOnTheScreen();
});

test.each([
  ['en', /^SAR.34\.00$/],
  ['ar', /17\.00/],
])('in %s, a tap at the chart’s left edge shows the day drawn there', async (language, amount) => {
  await openEarnings(language);
  const chart = await screen.findByRole('img');
  expect(screen.queryByText(amount)).toBeNull();
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 4 } });
  expect(screen.getByText(amount)).toBeOnTheScreen();
});

test('weeks are the provider’s, and step back but not past today', async () => {
  const asked = await openEarnings();
  await press('Week', 'radio');
  expect(asked()).toEqual({ period: 'week', date: '2027-02-28' });
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  await press('Previous week');
  expect(asked()).toEqual({ period: 'week', date: '2027-02-21' });
});

test('a first month is compared with nothing', async () => {
  await openEarnings('en', { net: 0 });
  await screen.findByText(/^SAR.272\.00$/);
  expect(screen.queryByText(/the month before/)).toBeNull();
});

test('only a period that is over can have earned less', async () => {
  await openEarnings();
  await press('Week', 'radio');
  await screen.findByText(/SAR.183\.00 more to match the week before/);
  await press('Previous week');
  await screen.findByText(/SAR.200\.00 less than the week before/);
});

test('the statement of the month on screen is shared as a PDF', async () => {
  await openEarnings();
  await press('Previous month');
  await press('Monthly statement');
  await press('PDF to print');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: 'statement-2027-01.pdf',
      type: 'application/pdf',
      bytes: 'bytes of file:///p',
    }),
  );
  expect(printToFileAsync.mock.lastCall[0].html).toBe('<p>January</p>');
});
