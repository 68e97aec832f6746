import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { badJson, badTexts, faultyBodies, faultyFiles, pick } from './support/badValues.js';
import { callOperation, fingerprintDatabase, readContract } from './support/contract.js';
import { launchServer, ok } from './support/index.js';
import { assertReconciled } from './support/money.js';
import { prepareCalls } from './support/sampleCalls.js';
import { buildWorld } from './support/world.js';

const server = await launchServer({ nodeArgs: ['--max-old-space-size=128'] });
after(() => server.stop());
const world = await buildWorld(server);
const calls = await prepareCalls(world, await readContract(server));

const inPath = (text) => `x${new URLSearchParams({ text }).toString().slice('text='.length)}`;

/** The valid call with one fault each: in its path, a query parameter, a header or its body. */
async function faultyCalls(operation, call) {
  const { method, requestBody, parametersIn } = operation;
  const faults = call.id ? ['%ff', ...pick(badTexts).map(inPath)].map((id) => ({ id })) : [];
  for (const { name } of parametersIn('query')) {
    const queries = [`${name}[$ne]=1`, `${name}=1&${name}=2`];
    queries.push(...pick(badTexts).map((text) => ({ ...call.query, [name]: text })));
    faults.push(...queries.map((query) => ({ query })));
  }
  if (call.body instanceof FormData) {
    faults.push(...(await faultyFiles()).map((body) => ({ body })));
  } else if (method !== 'GET') {
    const { properties = {} } = requestBody?.content['application/json'].schema ?? {};
    const bodies = faultyBodies(call.body ?? {}, Object.keys(properties));
    faults.push(...['{"cut":', ...bodies].map((raw) => ({ raw })));
  }
  faults.push({ headers: { 'Accept-Language': ';q=,*;;__proto__', Range: 'bytes=9-1,x' } });
  return faults.map((fault) => ({ ...call, ...fault }));
}

/** `attempt` resolves to whether it was refused. Some faults are harmless, and may succeed. */
async function assertRefusalsChangeNothing(inputs, attempt) {
  let before = await fingerprintDatabase(server);
  let refusals = 0;
  for (const input of inputs) {
    const wasRefused = await attempt(input);
    const now = await fingerprintDatabase(server);
    if (wasRefused) assert.deepEqual(now, before, JSON.stringify(input.raw ?? input.id));
    refusals += wasRefused;
    before = now;
  }
  assert.ok(refusals > 0);
}

test('no read fails on bad input or changes anything', async () => {
  const { auditentries, ...before } = await fingerprintDatabase(server);
  for (const [operation, call] of calls.filter(([{ method }]) => method === 'GET')) {
    const faulty = await faultyCalls(operation, call);
    await Promise.all(faulty.map((each) => callOperation(server, operation, each)));
  }
  // An operator's successful reads are on record.
  assert.deepEqual(
    await fingerprintDatabase(server).then(({ auditentries, ...rest }) => rest),
    before,
  );
});

for (const [operation, call] of calls.filter(([{ method }]) => method !== 'GET')) {
  test(`${operation.name} refuses bad input as documented and changes nothing`, async () =>
    assertRefusalsChangeNothing(
      await faultyCalls(operation, call),
      async (faulty) => (await callOperation(server, operation, faulty)).status >= 400,
    ));
}

// The client's own encoder cannot write the deepest values, so the frames are made by hand.
let acks = 0;
function askRaw(socket, name, raw) {
  const id = (acks += 1);
  return new Promise((resolve) => {
    const onMessage = (frame) => {
      if (!frame.startsWith(`3${id}[`)) return;
      socket.io.engine.off('message', onMessage);
      resolve(JSON.parse(frame.slice(`3${id}`.length))[0]);
    };
    socket.io.engine.on('message', onMessage).write(`2${id}["${name}",${raw}]`);
  });
}

const { conversationId, message } = world;
for (const [name, payload] of Object.entries({
  'message:send': { conversationId, clientId: 'live', text: 'Hello', imageUrl: null },
  'message:read': { conversationId, upToId: message.id },
})) {
  test(`${name} refuses bad input and changes nothing`, async () => {
    const socket = await world.provider.connect();
    socket.emit(name).emit(name, Buffer.from('bytes')).emit('no such event', payload);
    const inputs = faultyBodies(payload, [], 4).map((raw) => ({ raw }));
    await assertRefusalsChangeNothing(inputs, async ({ raw }) => {
      const { error } = await askRaw(socket, name, raw);
      assert.ok(!error || error.status < 500, raw.slice(0, 400));
      return Boolean(error);
    });
  });
}

test('a handshake with a bad token is refused, and one with a bad language is not', async () => {
  const shallow = pick(badJson, 3).filter((raw) => raw.length < 1000);
  for (const value of shallow.map((raw) => JSON.parse(raw))) {
    const refusal = ({ data }) => data.code === 'unauthenticated';
    await assert.rejects(world.parent.connect({ token: value }), refusal);
    (await world.parent.connect({ language: value })).close();
  }
});

test('afterwards the books agree, and the server has logged no failure', async () => {
  await ok(server.get('/health'));
  await assertReconciled(server);
  assert.deepEqual(
    server.logs.filter((line) => /"level":[456]0/.test(line)),
    [],
  );
});
