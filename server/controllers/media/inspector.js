import Tinypool from 'tinypool';

import { MINUTE } from '#rules/durations';
import { Refusal } from '../../utils/Refusal.js';

let pool;

/**
 * Runs inspect.js on one file at a time in a process of its own, which ends when idle. The
 * decoders' memory thus never stays with the server, and a file that crashes one ends only that.
 */
export function inspectUpload({ path, size }) {
  pool ??= new Tinypool({
    filename: new URL('./inspect.js', import.meta.url).href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: MINUTE,
    execArgv: [],
    // It gets none of the server's secrets. With this setting glibc gives large blocks back at once.
    env: { MALLOC_MMAP_THRESHOLD_: '131072' },
  });
  // An error loses its class on the way between the processes.
  return pool.run({ path, size }).catch((error) => {
    throw error.status ? new Refusal(error.status, error.code, error) : error;
  });
}
