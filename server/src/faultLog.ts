function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/**
 * Logs only the innermost error, as the query layer's wrapper lists the query's
 * values, and blanks addresses, which a mail server's refusal repeats.
 */
export function logFault(context: string, error: unknown): void {
  const cause = rootCause(error) as Partial<Error> | undefined;
  const text = String(cause?.stack ?? cause?.message ?? cause);
  const withoutAddresses = text.replace(/\S+@[\w.-]+(?![\w./-])/g, '[address]');
  console.error(`${new Date().toISOString()} ${context}: ${withoutAddresses}`);
}

/** Returns a function that logs the advice the first time it is called. */
export function warnOnce(advice: string): () => void {
  let warned = false;
  return () => {
    if (!warned) console.error(advice);
    warned = true;
  };
}
