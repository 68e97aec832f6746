import * as fc from 'fast-check';

import { createInboxSync } from './inboxSync';

const PAGE = 3;
const tick = () => new Promise(setImmediate);

/** A server whose replies are read when asked for, but arrive only when the test lets them. */
function createWorld() {
  const world = { seq: 0, stored: 0, awake: true, announced: [], replies: [] };
  world.start = () =>
    createInboxSync({
      readPage({ after, cursor }) {
        const from = cursor ?? after;
        const length = Math.max(0, Math.min(PAGE, world.seq - from));
        const page = {
          items: Array.from({ length }, (_, index) => ({ seq: from + index + 1 })),
          nextCursor: from + length < world.seq ? from + length : null,
          lastSeq: world.seq,
        };
        return new Promise((resolve, reject) =>
          world.replies.push({ arrive: () => resolve(page), fail: reject }),
        );
      },
      place: { read: () => world.stored, write: (seq) => (world.stored = seq) },
      canAnnounce: () => world.awake,
      announce: (items) => world.announced.push(...items.map(({ seq }) => seq)),
    });
  world.sync = world.start();
  world.settle = async (work) => {
    for (await tick(); world.replies.length > 0; await tick()) world.replies.shift().arrive();
    await work;
  };
  return world;
}

const STEPS = {
  heard: (world) => world.sync.receive({ seq: ++world.seq }),
  lost: (world) => world.seq++,
  repeated: (world) => world.sync.receive({ seq: world.seq }),
  reconnect: (world) => world.sync.catchUp(),
  reply: (world) => world.replies.shift()?.arrive(),
  failure: (world) => world.replies.shift()?.fail(new Error('No reply')),
  sleepOrWake: (world) => (world.awake = !world.awake),
  restart: (world) => Object.assign(world, { sync: world.start(), replies: [] }),
};

test('whatever is lost, repeated or late, each is announced once and in order', async () => {
  const story = fc.array(fc.constantFrom(...Object.keys(STEPS)), { minLength: 10, maxLength: 60 });
  const property = fc.asyncProperty(story, async (steps) => {
    const world = createWorld();
    for (const step of steps) {
      Promise.resolve(STEPS[step](world)).catch(() => {});
      await tick();
    }
    world.awake = true;
    await world.settle(world.sync.catchUp());
    expect(world.announced).toEqual(Array.from({ length: world.seq }, (_, index) => index + 1));
  });
  await fc.assert(property, { seed: 5, numRuns: 300 });
});

test('a new sign-in skips the past, but not what arrives while it finds its place', async () => {
  const world = Object.assign(createWorld(), { seq: 40, stored: undefined });
  await world.settle(Promise.all([world.sync.catchUp(), STEPS.heard(world)]));
  expect(world.announced).toEqual([41]);
});

test('numbers that a restored server uses again are announced', async () => {
  const world = Object.assign(createWorld(), { seq: 4, stored: 9 });
  await world.settle(world.sync.catchUp());
  await STEPS.heard(world);
  expect(world.announced).toEqual([5]);
});
