// Part of the service worker, whose notifications alone can have buttons or outlive their tab.

async function openApp(tap) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const { scope } = self.registration;
  const open = tabs.find(({ url }) => `${url}/`.startsWith(scope));
  const tab = open ?? (await self.clients.openWindow(scope));
  tab?.postMessage(tap);
  await open?.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp({ ...event.notification.data, action: event.action || undefined }));
});
