/** Every record of one user starts with this. `userKey` is a hash of their address. */
export function userPrefix(userKey: string): string {
  return `daykeep/user/${userKey}/`;
}

export function attemptKey(userKey: string, sequence: number): string {
  return `${userPrefix(userKey)}attempt/${sequence}`;
}

export function attemptIndexKey(userKey: string): string {
  return `${userPrefix(userKey)}attempt-index`;
}

/** The sequence numbers of a user's attempts, newest first. */
export function attemptSequences(
  userKey: string,
  keys: readonly string[],
): number[] {
  const prefix = `${userPrefix(userKey)}attempt/`;
  return keys
    .filter(key => key.startsWith(prefix))
    .map(key => Number(key.slice(prefix.length)))
    .filter(Number.isSafeInteger)
    .sort((first, second) => second - first);
}
