import { useEffect, useState } from 'react';
import { useUser } from '../contexts/UserContext';
import type { OpenedPhoto, PhotoSize } from '../services/photos/photoFiles';

/** Undefined while the file opens, and null if it is missing. Give the caller a `key` of the file and size. */
export function usePhotoUri(
  file: string,
  size: PhotoSize,
): string | null | undefined {
  const { photoFiles } = useUser();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let wanted = true;
    const opening = photoFiles
      .open(file, size)
      .catch((): OpenedPhoto | null => null);
    void opening.then(opened => wanted && setUri(opened?.uri ?? null));
    return () => {
      wanted = false;
      void opening.then(opened => opened?.release());
    };
  }, [photoFiles, file, size]);

  return uri;
}
