import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/account/CrashBoundary';
import { GestureRoot } from './src/components/GestureRoot';
import { PrivacyCover } from './src/components/PrivacyCover';
import { ServicesContext } from './src/contexts/ServicesContext';
import { SessionContext } from './src/contexts/SessionContext';
import { useAfterFirstFrame } from './src/hooks/useAfterFirstFrame';
import { SessionGate } from './src/navigation/SessionGate';
import type { Services } from './src/services/services';
import type { Session } from './src/store/account/session';
import { surfaces } from './src/styles/surfaces';

// A browser measures its insets only after the first render, which need not wait for them.
const NO_INSETS: Metrics = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

interface AppProps {
  services: Services;
  session: Session;
}

export function App({ services, session }: AppProps): ReactElement {
  useAfterFirstFrame(session);
  return (
    <GestureRoot style={surfaces.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <StatusBar style="light" />
            <CrashBoundary onError={services.reportError}>
              <SessionGate />
            </CrashBoundary>
            <PrivacyCover />
          </SessionContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
