import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BannerProps } from '../components/Banner';
import { runName } from '../components/sync/syncCopy';
import { useClockBanner } from '../components/today/ClockWarning';
import { hues } from '../constants/theme';
import { NewsContext } from '../contexts/NewsContext';
import { useUser } from '../contexts/UserContext';
import { useProfile } from '../hooks/useProfile';
import { useSync } from '../hooks/useSync';
import { acceptUpdate, appUpdate } from '../services/offlineCopy';

function useMostUrgent(): BannerProps | undefined {
  const { writer, link, profile } = useUser();
  const failing = useStore(writer.status, status => status.failing);
  const stayed = useStore(link.state, state => state.stayed);
  const restoring = useSync(state => state.restoring);
  const offline = useSync(
    state => !!state.restoring && state.waitingForConnection,
  );
  const clock = useClockBanner('server');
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
  if (clock) return clock;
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

/** Gives the tabs their news: a failing write, a wrong clock, an update, or word from the account. */
export function NewsProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <NewsContext value={useMostUrgent()}>{children}</NewsContext>;
}
