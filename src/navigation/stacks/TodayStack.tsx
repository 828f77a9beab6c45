import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { TodayScreen } from '../../screens/TodayScreen';
import type { TodayRoutes } from '../routes';
import { useStackOptions } from '../stackOptions';

const Stack = createStackNavigator<TodayRoutes>();

export function TodayStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Today" component={TodayScreen} />
    </Stack.Navigator>
  );
}
