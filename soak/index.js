import { randomInt } from 'node:crypto';

import { InvalidArgumentError, program } from 'commander';

import { runSoak } from './runSoak.js';

const EXAMPLES = 5;

function faultCount(text) {
  if (!/^[1-9]\d{0,2}$/.test(text)) throw new InvalidArgumentError('Give a number from 1 to 999.');
  return Number(text);
}

const options = program
  .name('npm run soak --')
  .description('Crashes servers and the database under traffic, then checks the books.')
  .option('--faults <count>', 'how many faults to cause', faultCount, 105)
  .option('--seed <text>', 'repeats the choices of an earlier run', String(randomInt(1e9)))
  .option('--without-lock', 'takes the per-provider lock out, so the soak must fail')
  .parse()
  .opts();

const list = (figures) =>
  Object.entries(figures)
    .map(([name, count]) => `${name} ${count}`)
    .join(', ');

console.log(`Seed ${options.seed}. Starting three database members and two servers...`);
const { struck, calls, counts, violations, failedCalls } = await runSoak({
  ...options,
  onFault: (number, name) => console.log(`${number}/${options.faults} ${name}`),
});

console.log(`\nFaults: ${list(struck)}\nCalls: ${list(calls)}\nRecords: ${list(counts)}`);
console.log(`Time: ${Math.round(process.uptime())} s\n`);
for (const [claim, found] of Object.entries(violations)) {
  console.log(found.length ? `FAILED ${claim} (${found.length} violations)` : `ok     ${claim}`);
  for (const violation of found.slice(0, EXAMPLES)) console.log(`       ${violation}`);
}
for (const line of failedCalls.slice(0, EXAMPLES)) console.log(line);
process.exitCode = Object.values(violations).flat().length ? 1 : 0;
