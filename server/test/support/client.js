import { DAY, MINUTE } from './clock.js';
import { eventually } from './eventually.js';
import { httpMethods, ok, sendRequest } from './http.js';
import { connectSocket } from './socket.js';

const RENEW_ACCESS_AFTER = 14 * MINUTE;
const SIGN_IN_AGAIN_AFTER = 59 * DAY;

let phonesIssued = 0;

/** A valid Saudi mobile number that this process has not used yet. */
export const newPhone = () => `+96655${String((phonesIssued += 1)).padStart(7, '0')}`;

/** The sign-in code in the first text to `target` from position `since` of `server.texts` on. */
export const sentCode = (server, target, since = 0) =>
  eventually(() =>
    server.texts
      .slice(since)
      .filter(({ to }) => to === target)
      .map(({ text }) => text.match(/(?<!\d)\d{6}(?!\d)/)?.[0])
      .find(Boolean),
  );

async function tokensByCode(server, role, target) {
  const since = server.texts.length;
  const body = { [target.includes('@') ? 'email' : 'phone']: target, role };
  let reply = await server.post('/auth/otp/request', body);
  if (reply.status === 429) {
    await server.clock.advance(MINUTE);
    reply = await server.post('/auth/otp/request', body);
  }
  await ok(reply);
  const code = await sentCode(server, target, since);
  return ok(server.post('/auth/otp/verify', { target, code, role }));
}

/**
 * Signs in through the real routes, as a new phone unless `target` (E.164 or lower-case e-mail) is
 * given. Signing one target in twice within a minute moves the clock past the resend pause.
 * The client renews its tokens when the clock says that they are old, and never hides a 401.
 */
export async function signIn(server, role = 'provider', target = newPhone()) {
  const client = { role, target };
  let issuedAt;
  let renewal;

  function keep({ accessToken, refreshToken }) {
    Object.assign(client, { token: accessToken, refreshToken });
    issuedAt = server.clock.now();
  }

  async function renew(age) {
    if (age >= SIGN_IN_AGAIN_AFTER) return keep(await tokensByCode(server, role, target));
    const reply = await server.post('/auth/refresh', { refreshToken: client.refreshToken });
    if (reply.status === 200) keep(reply.body);
  }

  async function freshToken() {
    const age = server.clock.now() - issuedAt;
    if (age >= RENEW_ACCESS_AFTER) {
      await (renewal ??= renew(age).finally(() => (renewal = undefined)));
    }
    return client.token;
  }

  const callsTo = (peer) => ({
    ...httpMethods(async (call) => sendRequest(peer.url, { token: await freshToken(), ...call })),
    connect: async (auth) => connectSocket(peer, { token: await freshToken(), ...auth }),
  });

  const first = await tokensByCode(server, role, target);
  keep(first);
  return Object.assign(client, callsTo(server), {
    id: first.accountId,
    isNew: first.isNew,
    server,
    freshToken,
    /** The same account's calls and socket, through a sibling process. */
    via: callsTo,
  });
}
