import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import lockfile from 'proper-lockfile';
import { glob } from 'tinyglobby';

import { ROOT, runNode } from './run.js';

const MOBILE = join(ROOT, 'mobile');
const WEB_BUILD = join(MOBILE, 'dist');
const SCRATCH = join(MOBILE, '.expo', 'export');
const STAMP = '.built-from';

export const runExpo = (args, { env, ...options } = {}) =>
  runNode([createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli'), ...args], {
    cwd: MOBILE,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

// Two exports at once would overwrite each other's NativeWind cache.
async function oneAtATime(work) {
  await mkdir(SCRATCH, { recursive: true });
  const retries = { retries: 1800, factor: 1, minTimeout: 500 };
  const release = await lockfile.lock(SCRATCH, { realpath: false, stale: 20_000, retries });
  return work().finally(release);
}

const exportTo = (flags, env) =>
  runExpo(['export', '--output-dir', SCRATCH, ...flags], { env, stdio: ['ignore', 2, 2] });

async function sourceHash() {
  const files = await glob(['package-lock.json', 'mobile/**', 'rules/**'], {
    cwd: ROOT,
    ignore: ['**/node_modules', '**/*.test.*', '*/test', 'mobile/{dist,android,ios}'],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex');
}

/** Builds the web app into mobile/dist, unless that was built from these same sources. */
export async function buildWeb() {
  const wanted = await sourceHash();
  const isFresh = async () =>
    wanted === (await readFile(join(WEB_BUILD, STAMP), 'utf8').catch(() => ''));
  if (await isFresh()) return;
  await oneAtATime(async () => {
    if (await isFresh()) return;
    console.error('Building the web app (a minute or two the first time)...');
    // This build talks to the server that serves it, whatever a phone build is pointed at.
    await exportTo(['--platform', 'web'], { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: undefined });
    await writeFile(join(SCRATCH, STAMP), wanted);
    await rm(WEB_BUILD, { recursive: true, force: true });
    await rename(SCRATCH, WEB_BUILD);
  });
}

/**
 * Bundles for phones, which catches imports that only the web accepts. Resolves to each platform's
 * `{bundle, bytes, assets}`, where an asset is `{path, ext}`.
 */
export function exportPhones(platforms = ['ios', 'android']) {
  // The Hermes compiler ships no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  return oneAtATime(async () => {
    await exportTo([...platforms.flatMap((name) => ['--platform', name]), ...bytecode]);
    const { fileMetadata } = JSON.parse(await readFile(join(SCRATCH, 'metadata.json'), 'utf8'));
    for (const made of Object.values(fileMetadata)) {
      made.bytes = (await stat(join(SCRATCH, made.bundle))).size;
    }
    return fileMetadata;
  });
}
