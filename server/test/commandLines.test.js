import assert from 'node:assert/strict';
import { readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { runScript } from './support/commands.js';
import {
  HOUR,
  launchServer,
  ok,
  OPERATOR_EMAIL,
  pendingProvider,
  riyadh,
  samplePdf,
  sentCode,
  temporaryFolder,
  upload,
} from './support/index.js';

const folder = await temporaryFolder();
const server = await launchServer();
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

/** `run` gives the whole outcome; `text` and `json` give the output of a command that succeeds. */
function commandLine(role) {
  const run = (args, input) =>
    runScript(`scripts/${role}.js`, ['--session', `${role}.json`, ...args], { cwd: folder, input });
  async function text(...args) {
    const { code, stdout, stderr } = await run(args);
    assert.equal(code, 0, stderr);
    return stdout;
  }
  return { run, text, json: async (...args) => JSON.parse(await text(...args, '--json')) };
}
const [parent, operator] = ['parent', 'operator'].map(commandLine);

const provider = await pendingProvider(server, {
  services: [{ name: 'Lunch', price: 2000, unit: 'perBooking' }],
});
let booking;

test('a parent signs in at the prompt and an operator in two steps', async () => {
  const typed = sentCode(server, '+966561234567').then((code) => `${code}\n`);
  const [prompted] = await Promise.all([
    parent.run(['sign-in', '٠٥٦ ١٢٣ ٤٥٦٧', '--server', server.url], typed),
    operator.text('sign-in', OPERATOR_EMAIL, '--send-only', '--server', server.url),
  ]);
  assert.equal(prompted.stdout, 'Signed in.\n');
  const code = await sentCode(server, OPERATOR_EMAIL);
  await operator.text('sign-in', OPERATOR_EMAIL, '--code', code, '--server', server.url);
  assert.equal((await stat(join(folder, 'operator.json'))).mode & 0o777, 0o600);
});

test('the operator reads a certificate, verifies it and approves the provider', async () => {
  const { id, fileUrl } = provider.qualification;
  const [queue, details] = await Promise.all([
    operator.text('providers', '--status', 'pending'),
    operator.text('provider', provider.id),
    operator.text('download', fileUrl, 'certificate.pdf'),
  ]);
  assert.match(queue, new RegExp(`${provider.id} │ Test Nanny .* SAR 40.00`));
  assert.ok(details.includes(fileUrl));
  assert.deepEqual(await readFile(join(folder, 'certificate.pdf')), samplePdf());

  assert.equal((await operator.json('verify', id)).verification, 'verified');
  assert.match(await operator.text('approve', provider.id), /Status +│ approved/);
});

test('the parent books by names and local times, and sees the provider accept', async () => {
  await parent.text('profile', 'Umm Lina');
  await Promise.all([
    parent.text('add-child', 'Lina', '--born', '2023-6-15', '--allergies', 'Peanuts'),
    parent.text('add-child', 'Omar', '--born', '2021-01-02'),
  ]);
  const when = ['--from', 'tomorrow 9am', '--to', '12:00'];
  const [quote, requested] = await Promise.all([
    parent.text('quote', provider.id, ...when, '--child', 'lina'),
    parent.json('book', provider.id, ...when, '--service', 'lunch'),
  ]);
  booking = requested;
  assert.match(quote, /Total +│ SAR 120.00/);
  assert.deepEqual([booking.start, booking.total], [riyadh('2027-02-02 09:00'), 26000]);

  await ok(provider.post(`/bookings/${booking.id}/accept`));
  // The stored access token has expired by now.
  await server.clock.advance(HOUR);
  assert.match(await parent.text('bookings'), /accepted .* 2027-02-02 09:00 to 12:00 │ SAR 260.00/);
  assert.equal((await parent.json('notifications')).items[0].refId, booking.id);
});

test('users’ text cannot drive the terminal', async () => {
  const bio = 'Hello \u001b[2J\u009b31m\u202eworld\rgone';
  await ok(provider.patch('/profile', { bio }));
  const [table, json] = await Promise.all([
    parent.text('provider', provider.id),
    parent.text('provider', provider.id, '--json'),
  ]);
  assert.match(table, /Hello .*world gone/);
  assert.doesNotMatch((table + json).replaceAll('\n', ''), /[\p{Cc}\u202e]/u);
  assert.equal(JSON.parse(json).bio, (await ok(provider.get('/profile'))).bio);
});

test('a refusal is printed in words, or as JSON, and fails the command', async () => {
  const [words, json, elsewhere] = await Promise.all([
    parent.run(['review', booking.id, '--rating', '9']),
    parent.run(['review', booking.id, '--rating', '5', '--json']),
    parent.run(['children', '--server', server.url.replace('127.0.0.1', 'localhost')]),
  ]);
  assert.deepEqual([words.code, json.code, elsewhere.code], [1, 1, 1]);
  assert.match(words.stderr, /rating: Enter 5 or less/);
  assert.deepEqual([json.stdout, JSON.parse(json.stderr).error.code], ['', 'not_completed']);
  assert.match(elsewhere.stderr, /^Not signed in to http:\/\/localhost/);
});

test('the parent chats and sees a story', async () => {
  await server.clock.set(booking.start);
  const mediaUrl = await upload(provider);
  const story = await ok(provider.post('/stories', { mediaUrl, caption: 'Painting' }));
  const messages = `/conversations/${booking.conversationId}/messages`;
  await ok(provider.post(messages, { clientId: 'first-message', text: 'Welcome!' }));

  await parent.text('send', provider.id, 'On', 'our', 'way');
  const [chat, stories] = await Promise.all([
    parent.text('chat', booking.conversationId),
    parent.text('stories'),
    parent.text('view-story', story.id),
  ]);
  assert.match(chat, /parent +│ On our way.*provider │ Welcome!/s);
  assert.match(stories, /Test Nanny .* Painting/);
  assert.equal((await ok(provider.get(messages))).items[1].read, true);
  assert.equal((await ok(provider.get(`/stories/${story.id}`))).viewCount, 1);
});

test('the operator pays a settlement, corrects the wallet and checks the books', async () => {
  await ok(provider.post(`/bookings/${booking.id}/start`));
  await ok(provider.post(`/bookings/${booking.id}/complete`));
  await server.clock.advance(72 * HOUR);
  const iban = 'SA0380000000608010167519';
  const account = { holderName: 'Test Nanny', bankName: 'Example Bank', iban };
  const bankAccountId = (await ok(provider.post('/bank-accounts', account))).id;
  const { id } = await ok(provider.post('/settlements', { amount: 8000, bankAccountId }));

  const queue = await operator.text('settlements', '--status', 'requested');
  assert.match(queue, /SAR 80.00 .* 1 \(1 completed early\)/);
  assert.ok(!queue.includes(iban));
  const payout = await operator.text('settlement', id);
  assert.ok(payout.includes(iban) && payout.includes(booking.id));

  await Promise.all([
    operator.text('process', id),
    operator.text('adjust', provider.id, '--amount', '-٢٠٫٥٠', '--reason', 'Overpaid'),
    operator.text('charge-fee', provider.id, '--amount', '5', '--reason', 'Bank charge'),
  ]);
  assert.equal((await operator.json('pay', id, '--reference', 'TRF-1')).status, 'paid');
  assert.equal((await ok(provider.get('/wallet'))).available, 22100 - 8000 - 2050 - 500);
  const [books, audit] = await Promise.all([operator.text('reconcile'), operator.text('audit')]);
  assert.equal(books, 'Every wallet equals its rows.\n');
  assert.match(audit, /reference: TRF-1/);
});

test('signing out ends the sign-in on the server too', async () => {
  const { refreshToken } = JSON.parse(await readFile(join(folder, 'parent.json')));
  await parent.text('sign-out');
  await assert.rejects(stat(join(folder, 'parent.json')), { code: 'ENOENT' });
  assert.equal((await server.post('/auth/refresh', { refreshToken })).status, 401);
});
