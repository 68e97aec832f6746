import { afterInstall } from './lib/install.js';

await afterInstall(async () => (await import('./lib/expo.js')).buildWeb());
