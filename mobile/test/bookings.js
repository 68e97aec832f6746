import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useClockStore } from '../src/stores/clock';

/** Puts the server's clock at an instant, from which it runs on. */
export const setServerTime = (instant) =>
  useClockStore.setState({ offset: Date.parse(instant) - Date.now() });

/** Monday 1 February 2027, 06:00 in Riyadh. */
export const MONDAY_MORNING = '2027-02-01T03:00:00Z';

export const FITS = {
  ok: true,
  wouldBlock: [],
  peakBookings: 1,
  peakChildren: 2,
  tooManyChildren: false,
  gapMinutes: null,
};

export const RIVAL = {
  id: 'booking-2',
  parentName: 'Huda',
  start: '2027-02-02T07:00:00Z',
  end: '2027-02-02T09:00:00Z',
};

/** A request made that morning, for 09:00 to 12:00 on the next day. */
export const requestWith = (fields) => ({
  id: 'booking-1',
  parent: { id: 'parent-1', displayName: 'Reem', photoUrl: null },
  conversationId: 'conversation-1',
  returning: false,
  children: [
    { id: 'child-1', name: 'Lina', ageMonths: 43 },
    { id: 'child-2', name: 'Omar', ageMonths: 8 },
  ],
  start: '2027-02-02T06:00:00Z',
  end: '2027-02-02T09:00:00Z',
  minutes: 180,
  baseHourlyRate: 4000,
  baseAmount: 24000,
  addOns: [{ serviceId: 'meals', name: 'Meals', price: 2000, unit: 'perBooking', amount: 2000 }],
  subtotal: 26000,
  platformFee: 3900,
  total: 26000,
  providerNet: 22100,
  status: 'requested',
  statusHistory: [{ status: 'requested', at: MONDAY_MORNING, by: 'parent' }],
  paymentStatus: 'authorized',
  expiresAt: '2027-02-01T05:00:00Z',
  acceptance: FITS,
  ...fields,
});

/** The last button of that name, which is a sheet's if one is open, once it takes taps. */
export async function readyButton(name) {
  const find = () => screen.getAllByRole('button', { name }).at(-1);
  await waitFor(() => {
    expect(find()).toBeEnabled();
    expect(screen.UNSAFE_queryAllByProps({ pointerEvents: 'none' }).length).toBe(0);
  });
  return find();
}

export async function tap(name) {
  const control = await readyButton(name);
  await act(async () => void fireEvent.press(control));
}
