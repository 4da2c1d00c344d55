/* global self, caches, SHELL */
// Lets the web app start when the server is out of reach. It keeps the build's own files, which
// addServiceWorker.js lists in SHELL, and never keeps an answer from the API.
const CACHE = `twinlatch-${SHELL.version}`;
const PATIENCE_MS = 3000;

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(CACHE).then((cache) => cache.addAll(SHELL.files)));
});

async function forgetOlderBuilds() {
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
  await self.clients.claim();
}

self.addEventListener('activate', (event) => event.waitUntil(forgetOlderBuilds()));

/** The server comes first, so that an upgrade shows on the next load. */
async function freshOrKept(request, file) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => null), late]);
  if (answer && answer.status < 400) return answer;
  return (await caches.match(file, { cacheName: CACHE, ignoreVary: true })) ?? fresh;
}

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  const file = /^\/(app(\/.*)?)?$/.test(pathname) ? '/index.html' : pathname;
  if (origin === self.location.origin && SHELL.files.includes(file))
    event.respondWith(freshOrKept(event.request, file));
});
