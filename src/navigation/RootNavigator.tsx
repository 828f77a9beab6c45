import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useUser } from '../contexts/UserContext';
import { CameraScreen } from '../screens/CameraScreen';
import { ChooseModeScreen } from '../screens/ChooseModeScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DayScreen } from '../screens/DayScreen';
import { FinishScreen } from '../screens/FinishScreen';
import { ModeDetailScreen } from '../screens/ModeDetailScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { QuestionnaireScreen } from '../screens/QuestionnaireScreen';
import { RecoveredScreen } from '../screens/RecoveredScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { RootScreen, RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

// The tabs lie beneath, so that Back leads to Settings.
const QUESTIONNAIRE_FIRST = {
  index: 1,
  routes: [{ name: 'Tabs' }, { name: 'Questionnaire' }],
};

export function WelcomeNavigator(): ReactElement {
  return (
    <RootStack>
      <RootScreen name="Welcome" getComponent={() => WelcomeScreen} />
    </RootStack>
  );
}

/** The signed-in user's screens: the Paywall alone, until they have an entitlement. */
export function RootNavigator(): ReactElement {
  const { billing, challenge } = useUser();
  const entitled = useStore(billing.state, state => state.entitlement?.active);
  if (!entitled) {
    return (
      <RootStack key="paywall">
        <RootScreen name="Paywall" getComponent={() => PaywallScreen} />
      </RootStack>
    );
  }

  const { attempts, unreadable } = challenge.state.getState();
  const isNew = attempts.length + unreadable.length === 0;
  return (
    <RootStack key="app" initialState={isNew ? QUESTIONNAIRE_FIRST : undefined}>
      <RootScreen name="Tabs" component={TabNavigator} />
      <RootScreen
        name="Questionnaire"
        getComponent={() => QuestionnaireScreen}
        options={{ gestureEnabled: false }}
      />
      <RootScreen name="ChooseMode" getComponent={() => ChooseModeScreen} />
      <RootScreen name="ModeDetail" getComponent={() => ModeDetailScreen} />
      <RootScreen name="Camera" getComponent={() => CameraScreen} />
      <RootScreen name="Finish" getComponent={() => FinishScreen} />
      <RootScreen
        name="Day"
        getComponent={() => DayScreen}
        options={{ gestureEnabled: false }}
      />
      <RootScreen name="Compare" getComponent={() => CompareScreen} />
      <RootScreen name="Recovered" getComponent={() => RecoveredScreen} />
    </RootStack>
  );
}
