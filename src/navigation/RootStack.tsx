import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { LegalScreen } from '../screens/LegalScreen';
import { navigationTheme } from './navigationTheme';
import type { RootRoutes } from './routes';
import { useStackOptions } from './stackOptions';

const Stack = createStackNavigator<RootRoutes>();
export const RootScreen = Stack.Screen;

interface RootStackProps {
  initialState?: InitialState;
  children: ReactNode;
}

/** These screens and the legal pages. No others exist while it is up, so nothing can navigate past it. */
export function RootStack({
  initialState,
  children,
}: RootStackProps): ReactElement {
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      initialState={initialState}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        {children}
        <RootScreen name="Legal" getComponent={() => LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
