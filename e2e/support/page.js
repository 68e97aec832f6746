import { join } from 'node:path';

import { ROOT } from '../../scripts/lib/run.js';
import { signIn } from '../../server/test/support/index.js';

const LOCALES = { en: 'en-US', ar: 'ar-SA' };
const PATIENCE_MS = 30_000;

/** Saves what the page shows as e2e/screenshots/NAME.png. */
export const screenshot = (page, name) =>
  page.screenshot({ path: join(ROOT, 'e2e/screenshots', `${name}.png`), animations: 'disabled' });

// The page is a device of its own: sharing a rotating refresh token would sign both out.
async function storedSignIn(server, account) {
  const { token, refreshToken } = await signIn(server, 'provider', account.target);
  const session = { id: refreshToken.slice(-12), accessToken: token, refreshToken };
  const localStorage = [{ name: 'session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}

/** A phone-sized browser profile, with `problems`: its page errors and calls to other hosts. */
export async function openDevice(browser, server, options) {
  const { as, language = 'en', width = 390, height = 844, ...contextOptions } = options;
  const context = await browser.newContext({
    baseURL: `${server.url}/app/`,
    viewport: { width, height },
    locale: LOCALES[language],
    timezoneId: 'Asia/Riyadh',
    storageState: as && (await storedSignIn(server, as)),
    ...contextOptions,
  });
  context.setDefaultTimeout(PATIENCE_MS);

  const problems = [];
  const checkHost = (call) => {
    const { host, protocol } = new URL(call.url());
    const isOurs = ['data:', 'blob:'].includes(protocol) || host === new URL(server.url).host;
    if (!isOurs) problems.push(`Called another host: ${call.url()}`);
  };
  context.on('request', checkHost);
  context.on('page', (page) => page.on('websocket', checkHost));
  context.on('weberror', (failure) => problems.push(failure.error().stack));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) problems.push(message.text());
  });
  return { context, problems };
}
