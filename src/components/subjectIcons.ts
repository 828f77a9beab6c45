import type { Mode, TaskKey } from '../rules/modes';
import type { SubjectIconName } from './Icon';

export const modeIcons: Record<Mode, SubjectIconName> = {
  hard: 'fire',
  medium: 'lightning-bolt',
  soft: 'sprout',
  winter: 'snowflake',
};

export const taskIcons: Record<TaskKey, SubjectIconName> = {
  workout_1: 'dumbbell',
  workout: 'dumbbell',
  training: 'dumbbell',
  workout_2_outdoor: 'run',
  water_3785ml: 'water',
  water_3000ml: 'water',
  read_10_pages: 'book-open-variant',
  diet: 'food-apple',
  early_wake: 'weather-sunset-up',
  no_scrolling: 'cellphone-off',
  photo: 'camera',
};
