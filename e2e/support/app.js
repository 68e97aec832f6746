import assert from 'node:assert/strict';

import { buildWeb } from '../../scripts/lib/expo.js';
import { launchServer } from '../../server/test/support/index.js';
import { launchBrowser } from './browser.js';
import { openDevice } from './page.js';

// Tabs are drawn ahead of their first visit, so their texts would match at unforeseeable times.
function ignoreScreensBehind(page) {
  for (const method of ['getByText', 'getByLabel']) {
    const find = page[method].bind(page);
    page[method] = (...what) =>
      find(...what).and(page.locator(':not([aria-hidden=true] [role=main] *)'));
  }
}

/** The real server with an up-to-date web build, and a browser. Options are `launchServer`'s. */
export async function launchApp(options) {
  await buildWeb();
  const server = await launchServer(options);
  const browser = await launchBrowser().catch(async (error) => {
    await server.stop();
    throw error;
  });

  return {
    server,
    browser,

    /**
     * A page on a new device, closed when test `t` ends; a page error or a call to another host
     * fails that test. `path` is relative to /app/. `as` is a provider to be signed in already,
     * which moves the clock a minute if that provider has only just had a code. Also takes
     * `language`, `width`, `height`, Playwright's context options, and `prepare(page)`, which runs
     * before the app loads.
     */
    async open(t, { path = '', prepare, ...device } = {}) {
      const { context, problems } = await openDevice(browser, server, device);
      t.after(async () => {
        await context.close();
        assert.deepEqual(problems, []);
      });
      const page = await context.newPage();
      ignoreScreensBehind(page);
      await prepare?.(page);
      await page.goto(path.replace(/^\//, ''));
      return page;
    },

    stop: () => Promise.all([browser.close(), server.stop()]),
  };
}
