import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { frameWithin } from '../../services/photos/photoFormat';
import { surfaces } from '../../styles/surfaces';

/** The largest 3:4 box that the space left over can hold. */
export function PhotoFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [space, setSpace] = useState({ width: 0, height: 0 });
  return (
    <View
      style={[styles.space, surfaces.centred]}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      <View style={[styles.frame, frameWithin(space)]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, minHeight: 240 },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.listCard,
    backgroundColor: palette.card,
  },
});
