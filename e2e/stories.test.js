import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  acceptedBooking,
  allItems,
  approvedProvider,
  button,
  chooseFile,
  eventually,
  launchApp,
  ok,
  parentWithChildren,
  samplePhoto,
  shownWidth,
} from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

/** Three seconds of moving colours, filmed by the browser. */
const filmClip = (page) =>
  page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const brush = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/webm;codecs=vp9',
    });
    const parts = [];
    recorder.ondataavailable = ({ data }) => data.size > 0 && parts.push(data);
    recorder.start(100);
    for (let hue = 0; parts.length < 30; hue += 5) {
      brush.fillStyle = `hsl(${hue} 80% 60%)`;
      brush.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((stopped) => Object.assign(recorder, { onstop: stopped }).stop());
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });

test('acceptance check 10: story audience', async (t) => {
  const page = await app.open(t, { as: await approvedProvider(server), path: 'stories' });
  await button(page, 'New story').click();
  await page.getByText('No parents to share with today').waitFor();
  assert.ok(await button(page, 'Post story').isDisabled());
});

test('a photo story survives a failed upload, reaches its audience and counts a view', async (t) => {
  const provider = await approvedProvider(server, { capacity: 2 });
  const chosen = await parentWithChildren(server, 1, { displayName: 'Chosen Parent' });
  const other = await parentWithChildren(server);
  for (const parent of [chosen, other]) await acceptedBooking(parent, provider);
  const page = await app.open(t, { as: provider, path: 'stories' });
  await button(page, 'New story').click();

  const photo = { name: 'رسمة.jpg', mimeType: 'image/jpeg' };
  const buffer = await samplePhoto({ width: 3000, height: 1500 });
  await chooseFile(page, 'Library', { ...photo, buffer: buffer.subarray(0, buffer.length / 2) });
  await page.getByText('This photo is damaged or incomplete').waitFor();
  await chooseFile(page, 'Library', { ...photo, buffer });
  assert.equal(await shownWidth(page.getByRole('main').last()), 2048);
  await page.getByRole('radio', { name: 'Choose bookings' }).click();
  await page.getByRole('checkbox', { name: /Chosen Parent/ }).click();
  await page.getByRole('textbox', { name: /Caption/ }).fill('Finger painting');

  await page.context().route('**/media', (call) => call.abort(), { times: 1 });
  await button(page, 'Post story').click();
  await button(page, 'Retry').click();
  await button(page, /Finger painting/).click();
  const viewer = page.getByRole('main').filter({ has: button(page, 'Close') });
  await viewer.getByText('Seen by 0 of 1').waitFor();
  await viewer.getByRole('img', { name: 'Photo' }).waitFor();
  assert.equal(await shownWidth(viewer), 2048);

  assert.deepEqual(await allItems(other, '/parent/stories'), []);
  const [story] = await allItems(chosen, '/parent/stories');
  await ok(chosen.post(`/parent/stories/${story.id}/view`));
  await viewer.getByText('Seen by 1 of 1').waitFor();
});

test('a video story is converted, posted and played, and one cut short is refused', async (t) => {
  const [provider, parent] = [await approvedProvider(server), await parentWithChildren(server)];
  await acceptedBooking(parent, provider);
  const page = await app.open(t, { as: provider, path: 'stories' });
  await button(page, 'New story').click();
  const buffer = Buffer.from(await filmClip(page));
  await chooseFile(page, 'Library', { name: 'clip.webm', mimeType: 'video/webm', buffer });
  await page.locator('video').waitFor();
  await button(page, 'Post story').click();

  await button(page, /Video/).click();
  const player = page.locator('video[src*="/signed"]');
  await eventually(() => player.evaluate((video) => video.currentTime > 0));
  const [{ mediaUrl }] = await allItems(parent, '/parent/stories');
  const { headers, body } = await parent.get(mediaUrl);
  assert.equal(headers['content-type'], 'video/mp4');

  await page.goto('stories/new');
  const cut = body.subarray(0, body.length / 3);
  await chooseFile(page, 'Library', { name: 'cut.mp4', mimeType: 'video/mp4', buffer: cut });
  await page.getByText('This video is damaged or incomplete').waitFor();
});
