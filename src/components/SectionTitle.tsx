import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { spacing } from '../constants/theme';
import { text } from '../styles/text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} style={[text.section, styles.title]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.betweenSections - spacing.betweenCards },
});
