import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { hues } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import { usePhotoNotice } from '../../hooks/usePhotoNotice';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { isDone, type PhotoNews } from '../../rules/scoreOutlook';
import { latestAttempt } from '../../store/challenge/challengeState';
import { Banner } from '../Banner';
import { RetakeBanner } from './RetakeBanner';
import { failureText, scoreSentence } from './scoreCopy';
import { ScoreWaitingBanner } from './ScoreWaitingBanner';

function whyRetake(attempt: Attempt, news: PhotoNews): string | undefined {
  if (news === 'face_found') return 'A face was found in today’s photo.';
  if (news === 'no_body')
    return 'No body could be measured in your Day 1 photo. Fit the guide, with your arms out.';
  const score = attempt.scores.at(-1);
  if (!score || score.state === 'queued') return undefined;
  return isDone(score)
    ? scoreSentence(score.figures)
    : failureText(attempt, score);
}

function RetakeNotice({ news }: { news: PhotoNews }): ReactElement | undefined {
  const retake = useChallenge(
    useShallow(state => {
      const attempt = latestAttempt(state);
      return (
        attempt && {
          date: latestDay(attempt).date,
          why: whyRetake(attempt, news),
        }
      );
    }),
  );
  return retake && <RetakeBanner {...retake} />;
}

/** Today's one line about scores. It names no result, as Today is opened in public. */
export const ScoreNotice = memo(function ScoreNotice(): ReactElement {
  const navigation = useNavigation();
  const notice = usePhotoNotice();
  if (notice?.retake) return <RetakeNotice news={notice.news} />;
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
