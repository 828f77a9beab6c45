import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { palette, radii, spacing } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { ControlIcon } from './Icon';

type ScrollAreaProps = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle'
> & {
  /** How much of the area's foot lies under a bar. */
  covered?: number;
  /** Height that the area has gained, which the content gains too while scrolled. */
  freed?: number;
};

/** Scrolls down, and shows an arrow while it is at the top with more below. */
export function ScrollArea({
  style,
  covered = 0,
  freed = 0,
  children,
  ...scroller
}: ScrollAreaProps): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [atTop, setAtTop] = useState(true);
  // Content ends in padding, which is not worth scrolling to.
  const hasMore = contentHeight - height > spacing.betweenSections;
  return (
    <View style={[styles.area, style]}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, tall) => setContentHeight(tall)}
        onScroll={({ nativeEvent }) =>
          setAtTop(nativeEvent.contentOffset.y < spacing.gutter)
        }
        {...scroller}
      >
        {children}
        {freed > 0 && !atTop && <View style={{ height: freed }} />}
      </ScrollView>
      {hasMore && atTop && (
        <View
          testID="more-below"
          style={[
            styles.arrow,
            surfaces.centred,
            surfaces.untouchable,
            { bottom: covered + 4 },
          ]}
        >
          <ControlIcon name="chevron-down" size={18} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  arrow: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: 40,
    height: 24,
    borderRadius: radii.capsule,
    borderWidth: 0.8,
    borderColor: palette.glassRim,
    backgroundColor: palette.hairline,
  },
});
