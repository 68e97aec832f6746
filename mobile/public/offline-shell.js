self.importScripts('alert-taps.js');

// The network always comes first, so an update is never held back. The page fills the cache.
const { scope } = self.registration;

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (!request.url.startsWith(scope.slice(0, -1))) return;
  const kept = () =>
    caches.match(request.mode === 'navigate' ? scope : request, { ignoreVary: true });
  event.respondWith(fetch(request).catch(async () => (await kept()) ?? Response.error()));
});
