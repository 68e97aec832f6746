import { parseArgs } from 'node:util';

import { launchServer } from '../support/index.js';
import { simulate } from './simulate.js';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, steps: { type: 'string', default: '10000' } },
});
const steps = Number(values.steps);
if (!Number.isInteger(steps) || steps < 1) throw new Error('--steps takes a whole number above 0');

const server = await launchServer();
try {
  const tally = await simulate(server, { seed: values.seed, steps });
  console.table(Object.fromEntries(Object.entries(tally).sort()));
  console.log(`Seed ${values.seed}: the server and the model agreed on all ${steps} steps.`);
} finally {
  await server.stop();
}
