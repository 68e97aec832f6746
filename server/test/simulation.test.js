import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { simulate } from './simulation/simulate.js';
import { launchServer } from './support/index.js';

const server = await launchServer();
after(() => server.stop());

test('random calls, repeats, races and clock jumps agree with a plain model', async () => {
  const tally = await simulate(server, { seed: 'short', steps: 250 });
  for (const name of ['complete: ok', 'settle: ok', 'adjust: ok']) {
    assert.ok(tally[name] > 0, `The run never came to ${name}`);
  }
});
