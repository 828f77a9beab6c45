import type { Attempt, Rules } from '../rules/model';
import { TASKS, type Mode, type TaskKey } from '../rules/modes';
import { defaultBottle, type WaterUnit } from './wording';

/** A pitch states no rule: those are worded from the rules themselves, below. */
export const modeCopy: Record<Mode, { name: string; pitch: string }> = {
  hard: { name: 'Hard', pitch: 'The full challenge.' },
  medium: { name: 'Medium', pitch: 'Demanding, with room for real life.' },
  soft: { name: 'Soft', pitch: 'A gentler way to build the habits.' },
  winter: { name: 'Winter', pitch: 'Early mornings through the dark months.' },
};

/** What a miss does, in one word. */
export function missSummary({ gracesPerWeek, onMiss }: Rules): string {
  if (gracesPerWeek > 0) return 'Grace';
  return onMiss === 'reset' ? 'Reset' : 'Pause';
}

export function missPolicy({ gracesPerWeek, onMiss }: Rules): string {
  const cost =
    onMiss === 'reset'
      ? 'resets you to Day 1'
      : 'only pauses the run, and you finish a day later';
  if (gracesPerWeek === 0) return `Any miss ${cost}.`;
  const graced =
    gracesPerWeek === 1
      ? 'One miss a week is graced, and still counts'
      : `${gracesPerWeek} misses a week are graced, and still count`;
  return `${graced}. Another ${cost}.`;
}

const TARGETS_IN_OUNCES: Partial<Record<TaskKey, string>> = {
  water_3785ml: '1 gallon',
  water_3000ml: '101 oz',
};

/** The user's own target, else the mode's. */
export function targetOf(
  { targets }: Pick<Attempt, 'targets'>,
  task: TaskKey,
  unit: WaterUnit = defaultBottle().unit,
): string {
  const own = task === 'photo' ? undefined : targets[task];
  const inOunces = unit === 'oz' ? TARGETS_IN_OUNCES[task] : undefined;
  return own ?? inOunces ?? TASKS[task].target;
}
