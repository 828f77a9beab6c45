import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Explainer, type ExplainerProps } from '../Explainer';

/** Stands where the picture would be, and is read out at once. */
export function CameraMessage(copy: ExplainerProps): ReactElement {
  return (
    <View role="alert">
      <Explainer {...copy} />
    </View>
  );
}
