import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAULTS } from './faults.js';
import { runSoak } from './runSoak.js';
import { withoutLock } from './withoutLock/hooks.js';

test('every claim holds through one fault of each kind', async () => {
  const kinds = Object.keys(FAULTS);
  const soaked = await runSoak({ faults: kinds.length, seed: 'short' });

  assert.deepEqual([...Object.values(soaked.violations).flat(), ...soaked.failedCalls], []);
  assert.deepEqual(Object.keys(soaked.struck).sort(), kinds.sort());
  for (const name of ['bookings', 'earnings', 'heardLive']) assert.ok(soaked.counts[name], name);
});

test('without the per-provider lock, the soak finds a slot over capacity', async () => {
  const { violations } = await runSoak({ faults: 0, seed: 'short', withoutLock: true });
  assert.notDeepEqual(violations['No slot is over capacity'], []);
});

test('taking out a lock that has been rewritten fails loudly', () => {
  assert.throws(() => withoutLock('queues.acquire(providerId, work)'), /The lock has changed/);
});
