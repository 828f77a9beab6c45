import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoSize } from '../services/photos/photoFiles';

interface PhotoImageProps {
  file: string;
  size: PhotoSize;
  /** For screen readers. Without it the picture is decoration. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** One of the user's stored photos, or a placeholder if its file is missing. */
export function PhotoImage({ style }: PhotoImageProps): ReactElement {
  return <View style={style} />;
}
