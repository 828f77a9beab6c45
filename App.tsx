import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/components/GestureRoot';
import { ServicesContext } from './src/contexts/ServicesContext';
import { UserContext } from './src/contexts/UserContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { createRecordWriter } from './src/store/storage/recordWriter';
import {
  openUserData,
  startBackgroundWork,
  type UserData,
} from './src/store/userData';
import { surfaces } from './src/styles/surfaces';

export function App({ services }: { services: Services }): ReactElement {
  const [user, setUser] = useState<UserData | null>(null);
  useEffect(() => {
    void openUserData(
      services,
      createRecordWriter(services.storage),
      'local',
    ).then(setUser);
  }, [services]);
  useEffect(
    () => (user ? startBackgroundWork(user, services) : undefined),
    [user, services],
  );

  return (
    <GestureRoot style={surfaces.page}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StatusBar style="light" />
          <UserContext value={user}>{user && <RootNavigator />}</UserContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
