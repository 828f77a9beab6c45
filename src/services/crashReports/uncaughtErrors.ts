import type { Unsubscribe } from '../foreground';

/** Resolves once the error is as safe as it can be made, since a fatal one then ends the app. */
export type UncaughtListener = (error: unknown) => Promise<void>;

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

/** Stands in for Sentry's own handlers until it has loaded. */
export function watchUncaughtErrors(listener: UncaughtListener): Unsubscribe {
  const systemHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void listener(error).finally(() => systemHandler(error, isFatal));
  });
  // Sentry's tracker replaces this one.
  const { HermesInternal } = globalThis as { HermesInternal?: Hermes };
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => void listener(error),
  });
  return () => ErrorUtils.setGlobalHandler(systemHandler);
}
