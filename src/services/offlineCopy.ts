// The service worker that keeps the app's own files in a browser. Phones never start it.
import { createStore } from 'zustand/vanilla';

/** Holds the worker of a newer build, once that build has downloaded whole. */
export const appUpdate = createStore<{ worker: ServiceWorker | null }>(() => ({
  worker: null,
}));

function watchForUpdates(registration: ServiceWorkerRegistration): void {
  const offer = (): void =>
    appUpdate.setState({
      // The very first worker also waits for a moment, and is no update.
      worker: registration.active && registration.waiting,
    });
  const watchDownload = (): void =>
    registration.installing?.addEventListener('statechange', offer);
  offer();
  watchDownload();
  registration.addEventListener('updatefound', watchDownload);
  // An installed app can stay open for weeks. Offline, the check fails until next time.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => {});
  });
}

export function keepOfflineCopy(): void {
  // A page on plain HTTP has no service workers, and some private windows refuse them.
  navigator.serviceWorker
    ?.register('/sw.js')
    .then(watchForUpdates)
    .catch(() => {});
}

/** Reloads the page into the newer build. */
export function acceptUpdate(worker: ServiceWorker): void {
  worker.addEventListener('statechange', () => location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}
