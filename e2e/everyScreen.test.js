import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { busyCentre } from './support/busyCentre.js';
import {
  button,
  draftProvider,
  eventually,
  launchApp,
  screenshot,
  sheetOf,
} from './support/index.js';
import { accessFaults, installPhoneFonts, layoutFaults, setTextScale } from './support/layout.js';

const app = await launchApp();
after(app.stop);
const { provider, ids } = await busyCentre(app.server);

const byName = (...paths) =>
  Object.fromEntries(paths.map((path) => [path.replace(/\W/g, '-') || 'home', path]));
const LISTS = byName(
  ...['requests', '', 'bookings', 'bookings?view=day', 'chats', 'stories', 'stories/new'],
  ...['availability', 'earnings', 'transactions', 'wallet', 'wallet/releases', 'bank-accounts'],
  ...['notifications', 'settings/notifications', 'profile', 'services', 'reviews'],
);
const RECORDS = {
  request: `bookings/${ids.request}`,
  accepted: `bookings/${ids.accepted}`,
  chat: `chats/${ids.chat}`,
  story: `stories/${ids.story}`,
  transaction: `transactions/${ids.transaction}`,
  settlement: `settlements/${ids.settlement}`,
  qualification: `profile/qualification/${ids.qualification}`,
};
const SCREENS = { ...LISTS, ...RECORDS, ...byName('profile/edit', 'settings') };
const SMALL_PHONE = { width: 320, height: 568 };

const isData = ({ pathname }) => !/^\/(app|auth|health|socket\.io|profile)\b/.test(pathname);
const amountsIn = (text) => text.match(/KWD\s[\d,.]+/g) ?? [];

/** Opens a path as the browser's history does, without loading the app again. */
async function visit(page, path) {
  const screen = page.getByRole('main').last();
  const left = await screen.innerText();
  await page.evaluate((to) => {
    history.pushState(null, '', `/app/${to}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await eventually(async () => (await screen.innerText()) !== left);
}

const hasLoaded = (page) =>
  eventually(async () => (await page.getByRole('progressbar').count()) === 0);

// A list takes a few frames to measure its rows, so only a fault that stays counts.
const lastingFaults = (page) =>
  eventually(async () => (await layoutFaults(page)).length === 0 && [], { timeout: 5000 }).catch(
    () => layoutFaults(page),
  );

async function assertSound(page, screens, moreFaults = () => [], isReady = hasLoaded) {
  const faults = [];
  for (const [name, path] of Object.entries(screens)) {
    await visit(page, path);
    await isReady(page);
    const found = [...(await lastingFaults(page)), ...(await moreFaults(name))];
    faults.push(...found.map((fault) => `${name} ${fault}`));
  }
  assert.deepEqual(faults, []);
}

async function open(t, { textScale = 1, prepare, ...device }) {
  const page = await app.open(t, {
    as: provider,
    path: 'settings',
    prepare: (blank) =>
      Promise.all([installPhoneFonts(blank), setTextScale(blank, textScale), prepare?.(blank)]),
    ...device,
  });
  await page.getByRole('heading', { level: 1 }).waitFor();
  return page;
}

for (const [language, size] of [
  ['en', { width: 390 }],
  ['ar', SMALL_PHONE],
]) {
  test(`every screen fits and is accessible in ${language} at ${size.width} wide`, async (t) => {
    const page = await open(t, { language, ...size });
    await assertSound(page, SCREENS, async (name) => {
      await screenshot(page, `${language}-${name}`);
      return accessFaults(page);
    });
  });
}

test('every screen fits a tablet, and is readable once the device turns dark', async (t) => {
  const page = await open(t, { language: 'ar', width: 768, height: 1024 });
  await page.emulateMedia({ colorScheme: 'dark' });
  const groundOf = (screen) => getComputedStyle(screen).backgroundColor;
  assert.equal(await page.getByRole('main').last().evaluate(groundOf), 'rgb(10, 18, 32)');
  await assertSound(page, SCREENS, () => accessFaults(page));
});

test('every screen fits a small phone at twice the text size', async (t) => {
  const page = await open(t, { textScale: 2, ...SMALL_PHONE });
  const fontSize = await page
    .getByText('Sign out')
    .evaluate((text) => getComputedStyle(text).fontSize);
  assert.equal(fontSize, '30px');
  await assertSound(page, SCREENS);
});

test('every list of a new account fits, and none of them fails', async (t) => {
  const page = await open(t, { as: await draftProvider(app.server), ...SMALL_PHONE });
  await assertSound(page, LISTS, () => page.getByRole('alert').allInnerTexts());
});

test('a screen that waits for its data says so, and shows no amounts', async (t) => {
  const page = await open(t, {
    prepare: (blank) => blank.context().route(isData, () => {}),
    ...SMALL_PHONE,
  });
  const screen = page.getByRole('main').last();
  // While they load, one booking looks like another.
  const { accepted, ...records } = RECORDS;
  await assertSound(
    page,
    { ...LISTS, ...records },
    async () => amountsIn(await screen.innerText()),
    () => screen.getByText('Loading…').first().waitFor(),
  );
});

test('offline, every screen fits under its banner and none of them fails', async (t) => {
  const page = await open(t, { language: 'ar', ...SMALL_PHONE });
  await assertSound(page, SCREENS);
  await page.context().setOffline(true);
  const { story, ...withBanner } = SCREENS;
  const banner = page.getByRole('main').last().getByRole('status').getByText('تُعرض آخر نسخة');
  await assertSound(
    page,
    withBanner,
    () => page.getByRole('alert').allInnerTexts(),
    () => banner.waitFor().then(() => hasLoaded(page)),
  );
});

test('a failed call shows its cause and Retry, and no amounts', async (t) => {
  const error = { code: 'too_fast', message: 'Refused by this test' };
  const refuse = (call) => call.fulfill({ status: 429, json: { error } });
  const page = await open(t, {
    prepare: (blank) => blank.context().route(isData, refuse),
    ...SMALL_PHONE,
  });
  await assertSound(page, { ...LISTS, ...RECORDS }, async () => {
    const screen = page.getByRole('main').last();
    return eventually(async () => {
      const text = await screen.innerText();
      assert.match(text, /Refused by this test\s+Retry/);
      return amountsIn(text);
    });
  });
});

test('a field and its button stay in view when the keyboard takes half the screen', async (t) => {
  const page = await open(t, { path: 'bank-accounts', ...SMALL_PHONE });
  await button(page, 'Add a bank account').click();
  const field = sheetOf(page).getByRole('textbox', { name: 'IBAN' });
  await field.click();
  await page.setViewportSize({ width: 320, height: 310 });
  await eventually(async () => {
    const [iban, save] = [await field.boundingBox(), await button(page, 'Save').boundingBox()];
    return iban.y > 0 && iban.y + iban.height <= save.y && save.y + save.height <= 310;
  });
  assert.deepEqual(await lastingFaults(page), []);
});
