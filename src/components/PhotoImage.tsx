import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette } from '../constants/theme';
import { usePhotoUri } from '../hooks/usePhotoUri';
import type { PhotoSize } from '../services/photos/photoFiles';
import { surfaces } from '../styles/surfaces';
import { SubjectIcon } from './Icon';
import { Picture } from './Picture';

interface PhotoImageProps {
  file: string;
  size: PhotoSize;
  /** For screen readers. Without it the picture is decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** One of the user's stored photos, or a placeholder if its file is missing. */
export function PhotoImage({
  style,
  ...picture
}: PhotoImageProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {/* The key keeps one file's picture from showing for the next. */}
      <StoredPicture key={`${picture.size}/${picture.file}`} {...picture} />
    </View>
  );
}

function StoredPicture({
  file,
  size,
  label,
  fit = 'cover',
}: PhotoImageProps): ReactElement | null {
  const uri = usePhotoUri(file, size);
  const [damaged, setDamaged] = useState(false);
  if (uri === undefined) return null;
  if (uri === null || damaged) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo missing"
        style={[StyleSheet.absoluteFill, surfaces.centred, styles.missing]}
      >
        <SubjectIcon
          name="image-off-outline"
          color={palette.secondaryBright}
          size={size === 'full' ? 44 : 18}
        />
      </View>
    );
  }
  return (
    <Picture
      uri={uri}
      file={file}
      fit={fit}
      label={label}
      onError={() => setDamaged(true)}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  missing: { backgroundColor: palette.raised },
});
