import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, spacing } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';
import { GlassDisc } from './GlassDisc';

export interface PageHeaderProps {
  title: string;
  /** A small upper-case line, such as a date. */
  eyebrow?: string;
  eyebrowColor?: string;
  onBack?(): void;
  /** At the title's right, such as a menu disc. */
  accessory?: ReactNode;
}

export function PageHeader({
  title,
  eyebrow,
  eyebrowColor = palette.secondary,
  onBack,
  accessory,
}: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <GlassDisc icon="chevron-left" label="Back" onPress={onBack} />
      )}
      <View style={surfaces.row}>
        <View style={surfaces.rest}>
          {eyebrow && (
            <Text style={[text.eyebrow, { color: eyebrowColor }]}>
              {eyebrow}
            </Text>
          )}
          <Text role="heading" aria-level={1} style={text.largeTitle}>
            {title}
          </Text>
        </View>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.betweenCards } });
