import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { LANGUAGES, translatorFor } from '../i18n/index.js';
import { callOperation, fingerprintDatabase, readContract } from './support/contract.js';
import { launchServer } from './support/index.js';
import { TEST_IBAN } from './support/money.js';
import { prepareCalls } from './support/sampleCalls.js';
import { thrownCodes } from './support/sources.js';
import { buildWorld } from './support/world.js';

const server = await launchServer({ env: { LOG_LEVEL: 'trace' } });
after(() => server.stop());
const operations = await readContract(server);
const world = await buildWorld(server);
const calls = await prepareCalls(world, operations);

async function assertUnchangedBy(work) {
  const before = await fingerprintDatabase(server);
  await work();
  assert.deepEqual(await fingerprintDatabase(server), before);
}

async function expectStatus(status, operation, call) {
  const reply = await callOperation(server, operation, call);
  assert.equal(reply.status, status, `${operation.name} as ${call.as?.role}`);
  return reply.body;
}

const forEachSignedInCall = (check) =>
  assertUnchangedBy(async () => {
    for (const [operation, call] of calls) if (operation.roles.length) await check(operation, call);
  });

test('only sign-in, signed links, health and the document need no token', () => {
  const open = operations.filter(({ roles }) => roles.length === 0).map(({ path }) => path);
  assert.deepEqual(open.filter((path) => !path.startsWith('/auth/')).sort(), [
    '/health',
    '/media/{id}/signed',
    '/openapi.json',
  ]);
  for (const { path, roles } of operations) {
    const [, role] = /^\/(parent|operator)\//.exec(path) ?? [];
    if (role) assert.deepEqual(roles, [role], path);
  }
});

test('every signed-in route refuses no token and each wrong role', () =>
  forEachSignedInCall(async (operation, call) => {
    await expectStatus(401, operation, { ...call, as: undefined });
    for (const [role, as] of Object.entries(world.strangers)) {
      if (!operation.roles.includes(role)) await expectStatus(403, operation, { ...call, as });
    }
  }));

test('someone else’s record is refused exactly like a missing one, and nothing changes', () =>
  forEachSignedInCall(async (operation, call) => {
    const { toStranger = call.id ? 404 : null } = call;
    if (toStranger === null) return;
    const missing =
      call.id && (await expectStatus(404, operation, { ...call, id: 'f'.repeat(24) }));
    for (const role of operation.roles) {
      // Operators share their records.
      if (role === 'operator' && call.as.role === role) continue;
      const body = await expectStatus(toStranger, operation, {
        ...call,
        as: world.strangers[role],
      });
      if (missing && toStranger === 404) assert.deepEqual(body, missing);
    }
  }));

for (const [operation, call] of calls) {
  const takesKey = operation.parametersIn('header').length > 0;
  test(`${operation.name} answers as documented${takesKey ? ', and acts once for a key' : ''}`, async () => {
    const status = Number(Object.keys(operation.responses)[0]);
    const keyed = { ...call, headers: { 'Idempotency-Key': operation.operationId } };
    const first = await expectStatus(status, operation, keyed);
    if (!takesKey) return;
    await assertUnchangedBy(async () =>
      assert.deepEqual(await expectStatus(status, operation, keyed), first),
    );
  });
}

test('after all those changes, every read still answers each role as documented', async () => {
  for (const [operation, call] of calls.filter(([{ method }]) => method === 'GET')) {
    for (const role of operation.roles.filter((each) => each !== 'operator' || !call.id)) {
      await expectStatus(200, operation, { ...call, as: world[role], language: 'ar' });
    }
  }
});

test('a part of a file is a documented reply', async () => {
  for (const [operation, call] of calls.filter(([{ name }]) => name.startsWith('GET /media/'))) {
    await expectStatus(206, operation, { ...call, headers: { Range: 'bytes=0-9' } });
  }
});

test('query parameters are documented with the types that they stand for', () => {
  const inbox = operations.find(({ name }) => name === 'GET /notifications').parametersIn('query');
  assert.deepEqual(Object.fromEntries(inbox.map(({ name, schema }) => [name, schema.type])), {
    limit: 'integer',
    cursor: 'string',
    after: 'integer',
    unread: 'boolean',
  });
  assert.deepEqual(inbox[0].schema, { type: 'integer', minimum: 1, maximum: 100, default: 20 });
});

test('every error code that is thrown is documented, and has a message in both languages', async () => {
  const responses = operations.flatMap((operation) => Object.values(operation.responses));
  const documented = new Set(responses.flatMap((response) => response['x-codes'] ?? []));
  const thrown = await thrownCodes();
  assert.ok(thrown.length > 40);
  const ofNoRoute = ['internal', 'too_many_connections'];
  assert.deepEqual(
    thrown.filter((code) => !documented.has(code)),
    ofNoRoute,
  );
  for (const code of [...documented, ...ofNoRoute]) {
    for (const language of LANGUAGES) {
      assert.notEqual(translatorFor(language)(`errors.${code}`, { defaultValue: '' }), '', code);
    }
  }
});

test('the fullest log of all that holds no token, code, IBAN, contact or child data', () => {
  const log = server.logs.join('\n');
  assert.match(log, /"path":"\/bank-accounts"/);
  assert.doesNotMatch(log, /eyJ[\w-]+\./);

  const { id, parentId, createdAt, ...child } = world.parent.children[1];
  for (const secret of [TEST_IBAN, world.provider.target, ...Object.values(child)]) {
    assert.ok(!log.includes(secret), secret);
  }
  const codes = server.texts.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
  assert.ok(codes.length > 10);
  assert.doesNotMatch(log, new RegExp(`(?<!"pid":)\\b(${codes.join('|')})\\b`));
});
