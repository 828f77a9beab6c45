import { hasUnansweredMiss } from '../../rules/missedDays';
import type { Attempt, Targets } from '../../rules/model';
import { MODES, targetsFor, type Mode } from '../../rules/modes';
import type { Answers } from '../../rules/questions';
import { recommendMode, suggestReminderHour } from '../../rules/recommendation';
import { isLive } from '../../rules/standing';
import { challengeDate } from '../../rules/wallClock';
import { latestAttempt } from '../challenge/challengeState';
import type { UserData } from '../userData';

type User = Pick<UserData, 'profile' | 'challenge'>;

/** What the user chooses before Start. None of it is stored until they start or wait. */
export interface StartPlan {
  mode: Mode;
  targets: Targets;
  hour: number;
}

/** The plan that is waiting for this mode, else the user's hour and their latest words for each of its tasks. */
export function suggestedPlan(
  { profile, challenge }: User,
  mode: Mode,
): StartPlan {
  const { waitingStart, reminderHour } = profile.state.getState();
  if (waitingStart?.mode === mode) {
    return { mode, targets: waitingStart.targets, hour: waitingStart.hour };
  }
  const { attempts } = challenge.state.getState();
  const earlier = attempts.find(each => each.mode === mode) ?? attempts[0];
  return {
    mode,
    targets: targetsFor(MODES[mode], earlier?.targets ?? {}),
    hour: reminderHour,
  };
}

/**
 * `after` is the latest attempt that the user saw. Nothing starts if that has
 * changed, or if it has a miss that they have not been told of.
 */
export function startRun(
  { profile, challenge }: User,
  { mode, targets, hour }: StartPlan,
  after: string | undefined,
): Attempt | undefined {
  challenge.catchUp();
  const latest = latestAttempt(challenge.state.getState());
  if (latest && hasUnansweredMiss(latest)) return undefined;
  const attempt = challenge.start(mode, after, targets);
  if (attempt) {
    void profile.update({
      reminderHour: hour,
      hourChosen: true,
      waitingStart: undefined,
    });
  }
  return attempt;
}

/** Keeps the plan and creates no attempt. A run under way keeps its own hour meanwhile. */
export function waitForFullDay(
  { profile, challenge }: User,
  plan: StartPlan,
): void {
  const state = challenge.state.getState();
  const latest = latestAttempt(state);
  void profile.update({
    waitingStart: { ...plan, date: challengeDate(state.moment) },
    ...(!(latest && isLive(latest)) && {
      reminderHour: plan.hour,
      hourChosen: true,
    }),
  });
}

/** The choice made in Settings, which a waiting start follows too. */
export function chooseHour({ profile }: User, hour: number): void {
  const { waitingStart } = profile.state.getState();
  void profile.update({
    reminderHour: hour,
    hourChosen: true,
    waitingStart: waitingStart && { ...waitingStart, hour },
  });
}

export function saveAnswers(
  { profile, challenge }: User,
  answers: Answers,
): void {
  const { attempts, moment } = challenge.state.getState();
  const hasChosen = profile.state.getState().hourChosen || attempts.length > 0;
  void profile.update({
    questionnaire: {
      answers,
      recommendedMode: recommendMode(answers).mode,
      createdAt: moment.now,
    },
    ...(!hasChosen && { reminderHour: suggestReminderHour(answers) }),
  });
}
