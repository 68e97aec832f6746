import { randomInt } from 'node:crypto';
import { mkdtemp, readFile, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { mongo } from 'mongoose';

import { stopOrphan } from '../../database/local/orphan.js';
import { createClock } from './clock.js';
import { startGateway } from './gateway.js';
import { httpMethods, sendRequest } from './http.js';
import { forkServer } from './serverProcess.js';

export const OPERATOR_PHONE = '+966500000001';
export const OPERATOR_EMAIL = 'operator@example.com';

const TEST_SETTINGS = {
  OPERATORS: `${OPERATOR_PHONE},${OPERATOR_EMAIL}`,
  JWT_SECRET: 'for-tests-only-0123456789-signs-tokens',
  BANK_KEY: 'for-tests-only-0123456789-seals-ibans',
  CODES_PER_IP_PER_HOUR: '1000000',
  REQUESTS_PER_MINUTE: '1000000',
};

// Below the ports that the system hands out, so that it gives this one to nobody during a restart.
const pickPort = () => String(randomInt(20_000, 32_768));

export const temporaryFolder = async () => realpath(await mkdtemp(join(tmpdir(), 'childcare-')));

/**
 * Starts the real server with its own database, gateways and clock. `env` overrides its settings
 * ('' unsets one) and `now` its starting time. Call `stop()` when done.
 */
export async function launchServer({ env = {}, now, nodeArgs, ...shared } = {}) {
  const folder = await temporaryFolder();
  const clock = shared.clock ?? createClock(now);
  const gateway = shared.gateway ?? (await startGateway());
  const ownDataDir = join(folder, 'data');
  const settings = {
    ...TEST_SETTINGS,
    ...gateway.env,
    DATA_DIR: ownDataDir,
    PORT: pickPort(),
    ...env,
  };
  const url = `http://127.0.0.1:${settings.PORT}`;
  const logs = [];
  const cleanups = [];
  let running;
  let driver;

  const server = {
    url,
    clock,
    gateway,
    texts: gateway.texts,
    logs,
    settings,
    dataDir: settings.DATA_DIR,
    // Signed out: server.get('/health'), server.post(path, body, {headers, token}).
    ...httpMethods((request) => sendRequest(url, request)),

    /** A driver handle on the server's database. */
    get db() {
      driver ??= new mongo.MongoClient(server.mongoUrl);
      return driver.db();
    },

    /** Ends the process, by SIGKILL unless told otherwise, and resolves to its exit code. */
    async kill(signal = 'SIGKILL') {
      await driver?.close();
      driver = undefined;
      return running?.end(signal);
    },

    /** Stops the process if it runs, and starts it on the same port, data and clock. */
    async restart(changes = {}) {
      await server.kill('SIGTERM');
      Object.assign(settings, changes);
      running = await forkServer({ env: settings, cwd: folder, clock, logs, nodeArgs });
      server.pid = running.pid;
      server.mongoUrl =
        settings.MONGO_URL || (await readFile(join(settings.DATA_DIR, 'mongo-url'), 'utf8'));
    },

    /** A second process on the same database, clock and gateways. It stops with this one. */
    async sibling(changes = {}) {
      const { PORT, DATA_DIR, ...common } = settings;
      const siblingEnv = { ...common, MONGO_URL: server.mongoUrl, ...changes };
      const other = await launchServer({ env: siblingEnv, clock, gateway, nodeArgs });
      server.onStop(other.stop);
      return other;
    },

    onStop: (cleanup) => cleanups.push(cleanup),

    async stop() {
      await Promise.all(cleanups.splice(0).map((cleanup) => cleanup()));
      // Data that is about to be deleted needs no orderly shutdown.
      await server.kill(settings.DATA_DIR === ownDataDir ? 'SIGKILL' : 'SIGTERM');
      await stopOrphan(join(ownDataDir, 'mongo'));
      if (!shared.gateway) gateway.close();
      await rm(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };

  try {
    await server.restart();
    return server;
  } catch (error) {
    await server.stop();
    if (env.PORT || !error.output?.includes(`Port ${settings.PORT} is in use`)) throw error;
    return launchServer({ env, now, nodeArgs, ...shared });
  }
}
