import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { AreaScore } from '../../../contract/scores';
import { hues, palette, radii, spacing } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { areaNames, changeNames, rangeText, spokenRange } from './scoreCopy';

const BAR_HEIGHT = 7;

export function AreaRow({ score }: { score: AreaScore }): ReactElement {
  const { area, change, low, high } = score;
  const measured = change !== 'unmeasured';
  const hue = change === 'unclear' ? hues.grey : hues.purple;
  const spoken = [
    areaNames[area],
    changeNames[change],
    ...(measured ? [spokenRange(score)] : []),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={spoken.join(', ')}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text style={[text.body, styles.name]}>{areaNames[area]}</Text>
        <Text style={text.caption}>{changeNames[change]}</Text>
        {measured && (
          <Text style={[text.row, styles.range, { color: hue.text }]}>
            {rangeText(score)}
          </Text>
        )}
      </View>
      {measured && (
        <View style={[surfaces.row, styles.track]}>
          <View style={{ flex: low }} />
          <View
            style={[
              styles.bar,
              { flex: high - low, backgroundColor: hue.vivid },
            ]}
          />
          <View style={{ flex: 100 - high }} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.betweenCards, gap: 8 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  name: { flexGrow: 1 },
  range: { fontVariant: ['tabular-nums'] },
  track: {
    gap: 0,
    borderRadius: radii.capsule,
    backgroundColor: palette.raised,
  },
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.capsule,
  },
});
