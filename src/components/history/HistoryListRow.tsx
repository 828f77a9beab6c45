import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, sizes, spacing } from '../../constants/theme';
import type { HistoryRow, SetUnfolded } from '../../hooks/useHistoryRows';
import type { Attempt } from '../../rules/model';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';
import { AttemptCard } from './AttemptCard';
import { DeleteAttemptSheet } from './DeleteSheets';
import { weekDates } from './historyCopy';
import { WeekGrid } from './WeekGrid';

/** Stands alone at the foot of an attempt, away from anything that is tapped every day. */
function DeleteRow({ attempt }: { attempt: Attempt }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setAsking(true)}
        style={[styles.delete, surfaces.centred]}
      >
        <Text style={text.error}>Delete attempt</Text>
      </Touchable>
      {asking && (
        <DeleteAttemptSheet
          attempt={attempt}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function HistoryListRow({
  row,
  onUnfold,
}: {
  row: HistoryRow;
  onUnfold: SetUnfolded;
}): ReactElement {
  switch (row.kind) {
    case 'attempt':
      return (
        <AttemptCard
          attempt={row.attempt}
          unfolded={row.unfolded}
          comparable={row.comparable}
          onUnfold={onUnfold}
        />
      );
    case 'week':
      return <WeekGrid attempt={row.attempt} weekIndex={row.weekIndex} />;
    case 'bareWeeks':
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
              onPress={() => onUnfold(row.key, true)}
            />
          </GroupedRows>
        </View>
      );
    case 'delete':
      // The list reuses rows. The key keeps an open sheet from passing to another attempt.
      return <DeleteRow key={row.key} attempt={row.attempt} />;
  }
}

const styles = StyleSheet.create({
  folded: { marginTop: spacing.gutter },
  delete: {
    alignSelf: 'center',
    minHeight: sizes.touch,
    marginTop: spacing.betweenSections,
    marginBottom: spacing.betweenCards,
    paddingHorizontal: spacing.gutter,
  },
});
