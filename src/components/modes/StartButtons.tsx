import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues } from '../../constants/theme';
import {
  formatDate,
  formatDateRange,
  formatTime,
} from '../../constants/wording';
import { useChallenge } from '../../hooks/useChallenge';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import { latestDay } from '../../rules/days';
import {
  startWarnings,
  type StartOutlook,
  type StartWarning,
} from '../../rules/outlook';
import { wallClock, type Moment } from '../../rules/wallClock';
import type { StartPlan } from '../../store/account/starting';
import { latestAttempt } from '../../store/challenge/challengeState';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';

function warningCopy(
  warning: StartWarning,
  { now, zone }: Moment,
): { title: string; line: string } {
  const said = (instant: number): string =>
    `${formatTime(instant, zone)} on ${formatDate(wallClock({ now: instant, zone }).date, 'short')}`;
  switch (warning.kind) {
    case 'ends_run': {
      const { mode, startDate } = warning.attempt;
      const { name } = modeCopy[mode];
      const { date, dayNumber } = latestDay(warning.attempt);
      return {
        title: `End your ${name} run?`,
        line: `Your ${name} run of ${formatDateRange(startDate, date)} ends for good on Day ${dayNumber}. Its days and photos stay in History.`,
      };
    }
    case 'day_can_reopen':
      return {
        title: 'Your last run may not be over',
        line: `${formatDate(warning.day.date, 'long')} was closed too early. Going online reopens it, unless you start a new run first.`,
      };
    case 'clock_off':
      return {
        title: 'This phone’s clock looks wrong',
        line: `The phone says ${said(now)}, but it is ${said(now - warning.skewMs)}. Correcting it after you start could cost you a day.`,
      };
  }
}

interface StartButtonsProps {
  plan: StartPlan;
  outlook: StartOutlook;
}

export function StartButtons({
  plan,
  outlook: { isLate, firstDate },
}: StartButtonsProps): ReactElement {
  const latest = useChallenge(latestAttempt);
  const moment = useChallenge(state => state.moment);
  const clockSkewMs = useChallenge(state => state.clockSkewMs);
  const { start, wait } = useStartAttempt();
  // The sheet goes if the day or the run changes beneath it, as it would then ask about something else.
  const subject = `${firstDate} ${latest?.id}`;
  const [askedAbout, setAskedAbout] = useState<string>();
  const [started, setStarted] = useState(false);

  const warnings = startWarnings(latest, moment, clockSkewMs);
  const copy = warnings.map(warning => warningCopy(warning, moment));
  const [first] = copy;
  const endsRun = warnings.some(({ kind }) => kind === 'ends_run');
  const { name } = modeCopy[plan.mode];

  function startNow(): void {
    setAskedAbout(undefined);
    if (start(plan)) setStarted(true);
  }

  return (
    <>
      <Text style={[text.caption, text.centred]}>
        A new phone gets back your days, notes, scores and the photos of Day 1
        and every fifth day, but no other photos.
      </Text>
      <CapsuleButton
        hue={modeHues[plan.mode]}
        label={isLate ? 'Start anyway' : 'Start'}
        disabled={started}
        onPress={first ? () => setAskedAbout(subject) : startNow}
      />
      {isLate && (
        <CapsuleButton
          look="secondary"
          label="Wait for a full day"
          disabled={started}
          onPress={() => wait(plan)}
        />
      )}
      {first && askedAbout === subject && (
        <ConfirmSheet
          icon={endsRun ? 'flag-outline' : 'clock-alert'}
          title={first.title}
          lines={copy.map(({ line }) => line)}
          confirmLabel={
            endsRun ? `End it and start ${name}` : `Start ${name} anyway`
          }
          onConfirm={startNow}
          onCancel={() => setAskedAbout(undefined)}
        />
      )}
    </>
  );
}
