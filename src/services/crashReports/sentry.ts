import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

export type CaptureError = (error: unknown, handled: boolean) => void;

export function startSentry(dsn: string): CaptureError {
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Breadcrumbs quote URLs, taps and the console, and a native crash would carry them past `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return (error, handled) => {
    captureException(error, { mechanism: { type: 'generic', handled } });
  };
}
