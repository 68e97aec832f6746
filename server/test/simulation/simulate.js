import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  adjustBalance,
  assertReconciled,
  fundedProvider,
  HOUR,
  MINUTE,
  operator,
  parentWithChildren,
} from '../support/index.js';
import { checkBooks, checkWallet } from './audit.js';
import { drawCall, SEND, takesKey } from './calls.js';
import { APPLY, isPending, minimumOf, newBooks } from './model.js';

const AUDIT_EVERY = 100;
const TERMS = [
  { currency: 'SAR', rate: 3030, capacity: 1, timeZone: 'Asia/Riyadh' },
  { currency: 'KWD', rate: 12625, capacity: 3, timeZone: 'Africa/Cairo' },
  { currency: 'JPY', rate: 1777, capacity: 2, timeZone: 'Asia/Tokyo' },
];

function diceFor(seed) {
  let throws = 0;
  function between(low, high) {
    const digest = createHash('sha256')
      .update(`${seed} ${(throws += 1)}`)
      .digest();
    return low + (digest.readUIntBE(0, 6) % (high - low + 1));
  }
  return { between, pick: (choices) => choices[between(0, choices.length - 1)] };
}

const outcomeOf = ({ status, body }) => (status < 300 ? 'ok' : body.error.code);

/** The books after calls made at once. Their outcomes must be those of one order or the other. */
function explain(books, calls, replies, now) {
  const outcomes = replies.map(outcomeOf);
  for (const order of [[...calls.keys()], [...calls.keys()].reverse()]) {
    const after = calls.length > 1 ? structuredClone(books) : books;
    const expected = [];
    for (const index of order) {
      expected[index] = APPLY[calls[index].kind](after, calls[index], now, replies[index].body.id);
    }
    if (isDeepStrictEqual(outcomes, expected)) return after;
  }
  return assert.fail(`The model cannot explain ${JSON.stringify({ calls, outcomes })}`);
}

/** Goes to either side of a release, or some minutes or hours ahead. */
function drawJump(books, now, { between, pick }) {
  const next = books.rows.find((row) => isPending(row, now));
  const roll = between(1, 10);
  if (next && roll === 1) return next.at + 72 * HOUR - pick([0, 1]);
  return now + (roll === 2 ? between(1, 80) * HOUR : between(1, 180) * MINUTE);
}

async function openShops(server) {
  const peers = [server, await server.sibling()];
  const people = { parent: await parentWithChildren(server, 3), staff: await operator(server) };
  const shops = [];
  for (const { rate, ...terms } of TERMS) {
    const provider = await fundedProvider(server, 0, { baseHourlyRate: rate, ...terms });
    const through = (peer) =>
      Object.fromEntries(
        Object.entries({ ...people, provider }).map(([role, it]) => [
          role,
          { ...it, ...it.via(peer) },
        ]),
      );
    shops.push({ provider, doors: peers.map(through), books: newBooks({ rate, ...terms }) });
  }
  return shops;
}

/**
 * Takes random steps through two server processes, and after each holds the wallet to the model.
 * Resolves to how often each kind of step and outcome came up.
 */
export async function simulate(server, { seed, steps }) {
  const dice = diceFor(seed);
  const shops = await openShops(server);
  const tally = {};
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  let now = Math.ceil(server.clock.now() / HOUR) * HOUR;
  await server.clock.freeze(now);
  for (const { provider, books } of shops) {
    const opening = { type: 'adjustment', amount: 4 * minimumOf(books) };
    await adjustBalance(provider, opening.amount);
    APPLY.adjust(books, opening, now);
  }

  async function takeStep(shop, step) {
    const manner = dice.pick(['jump', 'parallel', 'repeat', ...Array(7).fill('single')]);
    count(manner);
    if (manner === 'jump') return server.clock.freeze((now = drawJump(shop.books, now, dice)));

    const first = drawCall(shop.books, now, dice);
    const second = dice.pick([first, drawCall(shop.books, now, dice)]);
    // Two moves succeed in either order, which leaves the model no way to tell the zone.
    const calls = manner === 'parallel' && first.kind !== 'moveHouse' ? [first, second] : [first];
    const door = dice.between(0, 1);
    const send = (call, index, key = `${step}-${index}`) =>
      SEND[call.kind](shop.doors[(door + index) % 2], call, {
        headers: { 'Idempotency-Key': key },
      });

    const replies = await Promise.all(calls.map((call, index) => send(call, index)));
    shop.books = explain(shop.books, calls, replies, now);
    calls.forEach((call, index) =>
      count(`${call.action ?? call.kind}: ${outcomeOf(replies[index])}`),
    );
    if (manner === 'repeat' && takesKey(first)) {
      const again = await send(first, 1, `${step}-0`);
      assert.deepEqual(
        [outcomeOf(again), again.body.id],
        [outcomeOf(replies[0]), replies[0].body.id],
      );
    }
  }

  for (let step = 1; step <= steps; step += 1) {
    const shop = dice.pick(shops);
    try {
      await takeStep(shop, step);
      await checkWallet(dice.pick(shop.doors).provider, shop.books, now);
      if (step % AUDIT_EVERY > 0 && step < steps) continue;
      for (const { provider, books } of shops) await checkBooks(provider, books, now);
      await assertReconciled(server);
    } catch (cause) {
      throw new Error(`Seed ${seed} failed at step ${step}`, { cause });
    }
  }
  return tally;
}
