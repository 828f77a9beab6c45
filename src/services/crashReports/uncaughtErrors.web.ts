import type { Unsubscribe } from '../foreground';

/** Stands in for Sentry's own handlers until it has loaded. */
export function watchUncaughtErrors(
  listener: (error: unknown) => Promise<void>,
): Unsubscribe {
  const watching = new AbortController();
  const { signal } = watching;
  addEventListener('error', event => listener(event.error ?? event.message), {
    signal,
  });
  addEventListener('unhandledrejection', event => listener(event.reason), {
    signal,
  });
  return () => watching.abort();
}
