import NetInfo from '@react-native-community/netinfo';

import { useConnectionStore, watchConnection } from './connection';

const isOnline = () => useConnectionStore.getState().online;
const networkChanges = (state) => NetInfo.addEventListener.mock.calls.at(-1)[0](state);

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn();
  watchConnection();
});
afterEach(() => jest.clearAllTimers());
afterAll(() => jest.useRealTimers());

test("online means that our server answers, whatever Android's own check says", async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await networkChanges({ isConnected: true, isInternetReachable: true });
  expect(isOnline()).toBe(false);

  fetch.mockResolvedValue({ ok: true });
  await networkChanges({ isConnected: true, isInternetReachable: false });
  expect(isOnline()).toBe(true);
  expect(fetch.mock.lastCall[0]).toMatch(/:4000\/health$/);
});

test('a server that stays silent counts as offline, and is asked until it answers', async () => {
  fetch.mockImplementationOnce(
    (url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  fetch.mockResolvedValueOnce({ ok: false }).mockResolvedValue({ ok: true });
  networkChanges({ isConnected: true });
  await jest.advanceTimersByTimeAsync(12_000);
  expect(isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(2000);
  expect(isOnline()).toBe(true);
});
