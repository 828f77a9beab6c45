/** One spelling per address, so that letter case or a stray space never makes a second account. */
export function normalizeEmail(typed: string): string {
  return typed.normalize('NFKC').trim().toLowerCase();
}
