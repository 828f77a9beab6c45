import type { PhotoSize } from './photoFiles';

export const PHOTO_DATABASE = 'daykeep-photos';
export const PHOTO_TABLE = 'photos';

export function photoKey(userKey: string, size: PhotoSize, file = ''): string {
  return `${userKey}/${size}/${file}`;
}
