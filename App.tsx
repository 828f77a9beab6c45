import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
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

interface AppProps {
  services: Services;
  session: Session;
}

export function App({ services, session }: AppProps): ReactElement {
  useAfterFirstFrame(session);
  return (
    <GestureRoot style={surfaces.page}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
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
