/** Keeps the app's own files, as they load, so that the page also opens without a connection. */
export async function keepAppShell() {
  // Browsers allow this only on HTTPS and localhost.
  if (__DEV__ || !window.isSecureContext) return;
  const base = `${window.location.origin}/app/`;
  await navigator.serviceWorker.register(`${base}offline-shell.js`);

  // Script names carry their content's hash, so together they name this build.
  const build = [...document.querySelectorAll('script[defer]')].map(({ src }) => src).join();
  const cache = await caches.open(build);
  const older = (await caches.keys()).filter((name) => name !== build);
  await Promise.all(older.map((name) => caches.delete(name)));

  const seen = new Set((await cache.keys()).map(({ url }) => url));
  function keep(url) {
    if (!url.startsWith(base) || seen.has(url)) return;
    seen.add(url);
    // One that fails is tried again at the next start.
    cache.add(url).catch(() => {});
  }
  keep(base);
  new PerformanceObserver((loads) => loads.getEntries().forEach(({ name }) => keep(name))).observe({
    type: 'resource',
    buffered: true,
  });
}
