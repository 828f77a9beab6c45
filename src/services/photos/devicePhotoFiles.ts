import { createMemoryPhotoFiles } from '../local/memoryPhotoFiles';
import type { PhotoFiles } from './photoFiles';

export function openPhotoFiles(_userKey: string): PhotoFiles {
  return createMemoryPhotoFiles();
}
