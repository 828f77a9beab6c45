import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri: string;
  fit: 'cover' | 'contain';
  /** For screen readers. Without it the picture is decoration. */
  label?: string;
  /** Set for a stored photo, which may then be cached, in memory only. */
  file?: string;
  onError?(): void;
}

/** Fills its parent. */
export function Picture({
  uri,
  fit,
  label,
  file,
  onError,
}: PictureProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={file}
      cachePolicy={file ? 'memory' : 'none'}
      contentFit={fit}
      accessible={!!label}
      accessibilityLabel={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
