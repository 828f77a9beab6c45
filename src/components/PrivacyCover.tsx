import { useEffect } from 'react';
import { coverInAppSwitcher } from '../../modules/photo-privacy';

/** The cover is native: one drawn by React would come after the system's snapshot, and beneath any modal. */
export function PrivacyCover(): null {
  useEffect(() => void coverInAppSwitcher(), []);
  return null;
}
