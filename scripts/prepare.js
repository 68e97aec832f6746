// npm runs this when it packs the project or installs it from a git URL: both need the web build.
// It also runs after a plain install in the checkout, which should stay quick.
import { resolve } from 'node:path';

import { ROOT } from './lib/run.js';

const { npm_command: command, npm_config_local_prefix: project = '' } = process.env;
const isOwnInstall = !['pack', 'publish'].includes(command) && resolve(project) === resolve(ROOT);

if (!isOwnInstall) {
  await import('./install.js');
  await import('./buildWeb.js');
}
