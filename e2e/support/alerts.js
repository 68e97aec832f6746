export const bannerOf = (page, text) =>
  page
    .getByRole('alert')
    .filter({ has: page.getByRole('button', { name: /^(Dismiss|إخفاء)$/ }), hasText: text });

/** Opens the app, and waits until it has caught up and told the server what it has shown. */
export async function openLive(app, t, options) {
  const page = await app.open(t, options);
  // The page's own record, since the call may be over before anything here could listen for it.
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/seen')),
  );
  return page;
}

/** Headless tabs are always visible, so the page is told otherwise. */
export const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** Records the tag of each system notification in `window.raised`, and still raises it. */
export const recordSystemAlerts = (page) =>
  page.evaluate(() => {
    const { prototype } = ServiceWorkerRegistration;
    const show = prototype.showNotification;
    window.raised = [];
    prototype.showNotification = function record(title, options) {
      window.raised.push(options.tag);
      const showing = show.call(this, title, options);
      showing.then(() => (window.hasShown = true));
      return showing;
    };
  });

export const systemAlertsOf = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, actions }) => [title, ...actions.map((each) => each.title)]);
  });

/**
 * Carries the page's socket, and can cut it. While `swallowing` it loses what the server sends,
 * as a dying connection does, and while `down` it lets nobody connect. Takes effect at a reload.
 */
export async function tapSocket(page) {
  const line = { down: false, swallowing: false, connections: 0, cut: () => {} };
  await page.routeWebSocket(/socket\.io/, (client) => {
    if (line.down) return client.close();
    const server = client.connectToServer();
    line.swallowing = false;
    line.cut = () => Promise.all([client.close(), server.close()]);
    server.onMessage((frame) => {
      if (frame.startsWith('40')) line.connections += 1;
      if (!line.swallowing) client.send(frame);
    });
  });
  return line;
}
