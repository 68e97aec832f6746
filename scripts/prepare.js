// npm runs this when it packs the project or installs it from a git URL: both need the web build.
// It also runs after a plain install in the checkout, which should stay quick.
import { resolve } from 'node:path';

import { exitWithError, StartupError } from '../server/utils/StartupError.js';
import { ROOT } from './lib/run.js';

// npm hands --global on to the install that prepares its clone, and that one then replaces the
// package being installed with a link to a temporary folder.
if (process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_) {
  const advice = 'leave out --global, or run npm pack on the URL and install that tarball';
  exitWithError(new StartupError(`npm cannot install this globally from git: ${advice}.`));
}

const { npm_command: command, npm_config_local_prefix: project = '' } = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && resolve(project) === resolve(ROOT);

if (!isOwnInstall) {
  await import('./install.js');
  await import('./buildWeb.js');
}
