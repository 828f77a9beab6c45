import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** One subscription for the app's life, so that a sheet knows the setting before it opens. */
export const useReducedMotion: () => boolean = create<boolean>(set => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
