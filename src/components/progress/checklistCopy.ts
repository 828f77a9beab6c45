import { counted, listed } from '../../constants/wording';
import { TASKS, type TaskKey } from '../../rules/modes';
import { mostMissed, type DayTally, type Ending } from '../../rules/taskRates';

export const taskNames = (tasks: readonly TaskKey[]): string =>
  listed(tasks.map(task => TASKS[task].label));

const MOST_TASKS_NAMED = 2;

const fewTaskNames = (tasks: readonly TaskKey[]): string =>
  tasks.length > MOST_TASKS_NAMED ? `${tasks.length} tasks` : taskNames(tasks);

export function endingSentence(
  { day, tasks }: Ending,
  attempt: 'this' | 'your last',
): string {
  const cause = fewTaskNames(tasks) || 'A day with nothing logged';
  return `${cause} ended ${attempt} attempt on Day ${day.dayNumber}`;
}

/** What keeps beating the user, as in "Rise early: missed 4 times". */
export function checklistSentence(tally: DayTally): string {
  const worst = mostMissed(tally);
  if (worst[0]) {
    const { missed } = worst[0];
    const names = fewTaskNames(worst.map(rate => rate.task));
    const times = ['once', 'twice'][missed - 1] ?? `${missed} times`;
    return `${names}: missed ${times}${worst.length > 1 ? ' each' : ''}`;
  }
  if (tally.empty > 0)
    return `${counted(tally.empty, 'day')} with nothing logged`;
  return tally.complete > 0
    ? `Nothing missed in ${counted(tally.complete, 'day')}`
    : 'No day finished yet';
}

const DAY_KINDS = [
  ['complete', 'complete'],
  ['partial', 'partly done'],
  ['empty', 'with nothing logged'],
] as const;

/** The complete days, and the other kinds if there were any, as in "2 partly done". */
export function dayCounts(
  tally: DayTally,
): { kind: (typeof DAY_KINDS)[number][0]; words: string }[] {
  return DAY_KINDS.filter(
    ([kind]) => kind === 'complete' || tally[kind] > 0,
  ).map(([kind, words]) => ({ kind, words: `${tally[kind]} ${words}` }));
}
