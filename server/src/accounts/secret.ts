import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

type Purpose = 'access' | 'refresh' | 'address' | 'client' | 'code';

/** Keyed, because an address or six digits can be guessed from a plain hash. */
export type KeyedHash = (purpose: Purpose, text: string) => string;

export function keyedHashWith(secret: string): KeyedHash {
  return (purpose, text) =>
    createHmac('sha256', secret)
      .update(`${purpose}:${text}`)
      .digest('base64url');
}

export async function storedSecret(dataDir: string): Promise<string> {
  const path = join(dataDir, 'signing-secret');
  const draft = `${path}.${randomUUID()}`;
  const secret = randomBytes(32).toString('base64url');
  await writeFile(draft, secret, { mode: 0o600, flush: true });
  try {
    // Linking never overwrites, so processes that start together agree.
    await link(draft, path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
  return readFile(path, 'utf8');
}
