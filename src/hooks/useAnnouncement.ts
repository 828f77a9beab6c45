import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

type LiveProps = Pick<ViewProps, 'aria-live'>;

// Android reads a live region too, and would say everything twice.
const LIVE: LiveProps = Platform.OS === 'web' ? { 'aria-live': 'polite' } : {};

/**
 * Has a phone's screen reader say `message` when it appears or changes. A
 * browser reads the element instead: give it the role `alert` or `status`, or
 * spread the returned props on it.
 */
export function useAnnouncement(message: string | null | undefined): LiveProps {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return LIVE;
}
