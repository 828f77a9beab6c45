import type { Reporter } from './sentry';
import { watchUncaughtErrors } from './uncaughtErrors';

/** Long enough for the first frame, and the taps that the app was opened for. */
const LOAD_AFTER_MS = 5000;
const RETRY_MS = 30_000;
const MOST_WAITING = 50;
const FLUSH_MS = 2000;

/**
 * Returns the function that reports an error. Sentry is slow to load, so errors
 * wait here until it has; an uncaught one loads it at once.
 */
export function startCrashReports(
  dsn: string,
  loadSentry: () => Promise<{ startSentry(dsn: string): Reporter }>,
): (error: unknown) => void {
  const waiting: [error: unknown, handled: boolean][] = [];
  let reporter: Reporter | undefined;
  let loading: Promise<void> | undefined;
  let timer = setTimeout(load, LOAD_AFTER_MS);

  function report(error: unknown, handled: boolean): void {
    if (reporter) reporter.capture(error, handled);
    else if (waiting.length < MOST_WAITING) waiting.push([error, handled]);
  }

  function load(): Promise<void> {
    clearTimeout(timer);
    return (loading ??= loadSentry().then(
      ({ startSentry }) => {
        stopWatching();
        reporter = startSentry(dsn);
        for (const [error, handled] of waiting.splice(0))
          report(error, handled);
      },
      () => {
        // A browser that is offline cannot fetch the library.
        loading = undefined;
        timer = setTimeout(load, RETRY_MS);
      },
    ));
  }

  const stopWatching = watchUncaughtErrors(async error => {
    report(error, false);
    await load();
    const patience = new Promise(giveUp => setTimeout(giveUp, FLUSH_MS));
    await Promise.race([reporter?.flush(), patience]);
  });

  return error => report(error, true);
}
