import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { defineTask } from 'expo-task-manager';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { phone } from '../../../test/memoryNotifications';
import { serve } from '../../../test/memoryServer';
import { memorySocket } from '../../../test/memorySocket';
import { press, renderScreen } from '../../../test/render';
import { PermissionNote } from '../../components/notifications/PermissionNote';
import { endSession } from '../../stores/session';
import { navigationRef, openScreen } from '../navigator';
import { notifier } from './notifier';
import { checkPermission } from './permission';
import { prepareAlerts } from './prepareAlerts';

jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('../navigator', () => ({ ...jest.requireActual('../navigator'), openScreen: jest.fn() }));

const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

let stored, reminders, calls;

function store(fields) {
  const seq = stored.length + 1;
  const id = `record-${seq}`;
  const notice = { kind: 'request', textKey: 'booking_requested', expiresAt: inMinutes(90) };
  const text = { title: `Request ${seq}`, body: 'Tuesday' };
  stored.push({ id, refId: id, seq, alert: true, read: false, ...notice, ...text, ...fields });
  return stored.at(-1);
}
const hear = (event, payload) => act(async () => void memorySocket.emit(event, payload));
const arrive = (fields) => hear('notification:new', store(fields));
const bodiesOf = (route) => calls.filter((call) => call.route === route).map(({ body }) => body);
const seenUpTo = () => bodiesOf('POST /notifications/seen').at(-1)?.upToSeq;
const runBackgroundFetch = () => defineTask.mock.calls.at(-1)[1]();

function SignedIn() {
  useEffect(() => notifier.register(), []);
  return <PermissionNote onHome />;
}

async function start(options) {
  store({ read: true });
  await checkPermission();
  await renderScreen(<SignedIn />, options);
  await waitFor(() => expect(seenUpTo()).toBe(1));
}

beforeAll(prepareAlerts);

beforeEach(() => {
  [stored, reminders] = [[], []];
  phone.reset();
  phone.answer('granted');
  AppState.currentState = 'active';
  [openScreen, notificationAsync].forEach((mock) => mock.mockClear());
  calls = serve({
    'GET /notifications': ({ params }) => ({
      items: stored.filter(({ seq, read }) => (params.unread ? !read : seq > params.after)),
      nextCursor: null,
      lastSeq: stored.length,
    }),
    'GET /notifications/reminders': () => ({ items: reminders }),
    'POST /notifications/seen': '',
    'POST /notifications/read': '',
  });
});

test('a request is felt, counts down, is reported seen, and opens its booking', async () => {
  await start();
  await arrive();
  expect(screen.getByRole('timer')).toHaveTextContent(/1:(29|30):\d\d/);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(seenUpTo()).toBe(2));

  await press(/Request 2/);
  expect(openScreen).toHaveBeenCalledWith('BookingDetail', { id: 'record-2' });
  expect(bodiesOf('POST /notifications/read')).toEqual([{ ids: ['record-2'] }]);
  expect(phone.shown).toEqual([]);
});

test.each([
  ['en', '8 new requests', '7 new requests'],
  ['ar', '8 طلبات جديدة', '7 طلبات جديدة'],
])('a burst is one banner, which shrinks as it is answered (%s)', async (language, all, fewer) => {
  await start({ language });
  for (let count = 0; count < 8; count++) await arrive();
  expect(screen.getByText(all)).toBeOnTheScreen();
  await hear('booking:changed', { id: 'record-2', status: 'accepted' });
  await press(new RegExp(fewer));
  expect(openScreen).toHaveBeenCalledWith('Requests', undefined);
});

test('no banner for what is silenced, was done here or is on screen', async () => {
  await start();
  await arrive({ alert: false });
  await arrive({ causedHere: true });
  const front = jest.spyOn(navigationRef, 'getCurrentRoute');
  front.mockReturnValue({ name: 'Conversation', params: { id: 'open-chat' } });
  await arrive({ kind: 'message', refId: 'open-chat' });
  expect(screen.queryByLabelText('Dismiss')).toBeNull();

  await arrive({ kind: 'message', refId: 'other-chat', title: 'Message from Huda' });
  front.mockRestore();
  expect(screen.getByText('Message from Huda')).toBeOnTheScreen();
});

test('a request’s banner makes way once the list of requests is opened', async () => {
  await start();
  await arrive();
  expect(screen.getByText('Request 2')).toBeOnTheScreen();
  const front = jest.spyOn(navigationRef, 'getCurrentRoute').mockReturnValue({ name: 'Requests' });
  await act(async () => navigationRef.setParams({ moved: true }));
  front.mockRestore();
  expect(screen.queryByText('Request 2')).toBeNull();
});

test('an absence is one summary, without what was handled meanwhile', async () => {
  await start();
  [{}, { outcome: 'accepted' }, { kind: 'message' }, { kind: 'message' }].forEach(store);
  await hear('connect');
  expect(await screen.findByText('1 new request, 2 new messages')).toBeOnTheScreen();
  await hear('notification:read', { all: true });
  expect(screen.queryByText('While you were away')).toBeNull();
});

test('a background fetch raises a request once, with buttons, and reports nothing seen', async () => {
  await start();
  expect(registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
  AppState.currentState = 'background';
  store();
  await runBackgroundFetch();
  await runBackgroundFetch();

  expect([phone.shown.length, seenUpTo()]).toEqual([1, 1]);
  const [request] = phone.shown;
  const [, reject] = phone.categories[request.content.categoryIdentifier];
  expect(reject).toMatchObject({ buttonTitle: 'Reject', options: { opensAppToForeground: true } });
  expect(phone.channels[request.trigger.channelId].name).toBe('New requests');
  phone.tap(request, reject.identifier);
  expect(openScreen).toHaveBeenCalledWith('BookingDetail', { id: 'record-2', action: 'reject' });
});

test('the tray loses what was read or answered elsewhere during a gap', async () => {
  await start();
  AppState.currentState = 'background';
  const [read, answered, waiting] = [store(), store(), store()];
  await runBackgroundFetch();
  read.read = true;
  answered.outcome = 'accepted';
  await runBackgroundFetch();
  expect(phone.shown.map(({ identifier }) => identifier)).toEqual([waiting.id]);
});

test('the id alone opens a record that was heard of, and the list for any other', async () => {
  await start();
  await arrive({ kind: 'message', refId: 'chat' });
  ['chat', 'unknown'].forEach((refId) => notifier.openTarget(refId));
  expect(openScreen.mock.calls).toEqual([
    ['Conversation', { id: 'chat' }],
    ['Notifications', undefined],
  ]);
});

test('reminders are scheduled, withdrawn when outdated, and gone at sign-out', async () => {
  const reminder = (id, minutes) => ({ id, kind: 'request', refId: 'b', at: inMinutes(minutes) });
  const scheduled = () => phone.scheduled.map(({ identifier }) => identifier);
  reminders = [reminder('30 left', 60), reminder('10 left', 80)];
  await start();
  expect(scheduled()).toEqual(['30 left', '10 left']);
  expect(phone.scheduled[0].trigger.date).toBeCloseTo(Date.parse(reminders[0].at), -2);

  reminders = [reminder('starting', 200)];
  await hear('booking:changed', { id: 'b', status: 'accepted' });
  await waitFor(() => expect(scheduled()).toEqual(['starting']));
  await act(endSession);
  expect(scheduled()).toEqual([]);
});

test('permission is asked for only from the invitation', async () => {
  phone.reset();
  await start();
  expect(phone.permission.status).toBe('undetermined');
  await press('Turn on alerts');
  expect(phone.permission.status).toBe('granted');
  expect(screen.queryByText('Never miss a request')).toBeNull();
});

test('when denied, Home links to Settings and what came meanwhile alerts in the app', async () => {
  phone.answer('denied');
  await start();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  AppState.currentState = 'background';
  await arrive();
  expect([phone.shown, seenUpTo()]).toEqual([[], 1]);
  AppState.currentState = 'active';
  await hear('connect');
  expect(await screen.findByText('Request 2')).toBeOnTheScreen();
});

test.each([
  ['request', 'BookingDetail', { id: 'ref' }],
  ['bookingChange', 'BookingDetail', { id: 'ref' }],
  ['message', 'Conversation', { id: 'ref' }],
  ['review', 'Reviews', undefined],
  ['settlement', 'Wallet', undefined, 'earning_released'],
  ['settlement', 'Settlement', { id: 'ref' }, 'settlement_paid'],
  ['settlement', 'Transaction', { id: 'ref' }, 'wallet_credited'],
  ['verification', 'Profile', undefined],
])('the tap on a %s that started the app opens %s, and is read after sign-in', async (...row) => {
  const [kind, name, params, textKey] = row;
  const request = {
    identifier: 'n',
    content: { data: { id: 'n', seq: 1, kind, textKey, refId: 'ref' } },
  };
  phone.onResponse = null;
  phone.tap(request);
  const { lastResponse } = phone;
  prepareAlerts();
  phone.onResponse(lastResponse);
  expect(openScreen.mock.calls).toEqual([[name, params]]);

  await start();
  expect(bodiesOf('POST /notifications/read')).toEqual([{ ids: ['n'] }]);
});
