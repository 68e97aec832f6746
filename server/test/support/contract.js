import assert from 'node:assert/strict';

import * as z from 'zod';

import { ok, sendRequest } from './http.js';

/** The operations of the served OpenAPI document, each with a `check(reply)` against it. */
export async function readContract(server) {
  const document = await ok(server.get('/openapi.json'));
  const local = JSON.stringify(document).replaceAll('#/components/schemas/', '#/$defs/');
  const { paths, components } = JSON.parse(local);
  const readers = new Map();

  function assertFits(schema, value, label) {
    if (!readers.has(schema)) {
      readers.set(schema, z.fromJSONSchema({ ...schema, $defs: components.schemas }));
    }
    const { error } = readers.get(schema).safeParse(value);
    if (error) assert.fail(`${label} differs from its schema:\n${z.prettifyError(error)}`);
  }

  const checkAgainst = (responses) => (reply, label) => {
    const { status, body, headers } = reply;
    const documented = responses[status];
    assert.ok(documented, `${label}: undocumented ${status} ${JSON.stringify(body)}`);
    if (!documented.content) return;

    const [[type, { schema }]] = Object.entries(documented.content);
    assert.ok(type === '*/*' || headers['content-type'].startsWith(type), label);
    if (type === 'application/json') assertFits(schema, body, label);
    if (status < 400) return;
    const { code, message } = body.error;
    assert.ok(documented['x-codes'].includes(code), `${label}: undocumented ${status} ${code}`);
    assert.doesNotMatch(message, /^$|^(errors|problems)\.|{{/, label);
  };

  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      roles: operation.tags.filter((tag) => tag !== 'public'),
      parametersIn: (place) => (operation.parameters ?? []).filter((each) => each.in === place),
      check: checkAgainst(operation.responses),
    })),
  );
}

/** Makes a call `{as, id, query, body, raw, headers}` and holds its reply to the document. */
export async function callOperation(server, operation, { as, id, query, ...request }) {
  const path = `${operation.path.replace(/{\w+}/, () => id)}?${new URLSearchParams(query)}`;
  const { method } = operation;
  const token = await as?.freshToken();
  const reply = await sendRequest(server.url, { method, path, token, ...request });
  operation.check(reply, `${method} ${path.slice(0, 200)} ${request.raw?.slice(0, 400) ?? ''}`);
  return reply;
}

// Sign-in counts refused tries too, and jobs send texts and purge files at their own pace.
const RESTLESS = /^(codelimits|wrongtries|signincodes|outgoingtexts|media|fs\..+)$/;

/** A value that differs whenever a stored record does. The server's clock must be frozen. */
export async function fingerprintDatabase({ db, clock }) {
  const kept = { purgeAt: { $not: { $lte: new Date(clock.now()) } } };
  const [{ collections }, media] = await Promise.all([
    db.command({ dbHash: 1 }),
    db.collection('media').find(kept).sort('_id').toArray(),
  ]);
  const settled = Object.entries(collections).filter(([name]) => !RESTLESS.test(name));
  return { ...Object.fromEntries(settled), media };
}
