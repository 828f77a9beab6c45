import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import type { EntranceProps } from './AnimatedEntrance';

let animated: ComponentType<EntranceProps> | undefined;

/** Reanimated is slow to load, so this is called once Today is up and idle. */
export async function loadEntrances(): Promise<void> {
  animated = (await import('./AnimatedEntrance')).AnimatedEntrance;
}

/** Springs in when it mounts, or simply appears if the animation has not loaded yet. */
export function Entrance({ from, ...props }: EntranceProps): ReactElement {
  const [Animated] = useState(() => animated);
  return Animated ? <Animated from={from} {...props} /> : <View {...props} />;
}
