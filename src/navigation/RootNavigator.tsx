import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CameraScreen } from '../screens/CameraScreen';
import { ChooseModeScreen } from '../screens/ChooseModeScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DayScreen } from '../screens/DayScreen';
import { FinishScreen } from '../screens/FinishScreen';
import { ModeDetailScreen } from '../screens/ModeDetailScreen';
import { QuestionnaireScreen } from '../screens/QuestionnaireScreen';
import { RecoveredScreen } from '../screens/RecoveredScreen';
import { navigationTheme } from './navigationTheme';
import type { RootRoutes } from './routes';
import { useStackOptions } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootRoutes>();

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Questionnaire"
          getComponent={() => QuestionnaireScreen}
        />
        <Stack.Screen name="ChooseMode" getComponent={() => ChooseModeScreen} />
        <Stack.Screen name="ModeDetail" getComponent={() => ModeDetailScreen} />
        <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
        <Stack.Screen name="Finish" getComponent={() => FinishScreen} />
        <Stack.Screen
          name="Day"
          getComponent={() => DayScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="Recovered" getComponent={() => RecoveredScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
