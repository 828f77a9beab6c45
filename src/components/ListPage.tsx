import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../constants/theme';
import { usePageInsets } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';

/** A `Page` for long lists: it mounts only the rows on or near the screen. */
export function ListPage<Item>(list: FlatListProps<Item>): ReactElement {
  const insets = usePageInsets();
  // Rows beyond the screen wait, so that they do not hold up the photos in view.
  const [scrolled, setScrolled] = useState(false);
  return (
    <View style={[surfaces.page, { paddingTop: insets.top }]}>
      <FlatList
        windowSize={scrolled ? 3 : 1.2}
        onScroll={() => setScrolled(true)}
        initialNumToRender={3}
        maxToRenderPerBatch={1}
        contentContainerStyle={[
          surfaces.column,
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
        {...list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: 8 },
});
