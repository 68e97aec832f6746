import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ok, sendRequest } from '../server/test/support/index.js';

const RETRY_AFTER = 100;
const GIVE_UP_AFTER = 90_000;
const SENT_TWICE = 0.15;
const REPLIES_LOST = 0.05;

/**
 * Calls as a patient app does: each call goes to either server, and is repeated under the same
 * Idempotency-Key until it gets a definite answer. What must never happen lands in `surprises`.
 */
export function createCaller(servers, dice) {
  const tally = { answered: 0, repeats: 0, unavailable: 0, unanswered: 0 };
  const surprises = [];
  const underWay = new Set();

  async function attempt(request, account) {
    const token = account?.token;
    const reply = await sendRequest(dice.pick(servers).url, { ...request, token }).catch(
      () => null,
    );
    if (!reply) tally.unanswered += 1;
    else if (reply.status === 503) tally.unavailable += 1;
    else if (reply.status >= 500) surprises.push(`${request.path} answered ${reply.status}`);
    else if (reply.status === 401 && account) await renew(account, token);
    else if (!dice.chance(REPLIES_LOST)) return reply;
    return null;
  }

  async function untilAnswered(request, account) {
    const deadline = performance.now() + GIVE_UP_AFTER;
    while (performance.now() < deadline) {
      const reply = await attempt(request, account);
      if (reply) return reply;
      tally.repeats += 1;
      await sleep(RETRY_AFTER);
    }
    throw new Error(`${request.path} got no answer in ${GIVE_UP_AFTER / 1000} s.`);
  }

  /** Replaces a refused token. Calls that find out together share one refresh. */
  async function renew(account, refusedToken) {
    if (account.token !== refusedToken) return;
    const body = { refreshToken: account.refreshToken };
    account.renewal ??= ok(untilAnswered({ method: 'POST', path: '/auth/refresh', body })).then(
      ({ accessToken, refreshToken }) =>
        Object.assign(account, { token: accessToken, refreshToken, renewal: null }),
    );
    await account.renewal;
  }

  async function exchange(account, method, path, body) {
    const request = { method, path, body, headers: { 'Idempotency-Key': randomUUID() } };
    const twice = method === 'POST' && dice.chance(SENT_TWICE);
    const [reply, twin = reply] = await Promise.all(
      (twice ? [request, request] : [request]).map((copy) => untilAnswered(copy, account)),
    );
    tally.answered += 1;
    tally.repeats += Number(twice);
    // Two copies may straddle a change that turns a refusal into a success, but make one record.
    if (reply.status >= 300) return twin;
    if (twin.status < 300 && twin.body?.id !== reply.body?.id) {
      surprises.push(`${path} made two records under one key`);
    }
    return reply;
  }

  function call(...args) {
    const reply = exchange(...args).finally(() => underWay.delete(reply));
    underWay.add(reply);
    return reply;
  }

  const as = (account) => ({
    get: (path) => call(account, 'GET', path),
    post: (path, body) => call(account, 'POST', path, body),
    patch: (path, body) => call(account, 'PATCH', path, body),
  });
  return { as, renew, tally, surprises, underWay };
}
