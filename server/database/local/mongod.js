import { spawn } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { findMongod } from './binary.js';

const READY_LOG_ID = /"id":23016,/;
const SERIOUS_LOG_LINE = /"s":"[EF]"|^[^{]/;
const STOP_GRACE_MS = 4000;
const MAINTENANCE_MODE = ['--setParameter', 'disableLogicalSessionCacheRefresh=true'];

const PARAMETERS = {
  // A transaction left open by a killed server blocks its provider until this runs out.
  transactionLifetimeLimitSeconds: 10,
  shutdownTimeoutMillisForSignaledShutdown: 0,
  enableLocalhostAuthBypass: false,
  diagnosticDataCollectionEnabled: false,
};

/** How a mongod shows in a process list, which tells a later server who started it. */
export const processTitle = (ownerPid) => `mongod[server ${ownerPid}]`;

/**
 * Starts a member of `replicaSet` on loopback, without authentication unless `keyFile` is given.
 * Resolves once it takes connections, to `{pid, exited, stop(), kill()}`; otherwise rejects with
 * an error that has mongod's `exitCode`.
 */
export async function spawnMongod({ dbPath, port, replicaSet, keyFile, cacheGb = 1, parameters }) {
  await mkdir(dbPath, { recursive: true, mode: 0o700 });
  const args = [
    ['--dbpath', dbPath],
    ['--bind_ip', '127.0.0.1', '--port', port],
    replicaSet ? ['--replSet', replicaSet, '--oplogSize', 512] : MAINTENANCE_MODE,
    ['--wiredTigerCacheSizeGB', cacheGb],
    ['--quiet', '--slowms', 60_000],
    process.platform === 'win32' ? [] : ['--nounixsocket'],
    keyFile ? ['--keyFile', keyFile] : [],
    ...Object.entries({ ...PARAMETERS, ...parameters }).map(([name, value]) => [
      '--setParameter',
      `${name}=${value}`,
    ]),
  ].flat();
  const child = spawn(await findMongod(), args, { argv0: processTitle(process.pid) });

  const terminate = () => child.kill();
  process.once('exit', terminate);
  const exited = new Promise((resolve) => child.once('close', resolve));
  exited.then(() => process.off('exit', terminate));

  await new Promise((resolve, reject) => {
    let complaint = '';
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (READY_LOG_ID.test(line)) resolve();
        else if (SERIOUS_LOG_LINE.test(line)) complaint ||= line;
      });
    }
    child.once('error', reject);
    exited.then((exitCode) => {
      const message = `mongod ended with ${exitCode ?? child.signalCode}: ${complaint}`;
      reject(Object.assign(new Error(message), { exitCode }));
    });
  });

  const kill = () => {
    child.kill('SIGKILL');
    return exited;
  };
  const stop = async () => {
    terminate();
    // Its journal makes a forced stop safe; it only lengthens the next start.
    const deadline = setTimeout(kill, STOP_GRACE_MS);
    await exited;
    clearTimeout(deadline);
  };
  return { pid: child.pid, exited, stop, kill };
}
