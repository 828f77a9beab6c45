import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../../screens/HistoryScreen';
import type { HistoryRoutes } from '../routes';
import { useStackOptions } from '../stackOptions';

const Stack = createStackNavigator<HistoryRoutes>();

export function HistoryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
