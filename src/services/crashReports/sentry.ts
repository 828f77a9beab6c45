import { captureException, flush, init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

export interface Reporter {
  capture(error: unknown, handled: boolean): void;
  flush(): Promise<unknown>;
}

export function startSentry(dsn: string): Reporter {
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Breadcrumbs quote URLs, taps and the console, and a native crash would carry them past `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return {
    capture(error, handled) {
      captureException(error, { mechanism: { type: 'generic', handled } });
    },
    flush,
  };
}
