import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import {
  formatDate,
  formatDuration,
  formatTime,
} from '../../constants/wording';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { StartOutlook } from '../../rules/outlook';
import type { Moment } from '../../rules/wallClock';
import { Banner } from '../Banner';

interface StartNotesProps {
  outlook: StartOutlook;
  moment: Moment;
}

/** What someone should know before starting right now. */
export function StartNotes({ outlook, moment }: StartNotesProps): ReactElement {
  const { denied, openSettings } = useCameraAccess();
  const closes = formatTime(outlook.firstDayClosesAt, moment.zone);
  return (
    <>
      {denied && (
        <Banner
          hue={hues.red}
          icon="camera-off"
          title="The camera is turned off"
          detail="No day can be completed without its photo. Allow the camera before you start."
          action={openSettings && { label: 'Settings', onPress: openSettings }}
        />
      )}
      {outlook.isLate && (
        <Banner
          hue={hues.orange}
          icon="timer-sand"
          title={`Only ${formatDuration(outlook.firstDayClosesAt - moment.now)} of Day 1 would be left`}
          detail={`${formatDate(outlook.firstDate, 'weekday')} closes at ${closes}.`}
        />
      )}
    </>
  );
}
