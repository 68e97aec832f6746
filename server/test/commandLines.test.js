import assert from 'node:assert/strict';
import { readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';

import { runScript } from './support/commands.js';
import {
  acceptedBooking,
  askSettlement,
  HOUR,
  launchServer,
  linkBankAccount,
  ok,
  OPERATOR_EMAIL,
  parentWithChildren,
  pendingProvider,
  riyadh,
  samplePdf,
  sentCode,
  temporaryFolder,
  TEST_IBAN,
  upload,
} from './support/index.js';

const folder = await temporaryFolder();
const server = await launchServer();
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

/** `run` gives the whole outcome; `text` and `json` give the output of a command that succeeds. */
function commandLine(role) {
  const tried = new Set();
  function run(args, input) {
    tried.add(args[0]);
    const all = ['--session', `${role}.json`, ...args];
    return runScript(`scripts/${role}.js`, all, { cwd: folder, input });
  }
  async function text(...args) {
    const { code, stdout, stderr } = await run(args);
    assert.equal(code, 0, stderr);
    return stdout;
  }
  return { tried, run, text, json: async (...args) => JSON.parse(await text(...args, '--json')) };
}
const [parent, operator] = ['parent', 'operator'].map(commandLine);

const provider = await pendingProvider(server, {
  services: [{ name: 'Lunch', price: 2000, unit: 'perBooking' }],
});
let booking;

test('a parent signs in at the prompt and an operator in two steps', async () => {
  const typed = sentCode(server, '+966561234567').then((code) => `${code}\n`);
  const [prompted] = await Promise.all([
    parent.run(['sign-in', '٠٥٦', '١٢٣', '٤٥٦٧', '--server', server.url], typed),
    operator.text('sign-in', OPERATOR_EMAIL, '--send-only', '--server', server.url),
  ]);
  assert.equal(prompted.stdout, 'Signed in.\n');
  const code = await sentCode(server, OPERATOR_EMAIL);
  await operator.text('sign-in', OPERATOR_EMAIL, '--code', code, '--server', server.url);
  assert.equal((await stat(join(folder, 'operator.json'))).mode & 0o777, 0o600);
});

test('the operator reads a certificate, sends the profile back, suspends it and approves it', async () => {
  const { id, fileUrl } = provider.qualification;
  const [queue, details] = await Promise.all([
    operator.text('providers', '--status', 'Pending'),
    operator.text('provider', ` ${provider.id.toUpperCase()}`),
    operator.text('download', fileUrl, 'certificate.pdf'),
  ]);
  assert.match(queue, new RegExp(`${provider.id} │ Test Nanny .* SAR 40.00`));
  assert.ok(details.includes(fileUrl));
  assert.deepEqual(await readFile(join(folder, 'certificate.pdf')), samplePdf());

  const [rejected, sentBack] = await Promise.all([
    operator.text('reject-certificate', id, '--note', 'Blurred'),
    operator.text('send-back', provider.id, '--note', 'Scan it again'),
  ]);
  assert.match(rejected + sentBack, /│ rejected .*│ Blurred .*│ draft .*│ Scan it again/s);
  await ok(provider.post('/profile/submit'));
  const outcomes = await Promise.all([
    operator.text('verify', id),
    operator.text('suspend', provider.id),
  ]);
  assert.match(outcomes.join(), /│ verified .*│ suspended/s);
  assert.match(await operator.text('approve', provider.id), /Status +│ approved/);
});

test('the parent books by names and local times, and sees the provider accept', async () => {
  assert.match((await parent.run(['profile'])).stderr, /^No profile yet/);
  await Promise.all([
    parent.text('profile', 'Umm', 'Lina'),
    parent.text('add-child', 'Lina', '--born', '2023-6-15', '--allergies', 'Peanuts'),
    parent.text('add-child', 'Omar', 'Ali', '--born', '2021-01-02'),
  ]);
  const when = ['--from', 'tomorrow 9am', '--to', '12:00'];
  const [quote, requested] = await Promise.all([
    parent.text('quote', provider.id, ...when, '--child', 'lina', 'Lina'),
    parent.json('book', provider.id, ...when, '--service', 'lunch'),
  ]);
  booking = requested;
  assert.equal(booking.parent.displayName, 'Umm Lina');
  assert.match(quote, /Total +│ SAR 120.00/);
  assert.deepEqual([booking.start, booking.total], [riyadh('2027-02-02 09:00'), 26000]);

  await ok(provider.post(`/bookings/${booking.id}/accept`));
  // The stored access token has expired by now.
  await server.clock.advance(HOUR);
  assert.match(await parent.text('bookings'), /accepted .* 2027-02-02 09:00 to 12:00 │ SAR 260.00/);
  const [providers] = await Promise.all([
    parent.text('providers'),
    parent.text('edit-child', 'omar', 'ali', '--emergency-phone', '٠٥٠١٢٣٤٥٦٧'),
    parent.text('mark-read', '١'),
  ]);
  assert.match(providers, /Test Nanny/);
  const [children, inbox] = await Promise.all([
    parent.text('children'),
    parent.json('notifications'),
  ]);
  assert.match(children, /Omar Ali .* \+966501234567/);
  assert.deepEqual([inbox.items[0].refId, inbox.unreadCount], [booking.id, 0]);
});

test('the parent cancels an accepted booking', async () => {
  const { id } = await parent.json('book', provider.id, '--from', 'fri 9am', '--hours', '2');
  await ok(provider.post(`/bookings/${id}/accept`));
  await Promise.all([
    parent.text('cancel', id, '--reason', 'She is ill'),
    parent.text('mark-read'),
  ]);
  const [shown, inbox] = await Promise.all([
    parent.text('booking', id),
    parent.json('notifications'),
  ]);
  assert.match(shown, /refunded.*cancelled by parent, She is ill/s);
  assert.equal(inbox.unreadCount, 0);
});

test('a slip of the hand is named in one sentence, and fails the command', async () => {
  const slips = [
    [operator, ['provider', ''], /^"" is not an id/],
    [parent, ['review', booking.id, '--rating', 'five'], /^"five" is not a rating/],
    [parent, ['mark-read', '99'], /^No notification has the seq or id "99"/],
    [parent, ['edit-child', 'Lina'], /^Say what to change/],
    [parent, ['cancel', booking.id, '--reason', 'She', 'is', 'ill'], /Put quotes around/],
  ];
  const check = async ([who, args, words]) => {
    const { code, stdout, stderr } = await who.run(args);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, words);
  };
  await Promise.all(slips.map(check));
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
    parent.run(['cancel', booking.id, '--reason', ' ']),
    parent.run(['review', booking.id, '--rating', '5', '--json']),
    parent.run(['children', '--server', server.url.replace('127.0.0.1', 'localhost')]),
  ]);
  assert.deepEqual([words.code, json.code, elsewhere.code], [1, 1, 1]);
  assert.equal(words.stderr, 'reason: Give a reason\n');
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
  const [chat, stories, chats] = await Promise.all([
    parent.text('chat', booking.conversationId),
    parent.text('stories'),
    parent.text('chats'),
    parent.text('view-story', story.id),
  ]);
  assert.match(chat, /parent +│ On our way.*provider │ Welcome!/s);
  assert.match(chats, /Test Nanny .* On our way/);
  assert.match(stories, /Test Nanny .* Painting/);
  assert.equal((await ok(provider.get(messages))).items[1].read, true);
  assert.equal((await ok(provider.get(`/stories/${story.id}`))).viewCount, 1);
});

test('the operator pays a settlement, corrects the wallet and checks the books', async () => {
  await ok(provider.post(`/bookings/${booking.id}/start`));
  await ok(provider.post(`/bookings/${booking.id}/complete`));
  const neverStarted = await acceptedBooking(await parentWithChildren(server), provider);
  await server.clock.advance(72 * HOUR);
  provider.bankAccount = await linkBankAccount(provider);
  const first = await ok(askSettlement(provider, 9000));
  assert.match(await operator.text('overdue'), new RegExp(`${neverStarted.id} │ accepted`));
  const outcomes = await Promise.all([
    parent.text('review', booking.id, '--rating', '٥', '--text', 'Lovely'),
    operator.text('reject-settlement', first.id, '--note', 'Wrong bank'),
  ]);
  assert.match(outcomes.join(), /Rating +│ 5 .*Lovely.*rejected.*Wrong bank/s);
  const { id } = await ok(askSettlement(provider, 8000));

  const queue = await operator.text('settlements', '--status', 'requested');
  assert.match(queue, /SAR 80.00 .* 1 \(1 completed early\)/);
  assert.ok(!queue.includes(TEST_IBAN));
  const payout = await operator.text('settlement', id);
  assert.ok(payout.includes(TEST_IBAN) && payout.includes(booking.id));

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

test('these tests have run every command that the help lists', async () => {
  const helps = await Promise.all([parent.text('--help'), operator.text('--help')]);
  const tried = ['help', ...parent.tried, ...operator.tried];
  const listed = helps.flatMap((help) => help.split('Commands:')[1].match(/(?<=^ {2})[a-z-]+/gm));
  assert.ok(listed.length > 30);
  assert.deepEqual(
    listed.filter((command) => !tried.includes(command)),
    [],
  );
});
