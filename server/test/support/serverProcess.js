import { fork } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { SETTING_NAMES } from '../../config/readSettings.js';

const ENTRY = fileURLToPath(new URL('../../index.js', import.meta.url));

/** The environment without the server's settings, so that a developer's own never leak in. */
export const neutralEnv = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !SETTING_NAMES.includes(name)));

/**
 * Runs `node server/index.js` on `clock`, appending its output to `logs`. Resolves once it
 * listens; if it ends first, rejects with an error that has its `exitCode` and `output`.
 */
export async function forkServer({ env, cwd, clock, logs, nodeArgs = [] }) {
  const shifted = clock.forkOptions();
  const child = fork(ENTRY, {
    cwd,
    execArgv: [...shifted.execArgv, ...nodeArgs],
    env: { ...neutralEnv(), ...shifted.env, ...env },
    silent: true,
  });
  clock.attach(child);
  const exited = new Promise((resolve) => child.once('close', resolve));
  const firstLine = logs.length;

  await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logs.push(line);
        if (line.includes('Listening on ')) resolve();
      });
    }
    exited.then((exitCode) => {
      const output = logs.slice(firstLine).join('\n');
      reject(Object.assign(new Error(`The server ended:\n${output}`), { exitCode, output }));
    });
  });

  return {
    pid: child.pid,
    /** Sends the signal and resolves to the exit code. */
    end(signal) {
      child.kill(signal);
      return exited;
    },
  };
}
