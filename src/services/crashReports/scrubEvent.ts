import type { ErrorEvent } from '@sentry/react-native';

const PRIVATE_TEXT: [pattern: RegExp, name: string][] = [
  [/\b(?:file|content|blob|ph|data):[^\s"')]+/gi, '[file]'],
  [/[^\s"'(]*\.(?:jpe?g|png|heic)\b/gi, '[file]'],
  [
    /(?:\/private)?\/(?:var\/mobile|data\/user|data\/data)\/[^\s"')]+/g,
    '[file]',
  ],
  [/[^\s<>(",;:]+(?:@|%40)[^\s<>)"',;]+/g, '[address]'],
  [/\bBearer\s+[^\s"']+/gi, '[token]'],
  // Tokens, user keys and photo keys: very long unbroken runs, or long ones with a digit.
  [/[\w.-]{40,}|(?=[\w.-]*\d)[\w.-]{24,}/g, '[id]'],
];
const LONGEST_TEXT = 1000;

/** A library's error can quote the path, address or header that it was given. */
export function scrubText(text: string): string {
  return PRIVATE_TEXT.reduce(
    (clean, [pattern, name]) => clean.replace(pattern, name),
    text.slice(0, LONGEST_TEXT),
  );
}

/** Keeps the error, its stack and the device's make, and drops what could name a user. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { user, request, extra, breadcrumbs, message, exception, ...kept } =
    event;
  return {
    ...kept,
    message: message && scrubText(message),
    exception: exception && {
      values: exception.values?.map(thrown => ({
        ...thrown,
        value: thrown.value && scrubText(thrown.value),
      })),
    },
  };
}
