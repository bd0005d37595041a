// The browser's service worker. It is no part of the app's bundle: see scripts/buildServiceWorker.ts.
import { cacheNames, clientsClaim } from "workbox-core";
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

declare const APP_FILES: PrecacheEntry[];
declare const SCREEN_ADDRESSES: string;
declare const HASHED_FILES: string;

// TypeScript cannot load a worker's types beside the DOM's, so these are the few that are used.
interface WorkerEvent extends Event {
  request: Request;
  resultingClientId: string;
  waitUntil(work: Promise<unknown>): void;
}
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: { get(id: string): Promise<unknown>; matchAll(): Promise<{ id: string }[]> };
  skipWaiting(): Promise<void>;
  addEventListener(type: "install", listener: (event: WorkerEvent) => void): void;
};

const precache = new PrecacheController();
precache.addToCacheList(APP_FILES);
const answerWithApp = precache.createHandlerBoundToURL("/index.html");

/** Workbox would do this as a release takes over, while an open tab may still load the old files. */
async function dropOldFilesIfAlone(opening: WorkerEvent): Promise<void> {
  await self.clients.get(opening.resultingClientId);
  const isAlone = (await self.clients.matchAll()).every(
    ({ id }) => id === opening.resultingClientId,
  );
  // The next release stores its files in the same cache.
  const { installing, waiting } = self.registration;
  if (isAlone && !installing && !waiting) await precache.activate(opening);
}

// A release takes over once it is stored whole. No tab is reloaded: each gets it at its next start.
self.addEventListener("install", (event) => {
  void precache.install(event);
  void self.skipWaiting();
});
clientsClaim();

registerRoute(
  new NavigationRoute(
    (call) => {
      call.event.waitUntil(dropOldFilesIfAlone(call.event as WorkerEvent));
      return answerWithApp(call);
    },
    { allowlist: [new RegExp(SCREEN_ADDRESSES)] },
  ),
);
registerRoute(new PrecacheRoute(precache));
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && new RegExp(HASHED_FILES).test(url.pathname),
  async ({ request }) =>
    (await caches.match(request, { cacheName: cacheNames.precache })) ?? fetch(request),
);
