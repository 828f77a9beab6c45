import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabRoutes } from './routes';
import { HistoryStack } from './stacks/HistoryStack';
import { ProgressStack } from './stacks/ProgressStack';
import { SettingsStack } from './stacks/SettingsStack';
import { TodayStack } from './stacks/TodayStack';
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
export function TabNavigator(): ReactElement {
  return (
    <TabsFrame>
      <Tabs.Navigator
        tabBar={tabBar}
        screenLayout={scene}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="TodayTab" component={TodayStack} />
        <Tabs.Screen name="ProgressTab" getComponent={() => ProgressStack} />
        <Tabs.Screen name="HistoryTab" getComponent={() => HistoryStack} />
        <Tabs.Screen name="SettingsTab" getComponent={() => SettingsStack} />
      </Tabs.Navigator>
    </TabsFrame>
  );
}
