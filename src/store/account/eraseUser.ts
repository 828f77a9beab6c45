import type { Services } from '../../services/services';
import { userPrefix } from '../storage/keys';
import type { RecordWriter } from '../storage/recordWriter';

/** Removes one user's records and photos. Safe to run again after an interruption. */
export async function eraseUser(
  { storage, photoFilesOf }: Pick<Services, 'storage' | 'photoFilesOf'>,
  writer: RecordWriter,
  userKey: string,
  keptKeys: readonly string[] = [],
): Promise<void> {
  const prefix = userPrefix(userKey);
  await writer.discard(prefix);
  await photoFilesOf(userKey).removeAll();
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(prefix) && !keptKeys.includes(key))
      await storage.removeItem(key);
  }
}
