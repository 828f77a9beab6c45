import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { hues, palette } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { missReportOf } from '../../rules/missedDays';
import { projectedFinish } from '../../rules/outlook';
import { isLive, standingOf } from '../../rules/standing';
import { latestAttempt } from '../../store/challenge/challengeState';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Banner } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { Sheet } from '../Sheet';
import { reopenCopy } from './clockCopy';
import { ClockWarning } from './ClockWarning';
import { lostBaselineNote, missedDates, missHeadline } from './missCopy';
import { RestartButtons } from './RestartButtons';
import { RunFigures } from './RunFigures';

export function MissedDaySheet(): ReactElement | null {
  const { answerMisses } = useUser().challenge;
  const attempt = useChallenge(latestAttempt);
  const clockSkewMs = useChallenge(state => state.clockSkewMs);
  const moment = useChallenge(state => state.moment);
  const report = attempt && missReportOf(attempt);
  if (!report) return null;

  const sheet = { label: 'Missed day', onDismiss: answerMisses };
  const reopen = reopenCopy(attempt, moment, clockSkewMs);
  if (reopen) {
    return (
      <Sheet
        {...sheet}
        buttons={<CapsuleButton label="Close" onPress={answerMisses} />}
      >
        <Explainer {...reopen} />
      </Sheet>
    );
  }

  const live = isLive(attempt);
  const wasReset = report.outcome === 'reset';
  const note = lostBaselineNote(attempt, report);
  return (
    <Sheet
      {...sheet}
      buttons={
        <>
          {wasReset && <RestartButtons mode={attempt.mode} />}
          <CapsuleButton
            look={wasReset ? 'quiet' : 'primary'}
            label={live ? 'Resume' : 'Close'}
            onPress={answerMisses}
          />
        </>
      }
    >
      <Explainer {...missHeadline(attempt, report)} />
      <ClockWarning />
      {note && <Banner hue={hues.orange} icon="information" title={note} />}
      <View style={[surfaces.card, styles.dates]}>
        {missedDates(attempt.rules, report.days).map(({ title, detail }) => (
          <View accessible key={title}>
            <Text style={text.row}>{title}</Text>
            <Text style={text.explanationBright}>{detail}</Text>
          </View>
        ))}
      </View>
      {/* A reset's title already gives the days done, which is all of them unless some were graced. */}
      {(!wasReset || standingOf(attempt).daysGraced > 0) && (
        <RunFigures
          attempt={attempt}
          finish={live ? projectedFinish(attempt, moment.zone) : undefined}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dates: { backgroundColor: palette.raised, gap: 12 },
});
