import { open } from 'node:fs/promises';

/** Flushes a file's content, or a folder's list of names. */
export async function syncToDisk(path: string): Promise<void> {
  // Windows flushes nothing that was opened for reading, and no folder.
  if (process.platform === 'win32') return;
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
