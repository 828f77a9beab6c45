import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { palette, spacing } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';

/** Covers whatever the account may be about to change. */
export function CheckingAccount(): ReactElement {
  return (
    <View
      role="status"
      style={[StyleSheet.absoluteFill, surfaces.centred, styles.cover]}
    >
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <Text style={[text.explanation, text.centred]}>
        Checking your account…
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    zIndex: 2,
    gap: spacing.betweenCards,
    backgroundColor: palette.page,
  },
});
