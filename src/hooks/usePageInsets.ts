import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../constants/theme';

/** How far above the screen's edge the tab bar floats. */
export function tabBarLift(bottomInset: number): number {
  // An iPhone's inset is mostly empty margin. Android's can be filled by its three buttons.
  const overlap = Platform.OS === 'ios' ? 8 : 0;
  return Math.max(bottomInset - overlap, spacing.betweenCards);
}

/** The room that content leaves for the status bar above, and for the home bar or tab bar below. */
export function usePageInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  const underTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const covered = underTabBar ? tabBarLift(bottom) + sizes.tabBar : bottom;
  return { top: Math.max(top, 8), bottom: covered + spacing.betweenCards };
}
