import AsyncStorage from '@react-native-async-storage/async-storage';

import { endSession, keepTokens } from '../stores/session';
import { keepOfflineCopy } from './offlineCopy';
import { queryClient } from './queryClient';

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const stored = () => AsyncStorage.getItem('offline-copy');
const settle = () => jest.advanceTimersByTimeAsync(3000);
let stop;

async function restartAs(sessionId) {
  await settle();
  stop();
  queryClient.clear();
  stop = await keepOfflineCopy(sessionId);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await keepTokens(TOKENS, 'mine');
  stop = await keepOfflineCopy('mine');
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('a list comes back after a restart, also when its last refresh failed', async () => {
  queryClient.setQueryData(['reviews'], ['lovely']);
  await queryClient.prefetchQuery({
    queryKey: ['reviews'],
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('down')),
  });
  await restartAs('mine');
  expect(queryClient.getQueryState(['reviews'])).toMatchObject({
    data: ['lovely'],
    status: 'success',
    isInvalidated: true,
  });
});

test('a query that opts out is never written', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['booking'],
    queryFn: () => 'peanuts',
    meta: { persist: false },
  });
  queryClient.setQueryData(['reviews'], ['lovely']);
  await settle();
  expect(await stored()).toContain('lovely');
  expect(await stored()).not.toContain('peanuts');
});

test("another sign-in does not get this one's lists", async () => {
  queryClient.setQueryData(['reviews'], ['lovely']);
  await restartAs('theirs');
  expect(queryClient.getQueryData(['reviews'])).toBeUndefined();
});

test('signing out removes the copy, even with a write still due', async () => {
  queryClient.setQueryData(['reviews'], ['lovely']);
  await settle();
  queryClient.setQueryData(['reviews'], ['lovely', 'kind']);
  await endSession();
  await settle();
  expect(await stored()).toBeNull();
});

test('the copy keeps the first pages of a list, and the newest queries that fit', async () => {
  for (let index = 0; index < 10; index += 1) {
    queryClient.setQueryData(['large', index], 'x'.repeat(100_000), { updatedAt: index + 1 });
  }
  queryClient.setQueryData(['paged'], { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
  await restartAs('mine');
  expect(queryClient.getQueryData(['paged'])).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
  const kept = queryClient.getQueriesData({ queryKey: ['large'] }).map(([key]) => key[1]);
  expect(kept).toEqual([9, 8, 7, 6, 5]);
});
