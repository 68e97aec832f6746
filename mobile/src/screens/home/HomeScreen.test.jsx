import { screen } from '@testing-library/react-native';

import { requestWith, setServerTime } from '../../../test/bookings';
import { serve } from '../../../test/memoryServer';
import { renderScreen } from '../../../test/render';
import HomeScreen from './HomeScreen';

const QUIET_DAY = {
  requestCount: 0,
  nextExpiresAt: null,
  todayCount: 0,
  overdueCount: 0,
  unreadChats: 2,
  wallet: { available: 10000, pending: 0 },
  agenda: [],
  overdue: [],
};
const ANY_BANNER = /not approved|suspended|paused/;

async function show(provider) {
  serve({ 'GET /home': QUIET_DAY });
  await renderScreen(<HomeScreen />, { provider });
  await screen.findByText('No bookings today.');
}

test('an approved provider sees the figures and no warning', async () => {
  await show({});
  expect(screen.getByRole('button', { name: 'Unread chats, 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wallet balance, SAR 100.00' })).toBeOnTheScreen();
  expect(screen.queryByText(ANY_BANNER)).toBeNull();
});

test.each([
  [{ status: 'draft', statusNote: 'Add a clearer photo' }, /not approved/, /Add a clearer photo/],
  [{ status: 'pending' }, /not approved/, /being reviewed/],
  [{ status: 'suspended', paused: true }, /suspended/, /cannot get or accept/],
  [{ paused: true }, /paused/, /Families cannot find you/],
])('%j is told why no requests come', async (provider, title, explanation) => {
  await show(provider);
  expect(screen.getByText(ANY_BANNER)).toHaveTextContent(title);
  expect(screen.getByText(explanation)).toBeOnTheScreen();
});

test('last night’s booking is dated, and the next one follows a finished day', async () => {
  setServerTime('2027-02-01T07:00:00Z');
  const night = { start: '2027-01-31T17:00:00Z', end: '2027-01-31T21:30:00Z', childCount: 1 };
  const agenda = [{ ...night, id: 'night', parentName: 'Huda', status: 'completed' }];
  const upcoming = [requestWith({ status: 'accepted' })];
  serve({
    'GET /home': { ...QUIET_DAY, today: '2027-02-01', todayCount: 1, agenda },
    'GET /bookings': ({ params }) => ({ items: params.segment === 'upcoming' ? upcoming : [] }),
  });
  await renderScreen(<HomeScreen />);
  await screen.findByText(/^Yesterday.*20:00/);
  await screen.findByText(/^Tomorrow.*09:00.*Lina.*Omar/);
});
