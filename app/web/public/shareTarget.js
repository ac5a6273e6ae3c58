/* global self, caches */
// Part of the service worker: keeps what another app shares until the page takes it.
const SHARE_ADDRESS = `${self.registration.scope}share`;

async function keepShare(request) {
  const share = new Response(await request.formData());
  share.headers.set('date', new Date().toUTCString());
  await (await caches.open('kith-share')).put(SHARE_ADDRESS, share);
  return Response.redirect(self.registration.scope, 303);
}

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.method === 'POST' && request.url === SHARE_ADDRESS) {
    event.respondWith(keepShare(request));
  }
});
