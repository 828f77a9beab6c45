import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { hues, palette } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { missReportOf } from '../../rules/missedDays';
import { projectedFinish } from '../../rules/outlook';
import { daysWithPhotos } from '../../rules/photos';
import { isLive } from '../../rules/standing';
import { formatDate } from '../../constants/wording';
import { latestAttempt } from '../../store/challenge/challengeState';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Banner } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { Figure } from '../Figure';
import { FigureRow } from '../FigureRow';
import { Sheet } from '../Sheet';
import { AchievedFigure } from './AchievedFigure';
import { missedDates, missHeadline, missNotes } from './missCopy';
import { RestartButtons } from './RestartButtons';

export function MissedDaySheet(): ReactElement | null {
  const { challenge } = useUser();
  const attempt = useChallenge(latestAttempt);
  const clockSkewMs = useChallenge(state => state.clockSkewMs);
  const zone = useChallenge(state => state.moment.zone);
  const report = attempt && missReportOf(attempt);
  if (!report) return null;

  const live = isLive(attempt);
  const wasReset = report.outcome === 'reset';
  return (
    <Sheet
      label="Missed day"
      onDismiss={challenge.answerMisses}
      buttons={
        <>
          {wasReset && <RestartButtons mode={attempt.mode} />}
          <CapsuleButton
            look={wasReset ? 'quiet' : 'primary'}
            label={live ? 'Resume' : 'Close'}
            onPress={challenge.answerMisses}
          />
        </>
      }
    >
      <Explainer {...missHeadline(attempt, report)} />
      {missNotes(attempt, report, clockSkewMs).map(note => (
        <Banner key={note} hue={hues.orange} icon="information" title={note} />
      ))}
      {missedDates(attempt.mode, report.days).map(({ title, detail }) => (
        <View
          accessible
          key={title}
          style={[surfaces.card, { backgroundColor: palette.raised }]}
        >
          <Text style={text.row}>{title}</Text>
          <Text style={text.explanationBright}>{detail}</Text>
        </View>
      ))}
      <FigureRow>
        <AchievedFigure attempt={attempt} />
        {live ? (
          <Figure
            centred
            label="Finish"
            value={formatDate(projectedFinish(attempt, zone), 'short')}
            color={hues.blue.text}
          />
        ) : (
          <Figure
            centred
            label="Photos kept"
            value={daysWithPhotos(attempt).length}
            color={hues.purple.text}
          />
        )}
      </FigureRow>
    </Sheet>
  );
}
