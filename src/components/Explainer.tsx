import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { spacing, type Hue } from '../constants/theme';
import { text } from '../styles/text';
import type { SubjectIconName } from './Icon';
import { IconDisc } from './IconDisc';

export interface ExplainerProps {
  icon: SubjectIconName;
  hue: Hue;
  title: string;
  /** A paragraph each. */
  lines: readonly string[];
}

/** A large tinted disc, a title and grey text: the head of a sheet, or an empty state. */
export function Explainer({
  icon,
  hue,
  title,
  lines,
}: ExplainerProps): ReactElement {
  return (
    <View style={styles.explainer}>
      <IconDisc icon={icon} hue={hue} size={76} />
      <Text
        role="heading"
        aria-level={2}
        style={[text.title, text.centred, styles.wide]}
      >
        {title}
      </Text>
      {lines.map(line => (
        <Text
          key={line}
          style={[text.explanationBright, text.centred, styles.wide]}
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  explainer: { alignItems: 'center', gap: spacing.betweenCards },
  wide: { alignSelf: 'stretch' },
});
