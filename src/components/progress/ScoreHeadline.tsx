import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ScoreFigures } from '../../../contract/scores';
import { hues } from '../../constants/theme';
import { text } from '../../styles/text';
import { Figure } from '../Figure';
import { NO_CLEAR_CHANGE, rangeText, spokenRange } from './scoreCopy';

interface ScoreHeadlineProps {
  label: string;
  figures: ScoreFigures;
}

/** A range that starts at 0 may be noise alone, so words lead and its numbers follow. */
export function ScoreHeadline({
  label,
  figures,
}: ScoreHeadlineProps): ReactElement {
  const isClear = figures.low > 0;
  const spoken = `${label}: ${isClear ? '' : `${NO_CLEAR_CHANGE}, `}${spokenRange(figures)} of 100`;
  return (
    <View accessible role="group" aria-label={spoken} style={styles.headline}>
      {isClear ? (
        <Figure
          label={label}
          value={rangeText(figures)}
          unit="of 100"
          size={36}
          color={hues.purple.text}
        />
      ) : (
        <>
          <Figure
            label={label}
            value={NO_CLEAR_CHANGE}
            color={hues.purple.text}
          />
          <Text style={text.explanationBright}>
            {rangeText(figures)} of 100. An outline often takes weeks to change
            enough for a photo to show it.
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ headline: { gap: 4 } });
