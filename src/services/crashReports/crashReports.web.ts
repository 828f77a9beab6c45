import type { CaptureError } from './sentry';

const LOAD_AFTER_MS = 5000;
const RETRY_MS = 30_000;
const MOST_WAITING = 50;

/**
 * Returns the function that reports an error. A browser fetches Sentry after
 * launch, so errors wait here until it has; an uncaught one fetches it at once.
 */
export function startCrashReports(dsn: string): (error: unknown) => void {
  const waiting: Parameters<CaptureError>[] = [];
  const untilLoaded = new AbortController();
  let capture: CaptureError = (error, handled) => {
    if (waiting.length < MOST_WAITING) waiting.push([error, handled]);
  };
  let loading: Promise<void> | undefined;
  let timer = setTimeout(load, LOAD_AFTER_MS);

  function load(): void {
    clearTimeout(timer);
    loading ??= import('./sentry').then(
      ({ startSentry }) => {
        untilLoaded.abort();
        capture = startSentry(dsn);
        waiting.splice(0).forEach(report => capture(...report));
      },
      () => {
        // A browser that is offline cannot fetch the library.
        loading = undefined;
        timer = setTimeout(load, RETRY_MS);
      },
    );
  }

  function onUncaught(error: unknown): void {
    capture(error, false);
    load();
  }

  const { signal } = untilLoaded;
  addEventListener('error', event => onUncaught(event.error ?? event.message), {
    signal,
  });
  addEventListener('unhandledrejection', event => onUncaught(event.reason), {
    signal,
  });
  return error => capture(error, true);
}
