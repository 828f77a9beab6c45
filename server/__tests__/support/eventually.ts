import { setTimeout as sleep } from 'node:timers/promises';

const GIVE_UP_MS = 180_000;

/** Polls until `check` returns something truthy, and returns that. */
export async function eventually<Value>(
  check: () => Value | Promise<Value>,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + GIVE_UP_MS;
  for (;;) {
    const value = await check();
    if (value) return value;
    if (Date.now() > deadline) throw new Error(`Never came true: ${check}`);
    await sleep(20);
  }
}
