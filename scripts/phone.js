import './lib/stopWithNpm.js';
import { runExpo } from './lib/expo.js';

process.env.HOST = '0.0.0.0';
const { settings } = await import('../server/config/settings.js');
await import('../server/index.js');
console.log('The server is open to your local network.');

const leaving = new AbortController();
process.once('exit', () => leaving.abort());
// The app takes the host from Expo's dev server, so only the port has to be passed on.
await runExpo(['start', ...process.argv.slice(2)], {
  env: { EXPO_PUBLIC_API_PORT: String(settings.port) },
  signal: leaving.signal,
}).catch((error) => console.error(error.message));
// Expo reads Ctrl-C as a key, so the server never hears it.
process.kill(process.pid, 'SIGTERM');
