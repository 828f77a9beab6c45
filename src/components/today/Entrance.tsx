import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { animatedPartsIfLoaded } from '../useAnimatedParts';
import type { EntranceProps } from './AnimatedEntrance';

/** Springs in when it mounts, or simply appears if the animation has not loaded yet. */
export function Entrance({ from, ...props }: EntranceProps): ReactElement {
  const [parts] = useState(animatedPartsIfLoaded);
  return parts ? (
    <parts.AnimatedEntrance from={from} {...props} />
  ) : (
    <View {...props} />
  );
}
