import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import type { Attempt } from '../../rules/model';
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
  return (
    <View role="radiogroup" aria-label="Attempt" style={styles.strip}>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        initialNumToRender={4}
        data={attempts}
        extraData={selectedId}
        renderItem={({ item: { id, mode, startDate } }) => (
          <Chip
            label={`${modeCopy[mode].name} · ${formatDate(startDate, 'short')}`}
            selected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  chips: { gap: 8, paddingHorizontal: spacing.gutter },
});
