import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer, json } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * An SMS gateway and a mail server on loopback. What they take lands in `texts` as
 * `{to, text, subject?}`. Set `mode` to 'refuse' or 'hang' for an outage, and back to 'accept'.
 */
export async function startGateway() {
  const gateway = { texts: [], mode: 'accept', hung: 0 };

  const sms = createServer(async (request, reply) => {
    const message = await json(request);
    if (gateway.mode === 'hang') return void (gateway.hung += 1);
    if (gateway.mode === 'accept') gateway.texts.push(message);
    reply.writeHead(gateway.mode === 'accept' ? 200 : 502).end();
  });

  const mail = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      if (gateway.mode === 'hang') return void (gateway.hung += 1);
      if (gateway.mode === 'refuse') return done(new Error('Refused'));
      gateway.texts.push({ to: envelope.rcptTo[0].address, subject, text: text.trimEnd() });
      done();
    },
  });
  // A killed server resets its connections.
  mail.on('error', () => {});

  const [smsPort, mailPort] = await Promise.all(
    [sms, mail.server].map(async (listener) => {
      await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
      return listener.address().port;
    }),
  );

  return Object.assign(gateway, {
    env: {
      SMS_GATEWAY_URL: `http://127.0.0.1:${smsPort}/`,
      SMTP_URL: `smtp://127.0.0.1:${mailPort}`,
      MAIL_FROM: 'childcare@example.com',
    },
    close() {
      sms.close().closeAllConnections();
      mail.close();
    },
  });
}
