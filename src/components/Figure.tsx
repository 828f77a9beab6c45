import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette } from '../constants/theme';
import { text } from '../styles/text';

interface FigureProps {
  value: string | number;
  color?: string;
  /** Small words before and after the value, as in "Day 4 of 75". */
  prefix?: string;
  unit?: string;
  /** A caption above. */
  label?: string;
  size?: number;
  centred?: boolean;
}

/** A big coloured numeral with its smaller upper-case unit. */
export function Figure({
  value,
  color = palette.text,
  prefix,
  unit,
  label,
  size = 28,
  centred,
}: FigureProps): ReactElement {
  const small = [styles.small, { fontSize: Math.round((size * 2) / 3) }];
  return (
    <View accessible style={styles.figure}>
      {label && (
        <Text style={[text.caption, centred && text.centred]}>{label}</Text>
      )}
      <Text
        style={[
          styles.value,
          { color, fontSize: size },
          centred && text.centred,
        ]}
      >
        {prefix && <Text style={small}>{prefix} </Text>}
        {value}
        {unit && <Text style={small}> {unit}</Text>}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  value: { fontWeight: '700', fontVariant: ['tabular-nums'] },
  small: { textTransform: 'uppercase' },
});
