import { waitFor } from '@testing-library/react-native';

import { serve } from '../../test/memoryServer';
import { memorySocket } from '../../test/memorySocket';
import { useConnectionStore } from '../stores/connection';
import { keepTokens } from '../stores/session';
import { useSettingsStore } from '../stores/settings';
import { emitWithAck, keepSocketOpen } from './socket';

const live = () => waitFor(() => expect(useConnectionStore.getState().live).toBe(true));
let close;

beforeEach(async () => {
  Object.assign(memorySocket, { handshakes: [], refuse: () => null });
  await keepTokens({ accessToken: 'first', refreshToken: 'refresh' });
  close = keepSocketOpen();
  await live();
});

afterEach(() => close());

test('when the server ends it for an expired token, it refreshes once and comes back', async () => {
  const calls = serve({ 'POST /auth/refresh': { accessToken: 'second', refreshToken: 'next' } });
  memorySocket.refuse = ({ token }) => token === 'first' && 'unauthenticated';
  memorySocket.disconnect('io server disconnect');
  await live();
  expect(memorySocket.handshakes.map(({ token }) => token)).toEqual(['first', 'first', 'second']);
  expect(calls).toHaveLength(1);
});

test('a change of language reaches the server', async () => {
  useSettingsStore.setState({ language: 'ar' });
  await live();
  expect(memorySocket.handshakes.map(({ language }) => language)).toEqual(['en', 'ar']);
});

test('an event is acknowledged while connected, and refused at once when not', async () => {
  memorySocket.answer = (event, { text }) => ({ message: { text } });
  expect(await emitWithAck('message:send', { text: 'Hi' })).toEqual({ message: { text: 'Hi' } });
  close();
  await expect(emitWithAck('message:send', {})).rejects.toMatchObject({ status: 0 });
});
