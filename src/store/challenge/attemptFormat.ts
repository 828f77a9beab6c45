import * as z from 'zod/mini';
import { scoreFiguresSchema } from '../../../contract/scores';
import {
  SCORE_FAILURES,
  type Attempt,
  type DeletedAttempt,
} from '../../rules/model';
import {
  MODE_KEYS,
  TASKS,
  type TaskKey,
  type ToggleKey,
} from '../../rules/modes';

const date = z.iso.date();
const flag = z.optional(z.literal(true));
const fileName = z.string().check(z.regex(/^[\w-]+$/));
const taskKeys = Object.keys(TASKS) as TaskKey[];
const toggleKeys: ToggleKey[] = taskKeys.filter(key => key !== 'photo');

const photo = z.object({
  file: fileName,
  takenAt: z.number(),
  widthPx: z.number(),
  heightPx: z.number(),
  faceCheck: z.enum(['clear', 'unchecked', 'face']),
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
  uploadBegun: flag,
});

const day = z.object({
  date,
  dayNumber: z.number(),
  deadline: z.number(),
  done: z.array(z.enum(taskKeys)),
  photo: z.optional(photo),
  closedAt: z.optional(z.number()),
  graced: flag,
  unanswered: flag,
});

function runInOrder(days: z.infer<typeof day>[]): boolean {
  return days.every((log, index) => {
    const next = days[index + 1];
    return !next || (log.closedAt !== undefined && log.date < next.date);
  });
}

const scored = {
  dayNumber: z.number(),
  compared: z.optional(z.object({ date, file: fileName })),
};

const score = z.discriminatedUnion('state', [
  z.object({
    ...scored,
    state: z.literal('queued'),
    remoteId: z.optional(z.string()),
    failedTries: z.optional(z.number()),
  }),
  z.object({
    ...scored,
    state: z.literal('done'),
    figures: scoreFiguresSchema,
  }),
  z.object({
    ...scored,
    state: z.literal('failed'),
    failure: z.enum(SCORE_FAILURES),
  }),
]);

const identity = {
  id: z.string(),
  sequence: z.number(),
  filesToDelete: z.array(fileName),
};

export const attemptRecordSchema: z.ZodMiniType<Attempt | DeletedAttempt> =
  z.union([
    z.object({
      ...identity,
      mode: z.enum(MODE_KEYS),
      startDate: date,
      abandonedAt: z.optional(z.number()),
      days: z.array(day).check(z.minLength(1), z.refine(runInOrder)),
      undo: z.array(
        z.object({
          task: z.enum(toggleKeys),
          previousDone: z.boolean(),
          at: z.number(),
        }),
      ),
      scores: z.array(score),
      remoteKeysToDelete: z.array(z.string()),
    }),
    z.strictObject({ ...identity, serverDeleteOwed: z.boolean() }),
  ]);
