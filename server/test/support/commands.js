import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { neutralEnv } from './serverProcess.js';

/** Runs a program under server/ to its end, as `{code, stdout, stderr}`. `input` is typed into it. */
export function runScript(path, args = [], { env, cwd, clock, input = '' } = {}) {
  const script = fileURLToPath(new URL(`../../${path}`, import.meta.url));
  const shifted = clock?.forkOptions() ?? { execArgv: [] };
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [...shifted.execArgv, script, ...args],
      { cwd, env: { ...neutralEnv(), ...shifted.env, ...env } },
      (error, stdout, stderr) => resolve({ code: child.exitCode, stdout, stderr }),
    );
    Promise.resolve(input).then((text) => child.stdin.end(text));
  });
}
