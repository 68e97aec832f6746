import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  allItems,
  approvedProvider,
  chooseFile,
  DAY,
  eventually,
  launchApp,
  ok,
  parentWithChildren,
  requestBooking,
  samplePhoto,
  shownWidth,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

async function newChat() {
  const [provider, parent] = [await approvedProvider(server), await parentWithChildren(server)];
  const { conversationId } = await requestBooking(parent, provider);
  const messages = `/conversations/${conversationId}/messages`;
  return {
    provider,
    parent,
    path: `chats/${conversationId}`,
    say: (text) => ok(parent.post(messages, { clientId: text, text })),
    received: async () => (await allItems(parent, messages)).reverse(),
  };
}

async function send(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('log').getByText(text).waitFor();
}

const labelled = (page, state) => page.getByRole('log').getByText(state, { exact: true });

test('acceptance check 11: offline chat', async (t) => {
  const { provider, parent, path, received } = await newChat();
  const page = await app.open(t, { as: provider, path });
  await page.getByText('Say hello').waitFor();
  const socket = await parent.connect();

  await page.context().setOffline(true);
  await page.getByRole('status').getByText('Offline').waitFor();
  await send(page, 'Lina is asleep');
  await labelled(page, 'Queued').waitFor();
  assert.deepEqual(await received(), []);

  await page.context().setOffline(false);
  const { id, conversationId, text } = await socket.next('message:new');
  assert.equal(text, 'Lina is asleep');
  await labelled(page, 'Sent').waitFor();
  await socket.ask('message:read', { conversationId, upToId: id });
  await labelled(page, 'Read').waitFor();
});

test('a lost ack, two more offline and a restart: all three arrive once, in order', async (t) => {
  const { provider, parent, path, received } = await newChat();
  const page = await app.open(t, { as: provider, path });
  // The line goes dead just after the first message has left.
  let dead = false;
  await page.routeWebSocket(/socket\.io/, (line) => {
    if (dead) return line.close();
    const far = line.connectToServer();
    far.onMessage((frame) => !dead && line.send(frame));
    line.onMessage((frame) => {
      if (!dead) far.send(frame);
      dead ||= frame.includes('message:send');
    });
  });
  await page.goto(path);
  await send(page, 'First');
  await eventually(async () => (await received()).length === 1);

  await page.context().setOffline(true);
  const buffer = await samplePhoto({ width: 90 });
  await chooseFile(page, 'Library', { name: 'صورة.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await send(page, 'Second');
  await send(page, 'Third');
  await labelled(page, 'Queued').nth(2).waitFor();

  const restarted = await page.context().newPage();
  await page.close();
  await restarted.context().setOffline(false);
  await restarted.goto(path);
  await labelled(restarted, 'Sent').nth(2).waitFor();
  const messages = await received();
  assert.deepEqual(
    messages.map(({ text }) => text),
    ['First', 'Second', 'Third'],
  );
  await ok(parent.get(messages[1].imageUrl));
  assert.equal(await shownWidth(restarted.getByRole('button', { name: 'Open photo' })), 90);
});

test('opening a chat reads it, and scrolling up brings older messages', async (t) => {
  const { provider, say } = await newChat();
  for (let number = 1; number <= 35; number += 1) await say(`Note ${number}.`);
  const page = await app.open(t, { as: provider, path: 'chats' });
  await page.getByRole('button', { name: /Test Parent.*35 unread/ }).click();
  const log = page.getByRole('log');
  await log.getByText('Note 35.').waitFor();
  await eventually(async () => (await ok(provider.get('/home'))).unreadChats === 0);

  await log.hover();
  await eventually(async () => {
    await page.mouse.wheel(0, -600);
    return log.getByText('Note 1.').isVisible();
  });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Test Parent.*Note 35/ }).waitFor();
});

test('a message queued until the chat has closed shows as failed, with the reason', async (t) => {
  const { provider, path, received } = await newChat();
  const page = await app.open(t, { as: provider, path });
  await page.getByText('Say hello').waitFor();
  await page.context().setOffline(true);
  await page.getByRole('status').getByText('Offline').waitFor();
  await send(page, 'Too late');
  await server.clock.advance(15 * DAY);

  await page.context().setOffline(false);
  await page.getByText('This chat closed 14 days after the last booking ended').waitFor();
  await labelled(page, 'Not sent').waitFor();
  await page.getByRole('textbox', { name: 'Message' }).waitFor({ state: 'hidden' });
  assert.deepEqual(await received(), []);
});

test('unsent words are still there after a restart, and gone once sent', async (t) => {
  const { provider, path } = await newChat();
  const page = await app.open(t, { as: provider, path });
  const box = page.getByRole('textbox', { name: 'Message' });
  await box.fill('She ate all her');
  await page.goto('chats');
  await page.getByRole('button', { name: 'Draft: She ate all her' }).click();
  assert.equal(await box.inputValue(), 'She ate all her');
  await send(page, 'She ate all her lunch');
  await page.reload();
  assert.equal(await box.inputValue(), '');
});
