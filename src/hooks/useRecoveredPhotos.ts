import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useUser } from '../contexts/UserContext';

export interface RecoveredPhotos {
  files: string[];
  /** Resolves to whether the file is gone. */
  remove(file: string): Promise<boolean>;
}

/** Photo files whose record was lost, listed afresh whenever the screen comes into view. */
export function useRecoveredPhotos(): RecoveredPhotos {
  const { challenge, photoFiles } = useUser();
  const [files, setFiles] = useState<string[]>([]);

  const refresh = useCallback((): void => {
    challenge.listRecovered().then(
      found =>
        setFiles(shown => (shown.join() === found.join() ? shown : found)),
      // A folder that cannot be listed has nothing to show; the files stay as they are.
      () => {},
    );
  }, [challenge]);
  useFocusEffect(refresh);

  return {
    files,
    remove: file =>
      photoFiles
        .remove([file])
        .then(
          () => true,
          () => false,
        )
        .finally(refresh),
  };
}
