import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { SettingsScreen } from '../../screens/SettingsScreen';
import type { SettingsRoutes } from '../routes';
import { useStackOptions } from '../stackOptions';

const Stack = createStackNavigator<SettingsRoutes>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
