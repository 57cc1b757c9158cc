import { Listeners } from '@fmm/core';
import type { AppUpdate } from './app-update';

const LOOK_EVERY_MS = 10 * 60_000;

const listeners = new Listeners();
let registration: ServiceWorkerRegistration | undefined;
let ready = false;

const fetchNewVersion = () => registration?.update().catch(() => undefined);

/** Calls back now and at each later step of a worker's life. */
function follow(worker: ServiceWorker | null | undefined, onState: (state: ServiceWorkerState) => void): void {
  if (!worker) return;
  worker.addEventListener('statechange', () => onState(worker.state));
  onState(worker.state);
}

function offerWhenInstalled(worker: ServiceWorker | null): void {
  follow(worker, (state) => {
    // The first worker of all installs the version that is running.
    if (state !== 'installed' || !navigator.serviceWorker.controller) return;
    ready = true;
    listeners.notify();
  });
}

/** A new version waits until someone asks for it, so that open tabs keep all of their own files. */
export const appUpdate: AppUpdate = {
  subscribe: listeners.subscribe,
  isReady: () => ready,
  async watch() {
    const registered = (registration = await navigator.serviceWorker.register('/service-worker.js'));
    offerWhenInstalled(registered.waiting ?? registered.installing);
    registered.addEventListener('updatefound', () => offerWhenInstalled(registered.installing));
    setInterval(fetchNewVersion, LOOK_EVERY_MS);
    document.addEventListener('visibilitychange', () => document.hidden || fetchNewVersion());
  },
  look: () => void fetchNewVersion(),
  async reload() {
    if (!ready) await fetchNewVersion();
    const next = registration?.installing ?? registration?.waiting;
    if (next) {
      await new Promise<void>((settled) =>
        follow(next, (state) => {
          if (state === 'installed') next.postMessage({ type: 'SKIP_WAITING' });
          if (state === 'activated' || state === 'redundant') settled();
        }),
      );
    }
    location.reload();
  },
};
