import { act, screen } from '@testing-library/react-native';

import { NO_REPLY, refusal, serve } from '../../../test/memoryServer';
import { press, renderScreen, typeInto } from '../../../test/render';
import { useConnectionStore } from '../../stores/connection';
import WalletScreen from './WalletScreen';

const ACCOUNT = { id: 'a1', holderName: 'Nour', bankName: 'Bank', ibanMasked: 'SA•• •••• 1234' };
const pageOf = (items, more) => ({ items, nextCursor: null, ...more });
const requestButton = () => screen.findByRole('button', { name: 'Request settlement' });

async function openWallet({ available = 10000, routes, ...options } = {}) {
  const navigation = { navigate: jest.fn() };
  const calls = serve({
    'GET /wallet': { available, pending: 0, currency: 'SAR', minimum: 5000, nextReleaseAt: null },
    'GET /wallet/releases': pageOf([]),
    'GET /settlements': pageOf([]),
    'GET /bank-accounts': pageOf([ACCOUNT]),
    ...routes,
  });
  await renderScreen(<WalletScreen navigation={navigation} />, options);
  return { navigation, sent: () => calls.filter(({ route }) => route.startsWith('POST')) };
}

test('each wrong amount is explained before anything is sent', async () => {
  const { sent } = await openWallet();
  await press('Request settlement');
  for (const [typed, message] of [
    ['49.99', /The smallest settlement is SAR.50\.00/],
    ['100.01', /more than your available balance of SAR.100\.00/],
    ['60.505', /separator could mean/],
  ]) {
    await typeInto('Amount', typed);
    await press('Continue');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(sent()).toEqual([]);
});

test('an amount in Arabic digits is confirmed and sent in minor units', async () => {
  const routes = { 'POST /settlements': { id: 's1' } };
  const { sent, navigation } = await openWallet({ language: 'ar', routes });
  await press('طلب تسوية');
  await typeInto('المبلغ', '٨٠٫٥٠');
  await press('متابعة');
  expect(screen.getByLabelText(/المتاح بعد التسوية.*19\.50/)).toBeOnTheScreen();
  await press('تأكيد');
  expect(sent().map(({ body }) => body)).toEqual([{ amount: 8050, bankAccountId: 'a1' }]);
  expect(navigation.navigate).toHaveBeenCalledWith('Settlement', { id: 's1' });
});

test('after a lost reply the same request goes again, and a refusal is shown', async () => {
  const failures = [NO_REPLY, refusal(409, 'settlement_open', 'One is in progress')];
  const fail = () => Promise.reject(failures.shift());
  const { sent } = await openWallet({ routes: { 'POST /settlements': fail } });
  await press('Request settlement');
  await press('Withdraw all');
  await press('Continue');
  await press('Confirm');
  await screen.findByText(/it will not be made twice/);
  await act(async () => useConnectionStore.setState({ online: true }));
  await press('Confirm');
  await screen.findByText('One is in progress');
  const [first, second] = sent();
  expect(first.body.amount).toBe(10000);
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test.each([
  [null, /SAR.37\.50 more to reach the minimum/],
  ['2020-02-03T23:10:00Z', 'You can withdraw: 4 Feb 2020, 02:10'],
])('under the minimum it says what is missing, or when it comes (%s)', async (at, message) => {
  const schedule = pageOf([], { minimumReachedAt: at });
  await openWallet({ available: 1250, routes: { 'GET /wallet/releases': schedule } });
  await screen.findByText(message);
  expect(await requestButton()).toBeDisabled();
});

test('many pending earnings are summed by day', async () => {
  const rows = ['a', 'b', 'c', 'd'].map((id) => ({ id, parentName: 'Reem' }));
  const schedule = pageOf(rows, { days: [{ date: '2020-02-04', amount: 477787, count: 30 }] });
  await openWallet({ routes: { 'GET /wallet/releases': schedule } });
  await screen.findByRole('button', { name: /^4 Feb 2020, SAR.4,777\.87, 30 bookings$/ });
  expect(screen.queryByText('Reem')).toBeNull();
});

test('offline, a settlement cannot be requested', async () => {
  await openWallet();
  expect(await requestButton()).toBeEnabled();
  await act(async () => useConnectionStore.setState({ online: false }));
  expect(await requestButton()).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

test('without a bank account one is asked for first, and its IBAN checked', async () => {
  const { sent } = await openWallet({ routes: { 'GET /bank-accounts': pageOf([]) } });
  await press('Request settlement');
  await typeInto('IBAN', 'sa07 9900');
  await press('Save');
  await screen.findByText('An IBAN that starts with SA has 24 characters, not 8');
  expect(sent()).toEqual([]);
});
