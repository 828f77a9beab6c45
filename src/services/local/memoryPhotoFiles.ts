import type { PhotoFiles, PreparedPhoto } from '../photos/photoFiles';

export function createMemoryPhotoFiles(
  photos = new Map<string, PreparedPhoto>(),
): PhotoFiles {
  return {
    save: async (file, photo) => void photos.set(file, photo),
    restore: async (file, bytes) => {
      const uri = `memory:${file}/${bytes.byteLength}`;
      photos.set(file, { uri, thumbnailUri: uri, widthPx: 0, heightPx: 0 });
    },
    open: async (file, size) => {
      const photo = photos.get(file);
      if (!photo) return null;
      const uri = size === 'full' ? photo.uri : photo.thumbnailUri;
      return { uri, release: () => {} };
    },
    remove: async files => files.forEach(file => photos.delete(file)),
    list: async () => [...photos.keys()],
    removeAll: async () => photos.clear(),
  };
}
