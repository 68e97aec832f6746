import { NO_REPLY, refusal, serve } from '../../test/memoryServer';
import { currentSession, endSession, keepTokens } from '../stores/session';
import { useSettingsStore } from '../stores/settings';
import { tokenVault } from '../stores/tokenVault';
import { http } from './http';
import { postOnce } from './postOnce';
import { queryClient } from './queryClient';

const FRESH = { accessToken: 'fresh', refreshToken: 'second' };

function onlyFresh({ headers }) {
  if (headers.Authorization !== 'Bearer fresh') throw refusal(401, 'unauthenticated');
  return 'the wallet';
}
const failWith = (failure) => () => Promise.reject(failure);
const refreshesIn = (calls) => calls.filter(({ route }) => route === 'POST /auth/refresh');

beforeEach(() => keepTokens({ accessToken: 'expired', refreshToken: 'first' }));

describe('an expired token', () => {
  test('is refreshed once for parallel calls, which all succeed', async () => {
    const calls = serve({ 'GET /wallet': onlyFresh, 'POST /auth/refresh': FRESH });
    const replies = await Promise.all([1, 2, 3].map(() => http.get('/wallet')));
    expect(replies).toEqual(['the wallet', 'the wallet', 'the wallet']);
    expect(refreshesIn(calls).map(({ body }) => body)).toEqual([{ refreshToken: 'first' }]);
    expect(await tokenVault.read()).toMatchObject(FRESH);
  });

  test('is not refreshed again for a refusal that arrives after the refresh', async () => {
    let release;
    const held = new Promise((resolve) => (release = resolve));
    const calls = serve({
      'GET /wallet': onlyFresh,
      'GET /slow': (call) => held.then(() => onlyFresh(call)),
      'POST /auth/refresh': FRESH,
    });
    const slow = http.get('/slow');
    await http.get('/wallet');
    release();
    expect(await slow).toBe('the wallet');
    expect(refreshesIn(calls)).toHaveLength(1);
  });

  test('is replaced by the one that another tab has already stored', async () => {
    await tokenVault.write({ ...currentSession(), ...FRESH });
    const calls = serve({ 'GET /wallet': onlyFresh });
    expect(await http.get('/wallet')).toBe('the wallet');
    expect(refreshesIn(calls)).toEqual([]);
  });

  test('signs out and wipes the cache when the refresh is refused', async () => {
    queryClient.setQueryData(['wallet'], { available: 100 });
    serve({
      'GET /wallet': onlyFresh,
      'POST /auth/refresh': failWith(refusal(401, 'unauthenticated')),
    });
    await expect(http.get('/wallet')).rejects.toMatchObject({ status: 401 });
    expect([currentSession(), await tokenVault.read()]).toEqual([null, null]);
    expect(queryClient.getQueryData(['wallet'])).toBeUndefined();
  });

  test.each([
    ['gets no reply', NO_REPLY, 0],
    ['meets a database outage', refusal(503, 'unavailable'), 503],
    ['is rate limited', refusal(429, 'too_fast'), 429],
  ])('keeps the sign-in when the refresh %s', async (name, failure, status) => {
    serve({ 'GET /wallet': onlyFresh, 'POST /auth/refresh': failWith(failure) });
    await expect(http.get('/wallet')).rejects.toMatchObject({ status });
    expect(currentSession()).toMatchObject({ refreshToken: 'first' });
  });

  test('does not sign back in someone who signed out during the refresh', async () => {
    serve({ 'GET /wallet': onlyFresh, 'POST /auth/refresh': () => endSession().then(() => FRESH) });
    await expect(http.get('/wallet')).rejects.toMatchObject({ code: 'signedOut' });
    expect(await tokenVault.read()).toBeNull();
  });

  test("does not repeat one account's call as the next account", async () => {
    const calls = serve({
      'POST /settlements': () => keepTokens(FRESH).then(failWith(refusal(401, 'unauthenticated'))),
    });
    await expect(http.post('/settlements')).rejects.toMatchObject({ code: 'signedOut' });
    expect(calls).toHaveLength(1);
  });
});

test('a refusal keeps its code, message and fields, asked for in the chosen language', async () => {
  useSettingsStore.setState({ language: 'ar' });
  const fields = { amount: 'كبير' };
  const calls = serve({
    'POST /settlements': failWith(refusal(422, 'invalid', 'خطأ', { fields })),
  });
  await expect(http.post('/settlements')).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    message: 'خطأ',
    fields,
  });
  expect(calls[0].headers['Accept-Language']).toBe('ar');
});

test('a retry after a lost reply reuses its key, and the next request gets a new one', async () => {
  const outcomes = [
    failWith(NO_REPLY),
    failWith(refusal(429, 'too_fast')),
    () => 'made',
    () => 'made',
  ];
  const calls = serve({ 'POST /settlements': () => outcomes.shift()() });
  while (outcomes.length > 0) await postOnce('/settlements', { amount: 8000 }).catch(() => {});
  const [lost, limited, retried, next] = calls.map(({ headers }) => headers['Idempotency-Key']);
  expect([limited, retried]).toEqual([lost, lost]);
  expect(next).not.toBe(lost);
});
