import * as z from 'zod/mini';
import {
  attemptSchema,
  deletedAttemptSchema,
  type Attempt,
  type DeletedAttempt,
  type Rules,
} from '../../rules/model';
import type { RecordFormat } from '../storage/records';

// The modes as format 1 knew them. They stay as they are when today's modes change.
const FORMAT_1_RULES: Record<string, Rules> = {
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

/** `old` is not checked yet. If it is damaged, this throws or the schema refuses the result. */
function fromFormat1(value: object): object {
  if (!('days' in value)) return value;
  const old = value as Attempt;
  const rules = FORMAT_1_RULES[old.mode];
  const stoppedDay =
    old.abandonedAt === undefined ? undefined : old.days[old.days.length - 1];
  // Format 1 scored against the first Day 1 that had a photo.
  const first = old.days.find(
    day => day.dayNumber === 1 && day.done.includes('photo'),
  );
  const baseline = first && { date: first.date, file: first.photo?.file };
  return {
    ...old,
    rules,
    targets: {},
    startedAt: Date.parse(old.startDate) + old.sequence,
    days: old.days.map(day =>
      day === stoppedDay && rules?.tasks.some(task => !day.done.includes(task))
        ? { ...day, stopped: true }
        : day,
    ),
    scores: Array.isArray(old.scores)
      ? old.scores.map(score =>
          score?.compared ? { ...score, baseline } : score,
        )
      : old.scores,
    deletedPhotos: [],
    phone: 'first',
    changes: { first: 1 },
  };
}

export const attemptFormat: RecordFormat<Attempt | DeletedAttempt> = {
  schema: z.union([attemptSchema, deletedAttemptSchema]),
  fromFormat1,
};
