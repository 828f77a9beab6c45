import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Explainer, type ExplainerProps } from '../Explainer';

/** Stands where the picture would be, and is read out at once. */
export function CameraMessage(copy: ExplainerProps): ReactElement {
  useAnnouncement(`${copy.title}. ${copy.lines.join(' ')}`);
  return (
    <View role="alert">
      <Explainer {...copy} />
    </View>
  );
}
