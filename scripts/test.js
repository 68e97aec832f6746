import { availableParallelism } from 'node:os';

import { glob } from 'tinyglobby';

import { findMongod } from '../server/database/local/binary.js';
import { exitWithError, StartupError } from '../server/utils/StartupError.js';
import { findChromium } from './lib/chromium.js';
import { buildWeb, exportPhones } from './lib/expo.js';
import { nodeInBackground } from './lib/inBackground.js';
import { ROOT, run, runNode } from './lib/run.js';

const cores = availableParallelism();
const npm = (...args) => run('npm', ['--silent', ...args], { shell: process.platform === 'win32' });

async function nodeTests(folder, concurrency, filters) {
  const files = (await glob(`${folder}/**/*.test.js`, { cwd: ROOT }))
    .filter((file) => !filters.length || filters.some((word) => file.includes(word)))
    .sort();
  if (!files.length) throw new StartupError(`No test file in ${folder} matches.`);
  const flags = [`--test-concurrency=${concurrency}`, '--test-timeout=420000'];
  await runNode(['--test', '--test-reporter=spec', ...flags, ...files]);
}

const STEPS = {
  format: () => npm('exec', '--', 'prettier', '--check', '--log-level', 'warn', '.'),
  lint: () => npm('run', 'lint'),
  rules: (filters) => nodeTests('rules/test', cores, filters),
  async api(filters) {
    await findMongod();
    // These spend much of their time waiting for the database's disk.
    await nodeTests('server/test', cores + 1, filters);
  },
  soak: (filters) => nodeTests('soak', 1, filters),
  component: (filters) =>
    npm('test', '--workspace', 'mobile', '--', `--maxWorkers=${cores}`, ...filters),
  async export() {
    await exportPhones();
    await buildWeb();
  },
  async browser(filters) {
    await findMongod();
    await findChromium();
    await buildWeb();
    await nodeTests('e2e', Math.max(2, cores - 1), filters);
  },
};

const words = process.argv.slice(2);
const named = words.filter((word) => Object.hasOwn(STEPS, word));
const filters = words.filter((word) => !named.includes(word));
if (filters.length && !named.length) {
  const steps = Object.keys(STEPS).join(' | ');
  exitWithError(new StartupError(`Usage: npm test -- [${steps}] [part of a file name]`));
}

// In a whole run, the slow export starts first and is only waited for in its turn.
if (!named.length) STEPS.export = nodeInBackground(['scripts/test.js', 'export']);

const results = [];
for (const name of named.length ? named : Object.keys(STEPS)) {
  console.log(`\n== ${name}`);
  const started = performance.now();
  const passed = await STEPS[name](filters).then(
    () => true,
    (error) => console.error(error instanceof StartupError ? error.message : error),
  );
  results.push({ name, passed, seconds: Math.round((performance.now() - started) / 1000) });
}
console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'ok    ' : 'FAILED'} ${name.padEnd(10)} ${seconds} s`);
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
