import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { readSettings } from '../config/readSettings.js';
import { runScript } from './support/commands.js';
import { temporaryFolder } from './support/index.js';

const folder = await temporaryFolder();
after(() => rm(folder, { recursive: true }));

const read = (env) => readSettings({ DATA_DIR: join(folder, 'data'), ...env });
const strong = () => randomBytes(16).toString('hex');

test('empty variables get the defaults', () => {
  const settings = read({ HOST: '', PORT: ' ', MONGO_URL: '', OPERATORS: '', TRUST_PROXY: '' });
  assert.equal(settings.publicUrl, 'http://127.0.0.1:4000');
  assert.equal(settings.mongoUrl, undefined);
  assert.deepEqual(settings.operators, []);
  assert.equal(settings.trustProxy, false);
  assert.equal(settings.defaultRegion, 'SA');
  assert.deepEqual([settings.codesPerIpPerHour, settings.requestsPerMinute], [60, 1200]);
});

test('settings are read as people write them', () => {
  assert.deepEqual(read({ OPERATORS: '050 000 0001, a@example.com,' }).operators, [
    '050 000 0001',
    'a@example.com',
  ]);
  assert.equal(read({ PUBLIC_URL: 'https://example.com/' }).publicUrl, 'https://example.com');
  assert.equal(read({ HOST: '::1', PORT: '80' }).publicUrl, 'http://[::1]:80');
  assert.equal(read({ DEFAULT_REGION: 'eg' }).defaultRegion, 'EG');
  const proxyRules = ['1', 'TRUE', 'off', 'loopback'].map((TRUST_PROXY) => read({ TRUST_PROXY }));
  assert.deepEqual(
    proxyRules.map((settings) => settings.trustProxy),
    [1, true, false, 'loopback'],
  );
});

for (const [name, value] of Object.entries({
  PORT: '70000',
  MONGO_URL: 'localhost',
  SMS_GATEWAY_URL: 'gateway',
  SMTP_URL: 'http://example.com',
  MAIL_FROM: 'nobody',
  PUBLIC_URL: 'example.com',
  TRUST_PROXY: 'maybe',
  DEFAULT_REGION: 'XX',
  REQUESTS_PER_MINUTE: '0',
  LOG_LEVEL: 'loud',
})) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(() => read({ [name]: value }), new RegExp(`Cannot start: ${name} must`));
  });
}

test('production names each missing or weak secret', () => {
  const production = (env) => () => read({ NODE_ENV: 'production', ...env });
  const secret = strong();
  assert.throws(production({}), /JWT_SECRET is required.*BANK_KEY is required/);
  assert.throws(production({ JWT_SECRET: 'secret', BANK_KEY: secret }), /JWT_SECRET is too weak/);
  assert.throws(production({ JWT_SECRET: secret, BANK_KEY: 'ab'.repeat(32) }), /BANK_KEY is too/);
  assert.throws(production({ JWT_SECRET: secret, BANK_KEY: secret }), /must differ/);
  assert.equal(production({ JWT_SECRET: secret, BANK_KEY: strong() })().jwtSecret, secret);
});

test('generated secrets are private, distinct and kept', async () => {
  const first = read();
  const file = join(first.dataDir, 'bank-key');
  assert.equal((await stat(file)).mode & 0o777, 0o600);
  assert.equal(await readFile(file, 'utf8'), first.bankKey);
  assert.notEqual(first.jwtSecret, first.bankKey);
  assert.deepEqual(read(), first);
});

test('a bad setting in .env stops the server with one line, unless the shell overrides it', async () => {
  await writeFile(join(folder, '.env'), 'PORT=many\nLOG_LEVEL=loud\n');
  const env = { PORT: '', LOG_LEVEL: 'warn' };
  assert.deepEqual(await runScript('index.js', [], { cwd: folder, env }), {
    code: 1,
    stdout: '',
    stderr: 'Cannot start: PORT must be a whole number from 0 to 65535.\n',
  });
});
