import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { hues, spacing } from '../constants/theme';
import { useUser } from '../contexts/UserContext';
import { surfaces } from '../styles/surfaces';
import { Banner } from './Banner';

/** Sits above the tabs for as long as a write is failing. */
export function SaveAlert(): ReactElement | null {
  const { writer } = useUser();
  const failing = useStore(writer.status, status => status.failing);
  const { top } = useSafeAreaInsets();
  if (!failing) return null;
  // The page below leaves room for the status bar too; the negative margin takes that back.
  return (
    <View
      style={[
        surfaces.column,
        styles.alert,
        { marginTop: top, marginBottom: -top },
      ]}
    >
      <Banner
        alert
        hue={hues.red}
        icon="content-save-alert"
        title="Your last changes are not saved"
        detail="Storage may be full. Free some space and keep the app open: it keeps trying."
        action={{ label: 'Retry', onPress: () => void writer.flush() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingTop: 8 },
});
