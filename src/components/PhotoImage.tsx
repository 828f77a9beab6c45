import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette } from '../constants/theme';
import { useUser } from '../contexts/UserContext';
import { usePhotosLocked } from '../hooks/usePhotoLock';
import type { PhotoSize } from '../services/photos/photoFiles';
import { surfaces } from '../styles/surfaces';
import { SubjectIcon, type SubjectIconName } from './Icon';
import { LockedPhoto } from './lock/LockedPhoto';
import { Picture } from './Picture';

interface PhotoImageProps {
  file: string;
  size: PhotoSize;
  /** For screen readers. Without it the picture is decoration. */
  label?: string;
  /** The photo's file is on another of the user's phones. */
  elsewhere?: boolean;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** One of the user's stored photos, or a placeholder while it is locked or not on this phone. */
export function PhotoImage({
  style,
  elsewhere,
  ...picture
}: PhotoImageProps): ReactElement {
  const locked = usePhotosLocked();
  const { file, size } = picture;
  return (
    <View style={[styles.frame, style]}>
      {elsewhere ? (
        <Placeholder
          icon="cellphone"
          label="Photo on another phone"
          size={size}
        />
      ) : locked ? (
        <LockedPhoto size={size} />
      ) : (
        // The key keeps one file's picture from showing for the next.
        <StoredPicture key={`${size}/${file}`} {...picture} />
      )}
    </View>
  );
}

function Placeholder({
  icon,
  label,
  size,
}: {
  icon: SubjectIconName;
  label: string;
  size: PhotoSize;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, surfaces.centred, styles.placeholder]}
    >
      <SubjectIcon
        name={icon}
        color={palette.secondaryBright}
        size={size === 'full' ? 44 : 18}
      />
    </View>
  );
}

function StoredPicture({
  file,
  size,
  label,
  fit = 'cover',
}: PhotoImageProps): ReactElement | null {
  const { photoFiles } = useUser();
  // Undefined while the file opens, and null if it is missing or damaged.
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let wanted = true;
    const opening = photoFiles.open(file, size).catch(() => null);
    void opening.then(opened => wanted && setUri(opened?.uri ?? null));
    return () => {
      wanted = false;
      void opening.then(opened => opened?.release());
    };
  }, [photoFiles, file, size]);

  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <Placeholder icon="image-off-outline" label="Photo missing" size={size} />
    );
  }
  return (
    <Picture
      uri={uri}
      file={file}
      fit={fit}
      label={label}
      onError={() => setUri(null)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  placeholder: { backgroundColor: palette.raised },
});
