import { photoNews, type PhotoNews } from '../rules/scoreOutlook';
import { latestAttempt } from '../store/challenge/challengeState';
import { useChallenge } from './useChallenge';

export interface PhotoNotice {
  news: PhotoNews;
  /** A few words, for the photo's own row. */
  text: string;
  retake: boolean;
}

const NOTICES: Record<PhotoNews, Omit<PhotoNotice, 'news'>> = {
  face_found: { text: 'Retake: a face is visible', retake: true },
  no_body: { text: 'Retake: no body found', retake: true },
  score_needs_retake: { text: 'Retake for your score', retake: true },
  score_day: { text: 'Score day · stand as on Day 1', retake: false },
  scoring: { text: 'Saved · score on its way', retake: false },
  score_ready: { text: 'Saved · score ready', retake: false },
  score_failed: { text: 'Saved · no score yet', retake: false },
};

/** What there is to say about today's photo. It selects one word, so a checklist tap redraws nothing. */
export function usePhotoNotice(): PhotoNotice | undefined {
  const news = useChallenge(state => {
    const attempt = latestAttempt(state);
    return attempt && photoNews(attempt);
  });
  return news && { news, ...NOTICES[news] };
}
