import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { MONDAY_MORNING, requestWith, setServerTime } from '../../../test/bookings';
import { serve } from '../../../test/memoryServer';
import { press, renderScreen } from '../../../test/render';
import { navigationRef } from '../../services/navigator';
import { useConnectionStore } from '../../stores/connection';
import BookingDetailScreen from './BookingDetailScreen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const ACCEPT = 'POST /bookings/booking-1/accept';

async function show(fields, action) {
  setServerTime(MONDAY_MORNING);
  let booking = requestWith(fields);
  const calls = serve({
    'GET /bookings/booking-1': () => booking,
    [ACCEPT]: () => (booking = { ...booking, status: 'accepted' }),
  });
  await renderScreen(<BookingDetailScreen />, { params: { id: 'booking-1', action } });
  return () => calls.filter(({ route }) => route === ACCEPT).length;
}

const actionIsSpent = () =>
  waitFor(() => expect(navigationRef.getCurrentRoute().params.action).toBeUndefined());

describe('a notification’s button', () => {
  test('accepts a request that fits, once', async () => {
    const accepts = await show({}, 'accept');
    await screen.findByText('Request accepted');
    await actionIsSpent();
    expect(accepts()).toBe(1);
  });

  test('shows why a request cannot be accepted, and sends nothing', async () => {
    const acceptance = { ok: false, code: 'fully_booked', message: 'Fully booked at this time' };
    const accepts = await show({ acceptance }, 'accept');
    await screen.findByText('Fully booked at this time');
    await actionIsSpent();
    expect(accepts()).toBe(0);
  });

  test('asks for the reason to reject', async () => {
    await show({}, 'reject');
    expect(await screen.findByText('Reject this request?')).toBeOnTheScreen();
  });

  test('pressed offline, does not fire at the reconnect', async () => {
    useConnectionStore.setState({ online: false });
    const accepts = await show({}, 'accept');
    await actionIsSpent();
    await act(async () => useConnectionStore.setState({ online: true }));
    await screen.findByText('Fits your schedule');
    expect(accepts()).toBe(0);
  });
});

test('closed hours across midnight are named with their days', async () => {
  const closed = [{ start: '2027-02-02T19:00:00Z', end: '2027-02-02T22:00:00Z' }];
  const acceptance = { ok: false, message: 'Outside your working hours', closed };
  await show({ start: '2027-02-02T17:00:00Z', end: closed[0].end, acceptance });
  expect(await screen.findByText('You are closed Tue 22:00 – Wed 01:00')).toBeOnTheScreen();
});

test('the emergency number is one tap to call, until the window closes on the open screen', async () => {
  const child = { id: 'child-1', name: 'Lina', ageMonths: 43, allergies: 'Peanuts' };
  await show({
    status: 'completed',
    statusHistory: [{ status: 'completed', at: '2027-01-31T04:00:00Z', by: 'provider' }],
    careNotes: { open: true, closesAt: '2027-02-01T04:00:00Z' },
    children: [{ ...child, emergencyName: 'Maha', emergencyPhone: '+966501234567' }],
  });
  await press(/Call the emergency contact/);
  expect(openURL).toHaveBeenCalledWith('tel:+966501234567');
  expect(screen.getByText('Peanuts')).toBeOnTheScreen();

  act(() => setServerTime('2027-02-01T04:00:00Z'));
  expect(screen.queryByText(/Peanuts|Maha|966/)).toBeNull();
  expect(screen.getByText(/hidden from 24 hours after/)).toBeOnTheScreen();
  expect(screen.getByText('Lina')).toBeOnTheScreen();
});
