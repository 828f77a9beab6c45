import { Image } from 'expo-image';
import { sweepCaptures } from './captures';

/** Drops every copy outside the photo store, so that the next user of the phone can meet none. */
export async function clearPhotoCaches(): Promise<void> {
  sweepCaptures();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
