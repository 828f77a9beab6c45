import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { hues, spacing } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useProfile } from '../../hooks/useProfile';
import { useSync } from '../../hooks/useSync';
import { acceptUpdate, appUpdate } from '../../services/offlineCopy';
import { surfaces } from '../../styles/surfaces';
import { Banner, type BannerProps } from '../Banner';
import { runName } from './syncCopy';

function useMostUrgent(): BannerProps | undefined {
  const { writer, link, profile } = useUser();
  const failing = useStore(writer.status, status => status.failing);
  const stayed = useStore(link.state, state => state.stayed);
  const restoring = useSync(state => state.restoring);
  const offline = useSync(
    state => !!state.restoring && state.waitingForConnection,
  );
  const { worker } = useStore(appUpdate);
  const noticeDue = useProfile(state => state.accountNoticeDue);
  const saved = useStore(link.state, state => state.savedAt !== undefined);

  if (failing) {
    return {
      alert: true,
      hue: hues.red,
      icon: 'content-save-alert',
      title: 'Your last changes are not saved',
      detail:
        'Storage may be full. Free some space and keep the app open: it keeps trying.',
      action: { label: 'Retry', onPress: () => void writer.flush() },
    };
  }
  // After the failing write, whose change a reload would lose.
  if (worker) {
    return {
      hue: hues.blue,
      icon: 'update',
      title: 'A new version is ready',
      action: { label: 'Update', onPress: () => acceptUpdate(worker) },
    };
  }
  if (stayed) {
    return {
      hue: hues.blue,
      icon: 'shield-check',
      title: `${runName(stayed)}, is still here`,
      detail: 'It had gone further on another phone.',
      action: {
        label: 'OK',
        onPress: () => void link.update({ stayed: undefined }),
      },
    };
  }
  if (restoring && !offline) {
    return {
      hue: hues.purple,
      icon: 'cloud-download',
      title: `Bringing back photos: ${restoring.done} of ${restoring.total}`,
    };
  }
  if (noticeDue && saved) {
    return {
      hue: hues.blue,
      icon: 'cloud-check',
      title: 'Your days are now kept in your account',
      detail: 'They come back on a new phone, with the scored photos.',
      action: {
        label: 'OK',
        onPress: () => void profile.update({ accountNoticeDue: undefined }),
      },
    };
  }
  return undefined;
}

/** Sits above the tabs: a failing write, an update, or news from the account. */
export function TopBanner(): ReactElement | null {
  const banner = useMostUrgent();
  const { top } = useSafeAreaInsets();
  if (!banner) return null;
  // The page below leaves room for the status bar too; the negative margin takes that back.
  return (
    <View
      style={[
        surfaces.column,
        styles.banner,
        { marginTop: top, marginBottom: -top },
      ]}
    >
      <Banner {...banner} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { zIndex: 1, paddingHorizontal: spacing.gutter, paddingTop: 8 },
});
