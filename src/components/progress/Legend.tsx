import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radii } from '../../constants/theme';
import { text } from '../../styles/text';

export interface LegendKey {
  words: string;
  fill: string;
  stroke?: string;
}

export function Legend({ keys }: { keys: LegendKey[] }): ReactElement {
  return (
    <View style={styles.legend}>
      {keys.map(({ words, fill, stroke = fill }) => (
        <View key={words} style={styles.key}>
          <View
            style={[styles.dot, { backgroundColor: fill, borderColor: stroke }]}
          />
          <Text style={[text.caption, styles.words]}>{words}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  words: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderWidth: 1.5, borderRadius: radii.capsule },
});
