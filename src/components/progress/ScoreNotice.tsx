import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { usePhotoNotice } from '../../hooks/usePhotoNotice';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { isDone, type PhotoNews } from '../../rules/scoreOutlook';
import { latestAttempt } from '../../store/challenge/challengeState';
import { Banner } from '../Banner';
import { failureText, scoreSentence } from './scoreCopy';
import { ScoreWaitingBanner } from './ScoreWaitingBanner';

function whyRetake(attempt: Attempt, news: PhotoNews): string | undefined {
  if (news === 'face_found') return 'A face was found in today’s photo.';
  if (news === 'no_body')
    return 'No body could be measured in your Day 1 photo. Fit the guide, with your arms out.';
  const score = attempt.scores.at(-1);
  if (!score || score.state === 'queued') return undefined;
  return isDone(score)
    ? `${scoreSentence(score.figures)}.`
    : failureText(attempt, score);
}

function RetakeBanner({ news }: { news: PhotoNews }): ReactElement {
  const navigation = useNavigation();
  const { challenge } = useUser();
  const why = useChallenge(state => {
    const attempt = latestAttempt(state);
    return attempt && whyRetake(attempt, news);
  });
  function retake(): void {
    const attempt = latestAttempt(challenge.state.getState());
    if (attempt)
      navigation.navigate('Camera', { date: latestDay(attempt).date });
  }
  return (
    <Banner
      hue={hues.orange}
      icon="camera-retake"
      title="Take today’s photo again"
      detail={why}
      action={{ label: 'Retake', onPress: retake }}
    />
  );
}

/** Today's one line about scores. It names no result, as Today is opened in public. */
export const ScoreNotice = memo(function ScoreNotice(): ReactElement {
  const navigation = useNavigation();
  const notice = usePhotoNotice();
  if (notice?.retake) return <RetakeBanner news={notice.news} />;
  if (notice?.news !== 'score_ready' && notice?.news !== 'score_failed')
    return <ScoreWaitingBanner />;
  return (
    <Banner
      hue={hues.purple}
      icon="chart-line"
      title={
        notice.news === 'score_ready'
          ? 'Today’s score is ready'
          : 'Today’s score did not finish'
      }
      action={{
        label: 'View',
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'ProgressTab',
            params: { screen: 'Progress', pop: true },
          }),
      }}
    />
  );
});
