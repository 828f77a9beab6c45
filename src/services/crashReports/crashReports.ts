import { startSentry } from './sentry';

/** Starts Sentry at once, since it reports no native crash until then. Returns the function that reports an error. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  const capture = startSentry(dsn);
  return error => capture(error, true);
}
