import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Explainer } from '../components/Explainer';
import { HistoryHeader } from '../components/history/HistoryHeader';
import { HistoryListRow } from '../components/history/HistoryListRow';
import { PageFoot } from '../components/PageFoot';
import { hues, spacing } from '../constants/theme';
import { useHistoryRows, type HistoryRow } from '../hooks/useHistoryRows';
import { useNewsRoom } from '../hooks/useNewsRoom';
import { usePageInsets } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';

const keyOf = (row: HistoryRow): string => row.key;
const kindOf = (row: HistoryRow): string => row.kind;
/** A week's height is kept ready beyond the screen. A browser's default is twice that, which slows the opening. */
const DRAW_DISTANCE = 250;
// Otherwise a new attempt would arrive above the top of the screen.
const KEEP_OFFSET = { disabled: true };

function NoAttempts(): ReactElement {
  return (
    <View style={surfaces.middle}>
      <Explainer
        icon="image-multiple"
        hue={hues.purple}
        title="Your photos will be here"
        lines={['Start a challenge on Today, and watch it grow week by week.']}
      />
    </View>
  );
}

export function HistoryScreen(): ReactElement {
  const { rows, setUnfolded } = useHistoryRows();
  const insets = usePageInsets();
  const { hasNews, freed, onNewsHeight } = useNewsRoom();
  const renderRow = useCallback(
    ({ item }: { item: HistoryRow }) => (
      <HistoryListRow row={item} onUnfold={setUnfolded} />
    ),
    [setUnfolded],
  );
  return (
    <View style={[surfaces.page, { paddingTop: insets.top }]}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={KEEP_OFFSET}
        ListHeaderComponent={HistoryHeader}
        ListEmptyComponent={NoAttempts}
        contentContainerStyle={[
          surfaces.column,
          styles.content,
          {
            paddingBottom: hasNews
              ? spacing.betweenCards
              : insets.bottom + freed,
          },
        ]}
      />
      <PageFoot onNewsHeight={onNewsHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingTop: 8 },
});
