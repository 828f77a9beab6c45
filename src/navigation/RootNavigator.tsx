import type { InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AccountGate } from '../components/sync/AccountGate';
import { useUser } from '../contexts/UserContext';
import { CameraScreen } from '../screens/CameraScreen';
import { ChooseModeScreen } from '../screens/ChooseModeScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DayScreen } from '../screens/DayScreen';
import { FinishScreen } from '../screens/FinishScreen';
import { ModeDetailScreen } from '../screens/ModeDetailScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayThroughScreen } from '../screens/PlayThroughScreen';
import { QuestionnaireScreen } from '../screens/QuestionnaireScreen';
import { RecoveredScreen } from '../screens/RecoveredScreen';
import { WeekScreen } from '../screens/WeekScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { UserData } from '../store/userData';
import { RootScreen, RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

// On these screens a sideways drag, or Back, means something of its own.
const NO_SWIPE_BACK = { gestureEnabled: false };

/** A user with no attempt goes on from where they left off. The tabs lie beneath, so that Back leads to Settings. */
function firstScreens({
  challenge,
  profile,
}: UserData): InitialState | undefined {
  const { attempts, unreadable } = challenge.state.getState();
  const { waitingStart, questionnaire } = profile.state.getState();
  if (attempts.length + unreadable.length > 0 || waitingStart) return undefined;
  const name = questionnaire ? 'ChooseMode' : 'Questionnaire';
  return { index: 1, routes: [{ name: 'Tabs' }, { name }] };
}

export function WelcomeNavigator(): ReactElement {
  return (
    <RootStack>
      <RootScreen name="Welcome" getComponent={() => WelcomeScreen} />
    </RootStack>
  );
}

function AppStack(): ReactElement {
  const user = useUser();
  return (
    <RootStack initialState={firstScreens(user)}>
      <RootScreen name="Tabs" component={TabNavigator} />
      <RootScreen
        name="Questionnaire"
        getComponent={() => QuestionnaireScreen}
        options={NO_SWIPE_BACK}
      />
      <RootScreen name="ChooseMode" getComponent={() => ChooseModeScreen} />
      <RootScreen name="ModeDetail" getComponent={() => ModeDetailScreen} />
      <RootScreen name="Camera" getComponent={() => CameraScreen} />
      <RootScreen name="Finish" getComponent={() => FinishScreen} />
      <RootScreen name="Week" getComponent={() => WeekScreen} />
      <RootScreen
        name="Day"
        getComponent={() => DayScreen}
        options={NO_SWIPE_BACK}
      />
      <RootScreen
        name="Compare"
        getComponent={() => CompareScreen}
        options={NO_SWIPE_BACK}
      />
      <RootScreen
        name="PlayThrough"
        getComponent={() => PlayThroughScreen}
        options={NO_SWIPE_BACK}
      />
      <RootScreen
        name="Recovered"
        getComponent={() => RecoveredScreen}
        options={NO_SWIPE_BACK}
      />
    </RootStack>
  );
}

/** The signed-in user's screens: the Paywall alone, until they have an entitlement. */
export function RootNavigator(): ReactElement {
  const { billing } = useUser();
  const entitled = useStore(billing.state, state => state.entitlement?.active);
  return entitled ? (
    <AccountGate>
      <AppStack />
    </AccountGate>
  ) : (
    <RootStack>
      <RootScreen name="Paywall" getComponent={() => PaywallScreen} />
    </RootStack>
  );
}
