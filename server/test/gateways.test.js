import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';

import { mailSender } from '../gateways/mail.js';
import { smsSender } from '../gateways/sms.js';
import { startGateway } from './support/gateway.js';

const gateway = await startGateway();
after(() => gateway.close());
const { SMS_GATEWAY_URL, SMTP_URL, MAIL_FROM } = gateway.env;

for (const [channel, send, target] of [
  ['SMS', smsSender(SMS_GATEWAY_URL), '+966551234567'],
  ['mail', mailSender(SMTP_URL, MAIL_FROM), 'noura@example.com'],
]) {
  test(`${channel} arrives intact, and a refusing or hanging gateway is an error`, async () => {
    const message = { target, subject: 'طلب\r\nBcc: other@example.com', text: 'رمزك 123456' };
    gateway.mode = 'accept';
    await send(message);
    gateway.mode = 'refuse';
    await assert.rejects(send(message), /502|Refused/);
    gateway.mode = 'hang';
    await assert.rejects(send(message, AbortSignal.timeout(200)), /abort|cancel/i);
    assert.deepEqual(
      gateway.texts.splice(0).map(({ to, text }) => [to, text]),
      [[target, message.text]],
    );
  });
}

test('credentials in the SMS gateway’s address are sent as Basic authentication', async (t) => {
  let authorization;
  const guarded = createServer((request, reply) => {
    authorization = request.headers.authorization;
    reply.end();
  });
  t.after(() => guarded.close().closeAllConnections());
  await once(guarded.listen(0, '127.0.0.1'), 'listening');
  const send = smsSender(`http://owner:p%40ss@127.0.0.1:${guarded.address().port}/send`);
  await send({ target: '+966551234567', text: 'Hello' });
  assert.equal(authorization, `Basic ${btoa('owner:p@ss')}`);
});
