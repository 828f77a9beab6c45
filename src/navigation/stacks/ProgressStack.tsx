import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ProgressScreen } from '../../screens/ProgressScreen';
import { ScoreDetailScreen } from '../../screens/ScoreDetailScreen';
import type { ProgressRoutes } from '../routes';
import { useStackOptions } from '../stackOptions';

const Stack = createStackNavigator<ProgressRoutes>();

export function ProgressStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="ScoreDetail" getComponent={() => ScoreDetailScreen} />
    </Stack.Navigator>
  );
}
