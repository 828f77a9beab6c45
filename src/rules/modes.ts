import type { Rules, Targets } from './model';

export const MODE_KEYS = ['hard', 'medium', 'soft', 'winter'] as const;
export type Mode = (typeof MODE_KEYS)[number];

export const TASKS = {
  workout_1: { label: 'First workout', target: 'Indoors or out' },
  workout_2_outdoor: { label: 'Second workout', target: 'Outdoors' },
  workout: { label: 'Workout', target: 'One session' },
  training: { label: 'Train', target: 'In any weather' },
  water_3785ml: { label: 'Water', target: '3.8 litres' },
  water_3000ml: { label: 'Water', target: '3 litres' },
  read_10_pages: { label: 'Read', target: '10 pages' },
  diet: { label: 'Diet', target: 'Strict, no cheat meals' },
  early_wake: { label: 'Rise early', target: 'Up at your first alarm' },
  no_scrolling: { label: 'No scrolling', target: 'Nothing aimless all day' },
  photo: { label: 'Progress photo', target: 'Neck down' },
} as const;
export type TaskKey = keyof typeof TASKS;

/** Every task but the photo, which is done by having one. */
export type ToggleKey = Exclude<TaskKey, 'photo'>;

/** What a new attempt begins with. It keeps its own copy, as `attempt.rules`. */
export const MODES: Record<Mode, Rules> = {
  hard: {
    lengthDays: 75,
    tasks: [
      'workout_1',
      'workout_2_outdoor',
      'water_3785ml',
      'read_10_pages',
      'diet',
      'photo',
    ],
    gracesPerWeek: 0,
    onMiss: 'reset',
  },
  medium: {
    lengthDays: 75,
    tasks: ['workout', 'water_3785ml', 'read_10_pages', 'diet', 'photo'],
    gracesPerWeek: 1,
    onMiss: 'reset',
  },
  soft: {
    lengthDays: 75,
    tasks: ['workout', 'water_3000ml', 'read_10_pages', 'photo'],
    gracesPerWeek: 0,
    onMiss: 'pause',
  },
  winter: {
    lengthDays: 90,
    tasks: ['training', 'early_wake', 'no_scrolling', 'photo'],
    gracesPerWeek: 0,
    onMiss: 'pause',
  },
};

export function togglesOf(rules: Rules): ToggleKey[] {
  return rules.tasks.filter(task => task !== 'photo');
}

export const LONGEST_TARGET = 40;

/** The targets that these rules have a task for, without blanks or stray spaces. */
export function targetsFor(rules: Rules, typed: Targets): Targets {
  const targets: Targets = {};
  for (const task of togglesOf(rules)) {
    const words = typed[task]?.trim();
    if (words) targets[task] = words;
  }
  return targets;
}

export const WATER_TARGETS_ML = {
  water_3785ml: 3785,
  water_3000ml: 3000,
} as const;
export type WaterKey = keyof typeof WATER_TARGETS_ML;

export function waterTaskOf(rules: Rules): WaterKey | undefined {
  return rules.tasks.find((task): task is WaterKey => task in WATER_TARGETS_ML);
}
