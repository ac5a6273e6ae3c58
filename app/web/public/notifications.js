/* global self */
// Part of the service worker: hands a tap on a notification to a page, opening one if need be.
self.addEventListener('notificationclick', event => {
  const { tag } = event.notification;
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([page]) => {
      if (!page) {
        return self.clients.openWindow(
          `/app/?notice=${encodeURIComponent(tag)}`,
        );
      }
      page.postMessage({ tappedNotice: tag });
      return page.focus();
    }),
  );
});
