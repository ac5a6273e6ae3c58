/* global self, caches */
// Part of the service worker. A new build takes over at once, while open pages
// go on loading screens of their own build, which the server has no more.
const EARLIER = 'kith-earlier-';
const BUILDS_KEPT = 3;

const isAsset = ({ url }) =>
  url.startsWith(`${self.registration.scope}assets/`);

async function keepPresentBuild() {
  const names = await caches.keys();
  const precache = names.find(name => name.startsWith('workbox-precache'));
  if (!self.registration.active || !precache) return;
  const present = await caches.open(precache);
  const kept = await caches.open(EARLIER + Date.now());
  for (const request of (await present.keys()).filter(isAsset)) {
    await kept.put(request, await present.match(request));
  }
}

async function dropOldestBuilds() {
  const names = (await caches.keys()).filter(name => name.startsWith(EARLIER));
  for (const name of names.slice(0, -BUILDS_KEPT)) await caches.delete(name);
}

self.addEventListener('install', event => event.waitUntil(keepPresentBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOldestBuilds()));

// An asset's name holds a hash of its contents, so any cache's copy will do.
self.addEventListener('fetch', event => {
  const { request } = event;
  if (!isAsset(request)) return;
  event.respondWith(
    caches
      .match(request, { ignoreVary: true })
      .then(copy => copy ?? fetch(request)),
  );
});
