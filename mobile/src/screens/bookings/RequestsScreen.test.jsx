import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  FITS,
  MONDAY_MORNING,
  readyButton,
  requestWith,
  RIVAL,
  setServerTime,
  tap,
} from '../../../test/bookings';
import { NO_REPLY, refusal, serve } from '../../../test/memoryServer';
import { press, renderScreen, typeInto } from '../../../test/render';
import { haptics } from '../../services/haptics';
import { useConnectionStore } from '../../stores/connection';
import RequestsScreen from './RequestsScreen';

const ACCEPT = 'POST /bookings/booking-1/accept';
const REJECT = 'POST /bookings/booking-1/reject';
const accepted = { id: 'booking-1', status: 'accepted' };
const CENTRE = { type: 'centre', capacity: 4 };

async function show(fields, routes, options) {
  setServerTime(MONDAY_MORNING);
  const page = { items: [requestWith(fields)], nextCursor: null };
  const calls = serve({ 'GET /bookings': page, ...routes });
  await renderScreen(<RequestsScreen />, options);
  await screen.findByText('Reem');
  return () => calls.filter(({ route }) => route.startsWith('POST'));
}

describe('a request card', () => {
  test('says who, when and how much, and that a night ends next day', async () => {
    await show({ start: '2027-02-02T17:00:00Z', end: '2027-02-02T22:00:00Z', returning: true });
    for (const text of [
      'Has booked before',
      'Tomorrow',
      '20:00 – 01:00',
      'ends next day',
      'SAR 260.00',
      'You keep SAR 221.00',
      'Meals',
      /Lina.* \(3 years\), .*Omar.* \(8 months\)/,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('does not call midnight the next day', async () => {
    await show({ start: '2027-02-02T18:00:00Z', end: '2027-02-02T21:00:00Z' });
    expect(screen.queryByText('ends next day')).toBeNull();
  });

  test.each([
    ['Fits your schedule', FITS, {}],
    ['Fits · Would block 1 other request', { ...FITS, wouldBlock: [RIVAL] }, {}],
    ['Fits · Only 15 min between two families', { ...FITS, gapMinutes: 15 }, {}],
    ['Fits · No break between two families', { ...FITS, gapMinutes: 0 }, {}],
    ['Fits your schedule · 2 children for 4 places', FITS, CENTRE],
    ['Fits · 5 children for 4 places', { ...FITS, peakChildren: 5, tooManyChildren: true }, CENTRE],
    ['Fully booked at this time', { ok: false, message: 'Fully booked at this time' }, {}],
  ])('gives the verdict "%s"', async (verdict, acceptance, provider) => {
    await show({ acceptance }, {}, { provider });
    expect(screen.getByText(verdict)).toBeOnTheScreen();
    const { disabled } = screen.getByRole('button', { name: 'Accept' }).props.accessibilityState;
    expect(disabled).toBe(!acceptance.ok);
    expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
  });

  test('leaves when its countdown ends by the server’s clock', async () => {
    await show();
    act(() => setServerTime('2027-02-01T05:00:00Z'));
    expect(screen.queryByText('Reem')).toBeNull();
  });
});

test('the list can be put in order of expiry', async () => {
  const orders = [];
  const list = ({ params }) => {
    orders.push(params.order);
    return { items: [requestWith()], nextCursor: null };
  };
  await show({}, { 'GET /bookings': list });
  await press('Show expiring first');
  await screen.findByText('Expiring first');
  expect([orders[0], orders.at(-1)]).toEqual(['newest', 'expiring']);
});

describe('deciding', () => {
  test('a double tap accepts once, and a haptic confirms it', async () => {
    const success = jest.spyOn(haptics, 'success');
    const posts = await show({}, { [ACCEPT]: accepted });
    const accept = await readyButton('Accept');
    await act(async () => [fireEvent.press(accept), fireEvent.press(accept)]);
    await screen.findByText('Request accepted');
    expect(posts()).toHaveLength(1);
    expect(success).toHaveBeenCalledTimes(1);
  });

  test('a lost reply is shown, and the retry carries the same key', async () => {
    const replies = [() => Promise.reject(NO_REPLY), () => accepted];
    const posts = await show({}, { [ACCEPT]: () => replies.shift()() });
    await tap('Accept');
    await screen.findByText(/could not reach the server/);
    await tap('Accept');
    await screen.findByText('Request accepted');
    const [first, second] = posts().map(({ headers }) => headers['Idempotency-Key']);
    expect([typeof first, second]).toEqual(['string', first]);
  });

  test('a centre confirms before taking more children than places', async () => {
    const acceptance = { ...FITS, peakChildren: 5, tooManyChildren: true };
    const posts = await show({ acceptance }, { [ACCEPT]: accepted }, { provider: CENTRE });
    await tap('Accept');
    await screen.findByText(/Up to 5 children would be in your care at once/);
    expect(posts()).toEqual([]);
    await tap('Accept');
    await screen.findByText('Request accepted');
  });

  test('blocked requests are named first, and rejected afterwards only if asked', async () => {
    const acceptance = { ...FITS, wouldBlock: [RIVAL] };
    const posts = await show({ acceptance }, { [ACCEPT]: accepted });
    await tap('Accept');
    await screen.findByText('Huda');
    await tap('Accept');
    await screen.findByText(/Another request no longer fits/);
    await press('Not now');
    expect(posts().map(({ route }) => route)).toEqual([ACCEPT]);
  });

  test('Reject needs a reason, and a refusal keeps what was typed', async () => {
    const expired = () => Promise.reject(refusal(409, 'expired', 'This request has expired'));
    const posts = await show({}, { [REJECT]: expired });
    await tap('Reject');
    await press('Reject request');
    await screen.findByText('Give a reason');
    expect(posts()).toEqual([]);

    await press('Too far away', 'radio');
    await typeInto('Reason in your own words', 'Sorry');
    await press('Reject request');
    await screen.findByText('This request has expired');
    expect(posts()[0].body).toEqual({ reasonCode: 'too_far', reason: 'Sorry' });
    expect(screen.getByDisplayValue('Sorry')).toBeOnTheScreen();
  });

  test('offline, both buttons are disabled with a message', async () => {
    await show();
    act(() => useConnectionStore.setState({ online: false }));
    expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  });
});
