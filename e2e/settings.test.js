import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { approvedProvider, launchApp } from './support/index.js';

const app = await launchApp();
after(app.stop);
const { server } = app;

test('Arabic mirrors the app at once, and is remembered', async (t) => {
  const page = await app.open(t, { as: await approvedProvider(server), path: 'settings' });
  const sideOf = async (name) => {
    const { x } = await page.getByRole('button', { name }).boundingBox();
    return x < page.viewportSize().width / 2 ? 'left' : 'right';
  };
  assert.equal(await sideOf('Back'), 'left');
  await page.getByRole('radio', { name: 'العربية' }).click();
  assert.equal(await sideOf('رجوع'), 'right');
  await page.reload();
  assert.equal(await sideOf('رجوع'), 'right');
});
