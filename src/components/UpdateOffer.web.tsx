import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { hues, spacing } from '../constants/theme';
import { useUser } from '../contexts/UserContext';
import { acceptUpdate, appUpdate } from '../services/offlineCopy';
import { surfaces } from '../styles/surfaces';
import { Banner } from './Banner';

/** Sits above the tabs once a newer build has downloaded. */
export function UpdateOffer(): ReactElement | null {
  const { worker } = useStore(appUpdate);
  // A reload would lose a change that is not stored yet.
  const unsaved = useStore(useUser().writer.status, status => status.failing);
  const { top } = useSafeAreaInsets();
  if (!worker || unsaved) return null;
  // The page below leaves room for the status bar too; the negative margin takes that back.
  return (
    <View
      style={[
        surfaces.column,
        styles.offer,
        { marginTop: top, marginBottom: -top },
      ]}
    >
      <Banner
        hue={hues.blue}
        icon="update"
        title="A new version is ready"
        action={{ label: 'Update', onPress: () => acceptUpdate(worker) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingTop: 8 },
});
