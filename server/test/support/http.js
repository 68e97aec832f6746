import assert from 'node:assert/strict';

const isJsonBody = (body) => body !== undefined && !(body instanceof FormData);

async function readBody(reply) {
  const type = reply.headers.get('content-type') ?? '';
  const bytes = Buffer.from(await reply.arrayBuffer());
  if (!bytes.length) return undefined;
  if (type.includes('json')) return JSON.parse(bytes.toString());
  return type.startsWith('text/') ? bytes.toString() : bytes;
}

/**
 * One call, as `{status, body, headers}` with lower-case header names. `body` goes as JSON unless
 * it is FormData; `raw` goes untouched. The reply's body is parsed JSON, text or a Buffer.
 */
export async function sendRequest(url, { method, path, body, raw, token, language, headers }) {
  const sent = new Headers({
    ...((isJsonBody(body) || raw) && { 'Content-Type': 'application/json' }),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(language && { 'Accept-Language': language }),
  });
  new Headers(headers).forEach((value, name) => sent.set(name, value));
  const reply = await fetch(url + path, {
    method,
    headers: sent,
    body: raw ?? (isJsonBody(body) ? JSON.stringify(body) : body),
    redirect: 'manual',
  });
  return {
    status: reply.status,
    body: await readBody(reply),
    headers: Object.fromEntries(reply.headers),
  };
}

/** `get(path, options)`, `delete(path, options)` and `post`, `put`, `patch(path, body, options)`. */
export function httpMethods(send) {
  const bare = (method) => (path, options) => send({ method, path, ...options });
  const withBody = (method) => (path, body, options) => send({ method, path, body, ...options });
  return {
    get: bare('GET'),
    delete: bare('DELETE'),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
  };
}

/** The body of a call that must succeed: `await ok(provider.get('/wallet'))`. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** The `error` of a call that must be refused with this status and, if given, this code. */
export async function refused(call, status, code) {
  const reply = await call;
  assert.equal(reply.status, status, `Got ${reply.status} ${JSON.stringify(reply.body)}`);
  if (code) assert.equal(reply.body.error.code, code);
  return reply.body.error;
}

/** Every item of a list, following its cursors. */
export async function allItems(client, path) {
  const items = [];
  const [route, query] = path.split('?');
  const params = new URLSearchParams(query ?? 'limit=100');
  for (;;) {
    const page = await ok(client.get(`${route}?${params}`));
    items.push(...page.items);
    if (!page.nextCursor) return items;
    params.set('cursor', page.nextCursor);
  }
}

/** Calls that must each get the 503 of a database that cannot answer. */
export const allUnavailable = (calls) =>
  Promise.all(calls.map((call) => refused(call, 503, 'unavailable')));
