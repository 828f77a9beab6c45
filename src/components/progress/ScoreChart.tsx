import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';
import { palette } from '../../constants/theme';
import type { Score } from '../../rules/model';
import { isDone, isReliable } from '../../rules/scoreOutlook';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Touchable } from '../Touchable';
import {
  chartLayout,
  findingOf,
  GRID_VALUES,
  PLOT_HEIGHT,
  yOf,
} from './chartLayout';
import { ChartMarks, DOTS } from './ChartMarks';
import { DrawIn } from './DrawIn';
import { Legend } from './Legend';
import { spokenRange } from './scoreCopy';

const AXIS_WIDTH = 30;
const LABEL = { width: 32, height: 16 };

interface ScoreChartProps {
  scores: readonly Score[];
  onOpen(dayNumber: number): void;
}

/** One picture to a screen reader or a keyboard, which reach each score through its row. */
export function ScoreChart({ scores, onOpen }: ScoreChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const layout = width > 0 ? chartLayout(scores, width) : undefined;
  const spoken = scores
    .filter(isDone)
    .map(
      score =>
        `Day ${score.dayNumber}, ${isReliable(score) ? spokenRange(score.figures) : 'not compared'}`,
    );
  const kinds = new Set(scores.filter(isDone).map(findingOf));

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab measures 0 in a browser, which would draw the chart in again on each return.
    if (nativeEvent.layout.width > 0)
      setWidth(nativeEvent.layout.width - AXIS_WIDTH);
  }

  return (
    <View style={styles.chart}>
      <Text style={text.eyebrow}>Change since Day 1</Text>
      <View>
        <View
          accessible
          role="img"
          aria-label={`Chart of scores. ${spoken.join('. ')}.`}
          onLayout={measure}
          style={styles.plot}
        >
          {GRID_VALUES.map(value => (
            <View
              key={value}
              style={[styles.gridRow, { top: yOf(value) - LABEL.height / 2 }]}
            >
              <View style={[surfaces.rest, styles.gridLine]} />
              <Text
                allowFontScaling={false}
                style={[styles.label, styles.value]}
              >
                {value}
              </Text>
            </View>
          ))}
          {layout && (
            <View style={StyleSheet.absoluteFill}>
              <DrawIn width={width}>
                <ChartMarks layout={layout} width={width} />
              </DrawIn>
            </View>
          )}
          {layout?.dayLabels.map(({ dayNumber, x }) => (
            <Text
              key={dayNumber}
              allowFontScaling={false}
              style={[styles.label, styles.day, { left: x - LABEL.width / 2 }]}
            >
              {dayNumber}
            </Text>
          ))}
        </View>
        {layout?.marks.map(({ dayNumber, x }) => (
          <Touchable
            key={dayNumber}
            aria-hidden
            tabIndex={-1}
            onPress={() => onOpen(dayNumber)}
            style={[
              styles.slot,
              { left: x - layout.slotWidth / 2, width: layout.slotWidth },
            ]}
          />
        ))}
      </View>
      <Legend keys={[...kinds].map(kind => DOTS[kind])} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8 },
  plot: { height: PLOT_HEIGHT + LABEL.height },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL.height,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.hairline,
  },
  label: { fontSize: 12, color: palette.secondary },
  value: { minWidth: AXIS_WIDTH, textAlign: 'right' },
  day: {
    position: 'absolute',
    top: PLOT_HEIGHT,
    width: LABEL.width,
    textAlign: 'center',
  },
  slot: { position: 'absolute', top: 0, height: PLOT_HEIGHT },
});
