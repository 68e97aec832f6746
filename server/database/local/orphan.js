import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { processTitle } from './mongod.js';

/** Its parent's pid and its command line. A slim Linux has no `ps`, and macOS no /proc. */
async function describeProcess(pid) {
  if (process.platform !== 'linux') {
    return (await promisify(execFile)('ps', ['-ww', '-o', 'ppid=,args=', '-p', pid])).stdout;
  }
  const read = (name) => readFile(`/proc/${pid}/${name}`, 'utf8');
  const [, parentPid] = (await read('status')).match(/^PPid:\s*(\d+)/m);
  return `${parentPid} ${(await read('cmdline')).replaceAll('\0', ' ')}`;
}

/** The live mongod that holds `dbPath`, if any. The lock file's pid may be someone else's by now. */
async function folderHolder(dbPath) {
  const pid = Number(await readFile(join(dbPath, 'mongod.lock'), 'utf8').catch(() => ''));
  if (!pid) return null;
  const description = await describeProcess(pid).catch(() => '');
  const [, parentPid, command] = description.match(/^\s*(\d+) (mongod\[.*)/) ?? [];
  if (!command?.includes(` --dbpath ${dbPath} --`)) return null;
  return { pid, orphaned: !command.startsWith(processTitle(parentPid)) };
}

/** Whether a live server is running its database in `dbPath`. */
export const isOwned = async (dbPath) => (await folderHolder(dbPath))?.orphaned === false;

/**
 * Ends the mongod that a killed server left in `dbPath`. Adopting it instead would keep that
 * server's open transactions, and the locks they hold.
 */
export async function stopOrphan(dbPath) {
  const holder = await folderHolder(dbPath);
  if (!holder?.orphaned) return;
  try {
    process.kill(holder.pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
  while ((await folderHolder(dbPath))?.pid === holder.pid) await sleep(50);
}
