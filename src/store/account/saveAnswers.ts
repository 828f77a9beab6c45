import type { Answers } from '../../rules/questions';
import { recommendMode, suggestReminderHour } from '../../rules/recommendation';
import { isLive } from '../../rules/standing';
import { latestAttempt } from '../challenge/challengeState';
import type { UserData } from '../userData';

export function saveAnswers(
  { profile, challenge }: Pick<UserData, 'profile' | 'challenge'>,
  answers: Answers,
  now: number,
): Promise<boolean> {
  const attempt = latestAttempt(challenge.state.getState());
  // A run under way keeps the hour that the user chose for it.
  const keepsHour = attempt !== undefined && isLive(attempt);
  return profile.update({
    questionnaire: {
      answers,
      recommendedMode: recommendMode(answers).mode,
      createdAt: now,
    },
    ...(!keepsHour && { reminderHour: suggestReminderHour(answers) }),
  });
}
