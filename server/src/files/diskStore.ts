import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './fileStore';
import { syncToDisk } from './syncToDisk';

export async function openDiskStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return {
    async write(name, content) {
      await writeFile(join(folder, name), content, {
        mode: 0o600,
        flush: true,
      });
      await syncToDisk(folder);
    },
    read: name => readFile(join(folder, name)),
    remove: name => rm(join(folder, name), { force: true }),
  };
}
