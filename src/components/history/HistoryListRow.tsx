import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import type { HistoryRow } from '../../hooks/useHistoryRows';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { AttemptCard } from './AttemptCard';
import { weekDates } from './weekDates';
import { WeekGrid } from './WeekGrid';

export function HistoryListRow({
  row,
  onFlip,
}: {
  row: HistoryRow;
  onFlip(key: string): void;
}): ReactElement {
  switch (row.kind) {
    case 'attempt':
      return (
        <AttemptCard
          attempt={row.attempt}
          unfolded={row.unfolded}
          onFlip={onFlip}
        />
      );
    case 'week':
      return <WeekGrid attempt={row.attempt} weekIndex={row.weekIndex} />;
    case 'emptyWeeks':
      return (
        <View style={styles.folded}>
          <GroupedRows>
            <ListRow
              title={`Weeks ${row.span.firstWeek + 1}–${row.span.lastWeek + 1} · no photos`}
              detail={weekDates(row.attempt, row.span)}
              trailing={
                <ControlIcon name="chevron-down" color={palette.secondary} />
              }
              aria-expanded={false}
              onPress={() => onFlip(row.key)}
            />
          </GroupedRows>
        </View>
      );
  }
}

const styles = StyleSheet.create({ folded: { marginTop: spacing.gutter } });
