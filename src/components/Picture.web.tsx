import type { ReactElement } from 'react';
import type { PictureProps } from './Picture';

// expo-image measures and redraws each picture in a browser, which would double History's opening time.
export function Picture({
  uri,
  fit,
  label = '',
  onError,
}: PictureProps): ReactElement {
  return (
    <img
      src={uri}
      alt={label}
      draggable={false}
      onError={onError}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
      }}
    />
  );
}
