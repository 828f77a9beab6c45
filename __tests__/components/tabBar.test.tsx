import { render, screen } from '@testing-library/react-native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { Platform } from 'react-native';
import { tabBarLift } from '../../src/hooks/usePageInsets';
import { FloatingTabBar } from '../../src/navigation/FloatingTabBar';

jest.mock('@callstack/liquid-glass', () => ({ isLiquidGlassSupported: false }));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

test('on iOS the tabs are buttons in a tab bar, the traits that VoiceOver knows', () => {
  const Tabs = createBottomTabNavigator();
  const Empty = () => null;
  render(
    <NavigationContainer>
      <Tabs.Navigator tabBar={props => <FloatingTabBar {...props} />}>
        <Tabs.Screen name="TodayTab" component={Empty} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  expect(screen.getByRole('button', { name: 'Today' })).toBeSelected();
  expect(
    screen.UNSAFE_queryByProps({ accessibilityRole: 'tabbar' }),
  ).not.toBeNull();
});

test('the tab bar dips into an iPhone’s margin, and clears Android’s three buttons', () => {
  expect(tabBarLift(34)).toBe(26);
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(tabBarLift(48)).toBe(48);
});
