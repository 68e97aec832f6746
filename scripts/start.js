import { afterInstall } from './lib/install.js';

await afterInstall(async () => {
  // A bad setting is reported now, not after the build.
  await import('../server/config/settings.js');
  const { buildWeb } = await import('./lib/expo.js');
  await buildWeb();
  await import('../server/index.js');
});
