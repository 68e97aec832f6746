import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';

import { StartupError } from '../../server/utils/StartupError.js';
import { ROOT } from './run.js';

/**
 * Starts Node on the cores that other work leaves idle. The function that it returns waits for
 * the end, shows the output and throws unless it succeeded.
 */
export function nodeInBackground(args) {
  const ended = new Promise((resolve) => {
    const child = execFile(process.execPath, args, { cwd: ROOT }, (...result) => resolve(result));
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  });
  return async () => {
    const [error, , output] = await ended;
    console.error(output);
    if (error) throw new StartupError(`node ${args.join(' ')} failed; its output is above.`);
  };
}
