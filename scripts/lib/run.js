import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { StartupError } from '../../server/utils/StartupError.js';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

/** Runs a program in the checkout with its output shown, and throws unless it succeeds. */
export async function run(program, args, { env, ...options } = {}) {
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code, signal] = await once(child, 'exit');
  if (code !== 0) {
    const command = [program, ...args].slice(0, 3).join(' ');
    throw new StartupError(`${command} ended with ${code ?? signal}; its output is above.`);
  }
}

export const runNode = (args, options) => run(process.execPath, args, options);
