import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { OverlayHost } from '../components/Overlay';
import { palette } from '../constants/theme';
import { noteScreenChange } from '../hooks/useTapGuard';
import { LegalScreen } from '../screens/LegalScreen';
import type { RootRoutes } from './routes';
import { useStackOptions } from './stackOptions';
import { useBrowserBack } from './useBrowserBack';

const Stack = createStackNavigator<RootRoutes>();
export const RootScreen = Stack.Screen;

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    primary: palette.accent,
  },
};

interface RootStackProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** These screens and the legal pages. No others exist while it is up, so nothing can navigate past it. */
export function RootStack({
  initialState,
  children,
}: RootStackProps): ReactElement {
  const navigation = useNavigationContainerRef<RootRoutes>();
  useBrowserBack(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{ enabled: false }}
      initialState={initialState}
      onStateChange={noteScreenChange}
    >
      <OverlayHost>
        <Stack.Navigator screenOptions={useStackOptions()}>
          {children}
          <RootScreen name="Legal" getComponent={() => LegalScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
