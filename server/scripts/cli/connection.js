import { CommandError } from './CommandError.js';
import { forgetSession, readSession, writeSession } from './session.js';

const DEFAULT_SERVER = 'http://127.0.0.1:4000';
const TIMEOUT_MS = 60_000;

function serverOrigin(typed) {
  const url = typed.includes('://') ? typed : `http://${typed}`;
  if (!/^https?:/i.test(url) || !URL.canParse(url)) {
    throw new CommandError(`"${typed}" is not a server address such as ${DEFAULT_SERVER}.`);
  }
  return new URL(url).origin;
}

/** A path whose values stay one segment each, whatever was typed. */
export const path = (parts, ...values) => String.raw(parts, ...values.map(encodeURIComponent));

/** The API as one signed-in parent or operator. */
export async function openConnection(role, options) {
  const stored = await readSession(options.session);
  const server = serverOrigin(options.server || stored?.server || DEFAULT_SERVER);
  // Tokens go only to the server that issued them.
  let session = stored?.server === server && stored.role === role ? stored : {};
  let serverTime;

  const notSignedIn = () =>
    new CommandError(`Not signed in to ${server}: run sign-in with your phone or e-mail.`, {
      code: 'unauthenticated',
    });

  async function send(method, route, { body, token, headers }) {
    const isJson = body && !(body instanceof FormData);
    const reply = await fetch(server + route, {
      method,
      headers: {
        'Accept-Language': options.language,
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error) => {
      const cause = error.cause?.code ?? error.message;
      throw new CommandError(`No answer from ${server} (${cause}). Is the server running?`, {
        code: 'unreachable',
      });
    });
    serverTime = Number(reply.headers.get('X-Server-Time'));
    return reply;
  }

  async function resultOf(reply) {
    const isJson = reply.headers.get('Content-Type')?.includes('json');
    if (reply.status === 204) return {};
    if (reply.ok) return isJson ? reply.json() : reply.blob();
    const { error } = isJson ? await reply.json() : {};
    throw new CommandError(
      error?.message ?? `${server} answered ${reply.status}.`,
      error ?? { code: 'failed' },
    );
  }

  async function keep({ accessToken, refreshToken }) {
    session = { server, role, accessToken, refreshToken };
    await writeSession(options.session, session);
  }

  async function call(method, route, body) {
    if (!session.refreshToken) throw notSignedIn();
    const key = method === 'POST' && !(body instanceof FormData) && options.idempotencyKey;
    const headers = key ? { 'Idempotency-Key': encodeURIComponent(key) } : {};
    const attempt = () => send(method, route, { body, headers, token: session.accessToken });
    const reply = await attempt();
    if (reply.status !== 401) return resultOf(reply);

    const { refreshToken } = session;
    const renewal = await send('POST', '/auth/refresh', { body: { refreshToken } });
    if (renewal.status === 401) throw notSignedIn();
    await keep(await resultOf(renewal));
    return resultOf(await attempt());
  }

  const postSignedOut = async (route, body) => resultOf(await send('POST', route, { body }));

  function get(route, query = {}) {
    const given = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    return call('GET', given.size ? `${route}?${given}` : route);
  }

  async function getAll(route, query) {
    const page = await get(route, { ...query, limit: 100 });
    while (page.nextCursor) {
      const next = await get(route, { ...query, limit: 100, cursor: page.nextCursor });
      page.items.push(...next.items);
      page.nextCursor = next.nextCursor;
    }
    return page;
  }

  return {
    role,
    get,
    getAll,
    /** One page, or every page with `--all`. */
    list: (route, { all, limit, cursor }, query) =>
      all ? getAll(route, query) : get(route, { ...query, limit, cursor }),
    post: (route, body = {}) => call('POST', route, body),
    put: (route, body) => call('PUT', route, body),
    patch: (route, body) => call('PATCH', route, body),
    postSignedOut,
    keep,
    async signOut() {
      const { refreshToken } = session;
      if (!refreshToken) throw notSignedIn();
      await postSignedOut('/auth/logout', { refreshToken });
      await forgetSession(options.session);
    },
    /** The server's clock at its latest reply. */
    now: () => serverTime,
  };
}
