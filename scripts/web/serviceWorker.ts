// Serves one whole build from its cache. The build bundles this file and defines `BUILD`.
declare const BUILD: { id: string; files: string[] };

// TypeScript cannot load its worker types beside the page's, so these are the parts in use.
interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
  addRoutes?(rules: { condition: object; source: { cacheName: string } }[]): Promise<void>;
}
declare const self: {
  location: Location;
  clients: {
    claim(): Promise<void>;
    matchAll(options: { includeUncontrolled: true }): Promise<unknown[]>;
  };
  skipWaiting(): Promise<void>;
  addEventListener(type: 'install' | 'activate', listener: (event: WorkerEvent) => void): void;
  addEventListener(
    type: 'message',
    listener: (event: WorkerEvent & { source: MessagePort }) => void,
  ): void;
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; respondWith(response: Promise<Response>): void }) => void,
  ): void;
};

const CACHE_PREFIX = 'wardrobe-app-';
const cacheName = CACHE_PREFIX + BUILD.id;
const files = new Set(BUILD.files);

/** A browser that knows such routes reads these from the cache without starting this worker. */
const LAUNCH_ROUTES = ['/', '/_expo/*', '/assets/*.wasm'].map((pathname) => ({
  condition: { urlPattern: { pathname, search: '' } },
  source: { cacheName },
}));

self.addEventListener('install', (event) => {
  event.waitUntil(Promise.allSettled([event.addRoutes?.(LAUNCH_ROUTES)]));
  // `addAll` fetches in parallel and stores all or nothing, so half a build is never served.
  event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll(BUILD.files)));
});

async function dropOtherBuilds(): Promise<void> {
  for (const name of await caches.keys()) {
    if (name.startsWith(CACHE_PREFIX) && name !== cacheName) await caches.delete(name);
  }
}

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOtherBuilds().then(() => self.clients.claim()));
});

// A tab that runs the old build still loads its screens from the old cache, so it must close first.
self.addEventListener('message', (event) => {
  event.waitUntil(
    self.clients
      .matchAll({ includeUncontrolled: true })
      .then((tabs) => (tabs.length > 1 ? event.source.postMessage('not now') : self.skipWaiting())),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const url = new URL(request.url);
  if (request.method !== 'GET' || url.origin !== self.location.origin) return;
  const path = request.mode === 'navigate' ? '/' : decodeURIComponent(url.pathname);
  if (!files.has(path)) return;
  event.respondWith(
    caches.match(path, { cacheName, ignoreVary: true }).then((cached) => cached ?? fetch(request)),
  );
});

export {};
