import { afterInstall } from './lib/install.js';

await afterInstall(async () => {
  process.env.HOST = '0.0.0.0';
  const { settings } = await import('../server/config/settings.js');
  const { runExpo } = await import('./lib/expo.js');
  await import('../server/index.js');
  console.log('The server is open to your local network. Sign-in codes are printed here.');

  const leaving = new AbortController();
  process.once('exit', () => leaving.abort());
  // The app takes the host from Expo's dev server, so only the port has to be passed on.
  await runExpo(['start', ...process.argv.slice(2)], {
    env: { EXPO_PUBLIC_API_PORT: String(settings.port) },
    signal: leaving.signal,
  });
  // Expo reads Ctrl-C as a key, so the server never hears it.
  process.kill(process.pid, 'SIGTERM');
});
