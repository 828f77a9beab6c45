import type { StackNavigationOptions } from '@react-navigation/stack';
import { palette } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';

const MOVING: StackNavigationOptions = {
  headerShown: false,
  // In a browser a card would otherwise grow with its content, and the page would scroll as a whole.
  cardStyle: { flex: 1, backgroundColor: palette.page },
};
const STILL: StackNavigationOptions = { ...MOVING, animation: 'none' };

export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? STILL : MOVING;
}
