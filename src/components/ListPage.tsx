import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../constants/theme';
import { usePageInsets } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';

/** A `Page` for long lists: it mounts only the rows on or near the screen. */
export function ListPage<Item>(list: FlatListProps<Item>): ReactElement {
  const insets = usePageInsets();
  return (
    <View style={[surfaces.page, { paddingTop: insets.top }]}>
      <FlatList
        windowSize={3}
        initialNumToRender={3}
        maxToRenderPerBatch={2}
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
