import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type ViewProps } from 'react-native';
import { Glass } from '../components/Glass';
import { SubjectIcon, type SubjectIconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { palette, radii, sizes } from '../constants/theme';
import { tabBarLift } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';
import type { TabRoutes } from './routes';

const TABS: Record<keyof TabRoutes, { label: string; icon: SubjectIconName }> =
  {
    TodayTab: { label: 'Today', icon: 'check-circle' },
    ProgressTab: { label: 'Progress', icon: 'chart-line' },
    HistoryTab: { label: 'History', icon: 'image-multiple' },
    SettingsTab: { label: 'Settings', icon: 'cog' },
  };

// iOS has no trait for a tab. VoiceOver says "tab" for a button in a tab bar.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function FloatingTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View style={[surfaces.dock, { bottom: tabBarLift(insets.bottom) }]}>
      <Glass {...BAR_ROLE} style={styles.bar}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof TabRoutes];
          const selected = index === state.index;
          const color = selected ? palette.accent : palette.text;
          function open(): void {
            // Lets the tab's stack return to its first screen on a second press.
            navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!selected) navigation.navigate(route.name);
          }
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={selected}
              onPress={open}
              style={[
                styles.tab,
                surfaces.centred,
                selected && styles.selected,
              ]}
            >
              <SubjectIcon name={icon} size={24} color={color} />
              <Text
                maxFontSizeMultiplier={1.4}
                style={[styles.label, { color }]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.floatingBar,
    minHeight: sizes.tabBar,
    padding: 4,
    borderRadius: sizes.tabBar / 2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touch,
    borderRadius: radii.capsule,
  },
  selected: { backgroundColor: palette.glassHighlight },
  label: { fontSize: 11, fontWeight: '600' },
});
