import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';

import { runningLocalMongoUrl } from '../../database/local/index.js';
import { stopOrphan } from '../../database/local/orphan.js';
import { launchServer, ok, OPERATOR_EMAIL, SECOND } from '../../test/support/index.js';
import { exitWithError, StartupError } from '../../utils/StartupError.js';
import { terminalText } from '../../utils/terminalText.js';
import { sendRequest } from './bookings.js';
import { CENTRE_EMAIL, NANNY_EMAIL, PARENT_EMAIL } from './cast.js';
import { seedDemo } from './seed.js';

const DATA_DIR = resolve('.data-demo');
const HISTORY_DAYS = 90;
const REQUEST_EVERY = 40 * SECOND;
const MOST_WAITING = 8;

async function startAfresh() {
  if (await runningLocalMongoUrl(DATA_DIR)) throw new StartupError('The demo is already running.');
  await stopOrphan(resolve(DATA_DIR, 'mongo'));
  await rm(DATA_DIR, { recursive: true, force: true });
  const { HOST, PORT } = process.env;
  const env = { DATA_DIR, HOST, PORT: PORT || '4000', JWT_SECRET: '', BANK_KEY: '' };
  return launchServer({ env }).catch((error) => {
    throw error.output ? new StartupError(error.output) : error;
  });
}

/** Prints what the server logs and what it sends to people, from now on. */
function relayOutput({ texts, logs }) {
  texts.length = 0;
  logs.length = 0;
  setInterval(() => {
    const messages = texts.splice(0).map(({ to, text }) => `Message to ${to}: ${text}`);
    for (const line of [...logs.splice(0), ...messages]) console.log(terminalText(line));
  }, 100);
}

function keepRequesting({ nanny, centre, parents }) {
  let turn = 3;
  async function ask(provider) {
    const { items } = await ok(provider.get('/bookings?status=requested'));
    if (items.length < MOST_WAITING) await sendRequest(provider, parents, turn);
  }
  setInterval(() => {
    turn += 1;
    Promise.all([nanny, centre].map(ask)).catch((error) => console.error(error.message));
  }, REQUEST_EVERY);
}

const server = await startAfresh().catch(exitWithError);
let stopping;
const stop = () => (stopping ??= server.stop().then(() => process.exit(0)));
process.on('SIGINT', stop).on('SIGTERM', stop);

console.log(`Making up ${HISTORY_DAYS} days of bookings...`);
const cast = await seedDemo(server, { now: Date.now(), days: HISTORY_DAYS }).catch(
  async (error) => {
    await (stopping ?? server.stop());
    exitWithError(error);
  },
);
await server.clock.set(Date.now());
relayOutput(server);
keepRequesting(cast);

console.log(`
The demo is ready. Everyone in it is made up, and it starts afresh each time.

  Open ${server.url}/app/ and sign in as
    ${NANNY_EMAIL}    a nanny
    ${CENTRE_EMAIL}   a nursery with 30 places
  The code is printed here. A parent sends a new request every ${REQUEST_EVERY / SECOND} seconds.

  To be the other side, in a second terminal:
    npm run parent -- sign-in ${PARENT_EMAIL} --server ${server.url}
    npm run operator -- sign-in ${OPERATOR_EMAIL} --server ${server.url}

Ctrl-C stops it.
`);
