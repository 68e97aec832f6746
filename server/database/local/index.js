import { mkdir, readFile, realpath, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort } from '../../utils/freePort.js';
import { keptSecret } from '../../utils/keptSecret.js';
import { StartupError } from '../../utils/StartupError.js';
import { spawnMongod } from './mongod.js';
import { isOwned, stopOrphan } from './orphan.js';
import { connectionUrl, prepareReplicaSet, recordPort, REPLICA_SET } from './replicaSet.js';

const EXIT_PORT_TAKEN = 48;
const REVIVE_PAUSE_MS = 1000;

async function filesIn(dataDir) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const folder = await realpath(dataDir);
  return {
    dbPath: join(folder, 'mongo'),
    keyFile: join(folder, 'mongo-key'),
    passwordFile: join(folder, 'mongo-password'),
    urlFile: join(folder, 'mongo-url'),
  };
}

const folderInUse = (dataDir) =>
  new StartupError(
    `The data folder ${dataDir} is in use by another server: stop that one or set another DATA_DIR.`,
  );

/** Starts mongod again whenever it ends, until the returned function is called. */
function keepRunning(first, launch) {
  const stopping = new AbortController();
  const stopRequested = new Promise((resolve) => (stopping.signal.onabort = resolve));
  const supervised = (async () => {
    let mongod = first;
    for (;;) {
      await Promise.race([mongod.exited, stopRequested]);
      // Ctrl-C reaches mongod too; the pause lets the server's own stop arrive first.
      await sleep(REVIVE_PAUSE_MS, null, { signal: stopping.signal }).catch(() => {});
      if (stopping.signal.aborted) return mongod.stop();
      console.error('The local database stopped. Starting it again.');
      mongod = await launch().catch((error) => (console.error(error.message), mongod));
    }
  })();
  return () => {
    stopping.abort();
    return supervised;
  };
}

/** The connection string of the database that a live server runs in `dataDir`, or null. */
export async function runningLocalMongoUrl(dataDir) {
  const { dbPath, urlFile } = await filesIn(dataDir);
  return (await isOwned(dbPath)) ? readFile(urlFile, 'utf8') : null;
}

/** Runs MongoDB as a one-node replica set on loopback with its data in `dataDir`. */
export async function startLocalMongo(dataDir) {
  const { dbPath, keyFile, passwordFile, urlFile } = await filesIn(dataDir);
  if (await isOwned(dbPath)) throw folderInUse(dataDir);
  await stopOrphan(dbPath);

  const key = keptSecret(keyFile);
  const password = keptSecret(passwordFile);
  const lastUrl = await readFile(urlFile, 'utf8').catch(() => '');
  let port = URL.canParse(lastUrl) ? Number(new URL(lastUrl).port) : await freePort();

  async function launch() {
    const mongod = await spawnMongod({ dbPath, port, keyFile, replicaSet: REPLICA_SET });
    try {
      await prepareReplicaSet({ port, key, password });
    } catch (error) {
      await mongod.kill();
      throw error;
    }
    return mongod;
  }

  const first = await launch()
    .catch(async (error) => {
      if (error.exitCode !== EXIT_PORT_TAKEN && !error.wrongPort) throw error;
      port = await freePort();
      const standalone = await spawnMongod({ dbPath, port, keyFile });
      await recordPort({ port, key }).finally(standalone.stop);
      return launch();
    })
    .catch((error) => {
      if (error instanceof StartupError) throw error;
      if (error.message.includes('DBPathInUse')) throw folderInUse(dataDir);
      throw new StartupError(`The database in ${dataDir} did not start: ${error.message}`);
    });

  const url = connectionUrl(port, password);
  await writeFile(urlFile, url, { mode: 0o600 });
  return { url, stop: keepRunning(first, launch) };
}
