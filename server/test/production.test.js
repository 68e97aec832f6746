import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { eventually, launchServer, newPhone, ok, refused, signIn } from './support/index.js';

const env = { NODE_ENV: 'production', SMTP_URL: '', OPERATORS: 'boss.example.com' };
const server = await launchServer({ env });
after(() => server.stop());

const askCode = (via, body) => via.post('/auth/otp/request', body);
const printedMessages = ({ logs }) => logs.filter((line) => /sign-in code is/.test(line));

test('a mistyped operator is reported at start-up', () => {
  assert.match(server.logs.join('\n'), /An entry of OPERATORS is no phone or e-mail/);
});

test('production refuses a channel without a gateway by name, and prints no code', async () => {
  const byMail = { email: 'nanny@example.com' };
  const { fields } = await refused(askCode(server, byMail), 422, 'no_mail_server');
  assert.deepEqual(fields, { email: 'Sign-in by e-mail is not available. Use a phone number' });
  await signIn(server);

  server.gateway.mode = 'refuse';
  await refused(askCode(server, { phone: newPhone() }), 503, 'delivery_failed');
  await eventually(() => server.logs.some((line) => line.includes('could not be delivered')));
  assert.deepEqual(printedMessages(server), []);
});

test('with no gateway at all, only a server outside production prints a code', async () => {
  const [live, trial] = await Promise.all(
    ['production', ''].map((NODE_ENV) => server.sibling({ NODE_ENV, SMS_GATEWAY_URL: '' })),
  );
  const phone = newPhone();
  await refused(askCode(live, { phone }), 422, 'no_sms_gateway');
  await ok(askCode(trial, { phone }));
  const [code] = /\b\d{6}\b/.exec(await eventually(() => printedMessages(trial)[0]));
  await ok(trial.post('/auth/otp/verify', { target: phone, code }));
  assert.deepEqual(printedMessages(live), []);
});
