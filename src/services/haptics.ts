import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export type Feel = 'tick' | 'untick' | 'success' | 'refusal';

const FEELS: Record<Feel, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  untick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(feel: Feel): void {
  // A phone without a motor rejects, which is nothing to report.
  FEELS[feel]().catch(() => {});
}
