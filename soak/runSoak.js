import { setTimeout as sleep } from 'node:timers/promises';

import { DAY, eventually, HOUR, ok } from '../server/test/support/index.js';
import { createCaller } from './caller.js';
import { createDice } from './dice.js';
import { FAULTS } from './faults.js';
import { startListener } from './listener.js';
import { PROOFS, undelivered } from './proofs.js';
import { setStage } from './stage.js';
import { createTraffic } from './traffic.js';

const PEOPLE_AT_ONCE = 8;
const CALLS_BETWEEN_FAULTS = 60;
const CALLS_AFTER_FAULTS = 200;
// An Idempotency-Key lasts 24 hours, so a call may span one jump but not two.
const CLOCK_JUMP = 22 * HOUR;
const COLLECTIONS = [
  'providers',
  'bookings',
  'messages',
  'settlements',
  'transactions',
  'notifications',
];

async function strike(world, { faults, onFault }) {
  const { caller, clock, dice } = world;
  const struck = {};
  let round = [];
  let spanningAJump = [];

  async function letCallsThrough(count) {
    const target = caller.tally.answered + count;
    await eventually(() => caller.tally.answered >= target, { timeout: 90_000 });
  }

  for (let number = 1; number <= faults; number += 1) {
    await letCallsThrough(CALLS_BETWEEN_FAULTS);
    await Promise.all(spanningAJump);
    // The fault then meets the expiries and releases that the jump made due.
    await clock.advance(CLOCK_JUMP);
    spanningAJump = [...caller.underWay];
    await letCallsThrough(CALLS_BETWEEN_FAULTS / 2);
    if (round.length === 0) round = dice.shuffle(Object.keys(FAULTS));
    const name = round.pop();
    onFault?.(number, name);
    await FAULTS[name](world);
    struck[name] = (struck[name] ?? 0) + 1;
  }
  await letCallsThrough(CALLS_AFTER_FAULTS);
  return struck;
}

/** Runs `during` while people go about their errands, each of which is then seen to its end. */
async function underTraffic(traffic, seed, during) {
  let open = true;
  const people = Array.from({ length: PEOPLE_AT_ONCE }, async (_, person) => {
    const dice = createDice(seed, `person ${person}`);
    while (open) await Promise.all([traffic.runErrand(dice), sleep(10)]);
  });
  const [result] = await Promise.all([during().finally(() => (open = false)), ...people]);
  return result;
}

/** Moves past every release and waits for due work. What stays undone is for the proofs to name. */
async function readFinalState({ database, clock, listeners, caller, staff }) {
  const db = database.client.db();
  const read = (name) => db.collection(name).find().toArray();
  const settle = (check) => eventually(check, { timeout: 30_000, interval: 200 }).catch(() => {});
  const noneLeft = async (name, filter) => !(await db.collection(name).findOne(filter));
  const delivered = async () =>
    !undelivered({ listeners, notifications: await read('notifications') }).length;

  // The jump ends every socket, and catching up would then hide what one of them had skipped.
  const fellSilent = !(await settle(delivered));

  await clock.advance(4 * DAY);
  await settle(() => noneLeft('transactions', { balanceBucket: 'pending' }));
  await settle(() => noneLeft('bookings', { status: 'requested' }));
  await settle(delivered);
  const reconciliation = await ok(caller.as(staff).get('/operator/reconciliation'));
  const stored = await Promise.all(COLLECTIONS.map(async (name) => [name, await read(name)]));
  return { ...Object.fromEntries(stored), reconciliation, fellSilent };
}

async function soak(options, defer) {
  const stage = await setStage(options, defer);
  const dice = createDice(options.seed, 'faults');
  const network = createDice(options.seed, 'network');
  const caller = createCaller(stage.servers, network);
  const listeners = [...stage.providers, ...stage.parents].map((account) =>
    startListener(account, { ...stage, caller, dice: network }),
  );
  defer(() => Promise.all(listeners.map((listener) => listener.stop())));
  const world = { ...stage, dice, caller, listeners };
  const traffic = createTraffic(world);

  const struck = await underTraffic(traffic, options.seed, () => strike(world, options));
  const { acknowledged } = traffic;
  const state = {
    ...(await readFinalState(world)),
    acknowledged,
    listeners,
    surprises: caller.surprises,
  };
  return {
    struck,
    calls: caller.tally,
    counts: {
      acknowledgedWrites: Object.values(acknowledged).flat().length,
      bookings: state.bookings.length,
      earnings: state.transactions.filter(({ type }) => type === 'earning').length,
      settlements: state.settlements.length,
      notifications: state.notifications.length,
      heardLive: listeners.reduce((total, { live }) => total + live, 0),
    },
    violations: Object.fromEntries(
      Object.entries(PROOFS).map(([claim, prove]) => [claim, prove(state)]),
    ),
    failedCalls: stage.servers.flatMap(({ logs }) =>
      logs.filter((line) => line.includes('A call failed')),
    ),
  };
}

/** One soak of `faults` faults. `violations` maps each claim to what contradicts it. */
export async function runSoak(options) {
  const cleanups = [];
  try {
    return await soak(options, (cleanup) => cleanups.unshift(cleanup));
  } finally {
    for (const cleanup of cleanups) await cleanup();
  }
}
