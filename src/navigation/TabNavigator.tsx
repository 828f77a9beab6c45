import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { HistoryScreen } from '../screens/HistoryScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { ProgressStack } from './stacks/ProgressStack';
import { TabScene } from './TabScene';
import { TabsFrame } from './TabsFrame';

const Tabs = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps): ReactElement => (
  <FloatingTabBar {...props} />
);

const scene = ({ children }: { children: ReactElement }): ReactElement => (
  <TabScene>{children}</TabScene>
);

// With inline requires, `getComponent` leaves a screen's modules unloaded until it opens.
// A tab with one screen has no stack, which would only slow its opening.
export function TabNavigator(): ReactElement {
  return (
    <TabsFrame>
      <Tabs.Navigator
        tabBar={tabBar}
        screenLayout={scene}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="TodayTab" component={TodayScreen} />
        <Tabs.Screen name="ProgressTab" getComponent={() => ProgressStack} />
        <Tabs.Screen name="HistoryTab" getComponent={() => HistoryScreen} />
        <Tabs.Screen name="SettingsTab" getComponent={() => SettingsScreen} />
      </Tabs.Navigator>
    </TabsFrame>
  );
}
