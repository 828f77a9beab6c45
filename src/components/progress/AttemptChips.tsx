import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { spacing } from '../../constants/theme';
import type { Attempt } from '../../rules/model';
import { formatDate } from '../../constants/wording';
import { Chip } from '../Chip';

interface AttemptChipsProps {
  attempts: readonly Attempt[];
  selectedId: string;
  onSelect(id: string): void;
}

export function AttemptChips({
  attempts,
  selectedId,
  onSelect,
}: AttemptChipsProps): ReactElement {
  const years = new Set(attempts.map(({ startDate }) => startDate.slice(0, 4)));
  const dateStyle = years.size > 1 ? 'withYear' : 'short';
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      <View role="radiogroup" aria-label="Attempt" style={styles.chips}>
        {attempts.map(({ id, mode, startDate }) => (
          <Chip
            key={id}
            label={`${modeCopy[mode].name} · ${formatDate(startDate, dateStyle)}`}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: spacing.gutter },
});
