import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { Mode } from '../../rules/modes';
import { isWinterSeason, type StartOutlook } from '../../rules/outlook';
import type { Moment } from '../../rules/wallClock';
import {
  formatDate,
  formatDuration,
  formatTime,
} from '../../constants/wording';
import { Banner } from '../Banner';

interface StartNotesProps {
  mode: Mode;
  outlook: StartOutlook;
  moment: Moment;
}

/** What someone should know before starting right now. */
export function StartNotes({
  mode,
  outlook,
  moment,
}: StartNotesProps): ReactElement {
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
          detail={`Day 1 would be ${formatDate(outlook.firstDate, 'long')}, which closes at ${closes}. Start after that for a full day.`}
        />
      )}
      {mode === 'winter' && (
        <Banner
          hue={hues.blue}
          icon="snowflake"
          title={
            isWinterSeason(outlook.firstDate)
              ? 'The season is on'
              : 'Out of season, and still open'
          }
          detail="Winter is made for October to January, when the mornings are darkest. You can start in any month, and your run carries on past January until all 90 days are done."
        />
      )}
    </>
  );
}
