import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Explainer } from '../components/Explainer';
import { HistoryHeader } from '../components/history/HistoryHeader';
import { HistoryListRow } from '../components/history/HistoryListRow';
import { ListPage } from '../components/ListPage';
import { hues } from '../constants/theme';
import { useHistoryRows } from '../hooks/useHistoryRows';
import { surfaces } from '../styles/surfaces';

export function HistoryScreen(): ReactElement {
  const { rows, flip } = useHistoryRows();
  return (
    <ListPage
      data={rows}
      renderItem={({ item }) => <HistoryListRow row={item} onFlip={flip} />}
      ListHeaderComponent={HistoryHeader}
      ListEmptyComponent={
        <View style={surfaces.middle}>
          <Explainer
            icon="image-multiple"
            hue={hues.purple}
            title="Your photos will be here"
            lines={[
              'Start a challenge on Today. Each attempt appears here week by week, with its daily photos and checklists.',
            ]}
          />
        </View>
      }
    />
  );
}
