/* global self */
// Part of the service worker: hands a tap on a notification to the page.
self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) return self.clients.openWindow('/app/');
      page.postMessage({ tappedNotice: event.notification.tag });
      return page.focus();
    }),
  );
});
