// Preloaded by the npm scripts with `node --import`. It runs before any package is there.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { exitWithError, StartupError } from '../server/utils/StartupError.js';
import { ROOT, run } from './lib/run.js';

const STAMP = join(ROOT, 'node_modules', '.installed-from');

/** Installs the dependencies unless they already match the lockfile. */
async function ensureInstalled() {
  if (process.versions.node.localeCompare('20.19', 'en', { numeric: true }) < 0) {
    throw new StartupError(`This needs Node 20.19 or later, not ${process.versions.node}.`);
  }
  const lockfile = await readFile(join(ROOT, 'package-lock.json'));
  const wanted = createHash('sha256').update(lockfile).digest('hex');
  if (wanted === (await readFile(STAMP, 'utf8').catch(() => ''))) return;

  console.error('Installing dependencies...');
  const command = existsSync(join(ROOT, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  // An outer npm passes its own flags down, and none of them is meant for this checkout.
  const here = ['--prefix=.', '--global=false', '--dry-run=false', '--include=dev'];
  await run('npm', [...command, ...here], {
    shell: process.platform === 'win32',
    stdio: ['ignore', 2, 2],
  });
  await writeFile(STAMP, wanted);
}

await ensureInstalled().catch(exitWithError);
