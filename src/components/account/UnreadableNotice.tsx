import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import type { UnreadableCause } from '../../store/storage/records';
import { Banner } from '../Banner';

const UNTOUCHED =
  'It has been left untouched, so changes here last until the app closes.';
const CAUSES: Record<UnreadableCause, string> = {
  damaged:
    'The record was damaged, and has been kept aside. Check what is set here.',
  newer: `A newer version of Daykeep saved it: update the app. ${UNTOUCHED}`,
  unreachable: `Closing the app and opening it again may help. ${UNTOUCHED}`,
};

interface UnreadableNoticeProps {
  subject: 'settings' | 'subscription';
  cause: UnreadableCause | null;
}

export function UnreadableNotice({
  subject,
  cause,
}: UnreadableNoticeProps): ReactElement | null {
  if (!cause) return null;
  return (
    <Banner
      alert
      hue={hues.red}
      icon="file-alert"
      title={`Your ${subject} could not be read`}
      detail={CAUSES[cause]}
    />
  );
}
