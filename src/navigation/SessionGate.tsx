import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FaultPage } from '../components/account/FaultPage';
import { hues } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { UserContext } from '../contexts/UserContext';
import { RootNavigator, WelcomeNavigator } from './RootNavigator';

const STORAGE_FAULTS = {
  loadFailed: {
    title: 'Daykeep can’t open its storage',
    lines: [
      'Nothing has been changed. Free some space if it is short, then try again.',
    ],
  },
  eraseFailed: {
    title: 'Not everything is erased yet',
    lines: [
      'Your account is deleted, but some of its data is still on this phone.',
    ],
  },
};

/** Shows whatever the session allows: a fault, Welcome, or the user's own screens. */
export function SessionGate(): ReactElement | null {
  const { storage } = useServices();
  const session = useSession();
  const current = useStore(session.state);

  switch (current.status) {
    case 'loading':
      return null;
    case 'loadFailed':
    case 'eraseFailed':
      return (
        <FaultPage
          icon="database-alert"
          hue={hues.red}
          {...STORAGE_FAULTS[current.status]}
          action="Try again"
          onPress={session.reload}
        />
      );
    case 'takenOver':
      return (
        <FaultPage
          icon="tab"
          hue={hues.blue}
          title="Daykeep is open in another tab"
          lines={[
            'It runs in one tab at a time, so that neither overwrites the other.',
          ]}
          action="Use here"
          onPress={storage.takeBack}
        />
      );
    case 'signedOut':
      return <WelcomeNavigator />;
    case 'signedIn':
      return (
        <UserContext key={current.user.userKey} value={current.user}>
          <RootNavigator />
        </UserContext>
      );
  }
}
