import * as z from 'zod/mini';
import {
  AREA_CHANGES,
  BODY_AREAS,
  CONFIDENCE_LEVELS,
  CONFIDENCE_REASONS,
  SCORER_FAILURES,
} from '../../contract/scoreTerms';
import { MODE_KEYS, TASKS, type TaskKey, type ToggleKey } from './modes';

// These schemas are the stored format, and the types come from them. Instants
// are epoch milliseconds. Whatever can be derived is left out: see standing.ts.

/** A part that the rest can do without: if it is damaged, it is left out. */
export function detail<Shape extends z.ZodMiniType>(
  shape: Shape,
): z.ZodMiniOptional<z.ZodMiniCatch<z.ZodMiniOptional<Shape>>> {
  return z.optional(z.catch(z.optional(shape), undefined));
}

/** A list that loses only its damaged items. */
function details<Item>(item: z.ZodMiniType<Item>): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.catch(z.array(detail(item)), []),
    z.transform(items => items.filter(each => each !== undefined)),
  );
}

const date = z.iso.date();
const flag = z.optional(z.literal(true));
const fileName = z.string().check(z.regex(/^[\w-]+$/));
const taskKeys = Object.keys(TASKS) as TaskKey[];
const task = z.enum(taskKeys);
const toggle = z.enum(
  taskKeys.filter((key): key is ToggleKey => key !== 'photo'),
);

const rulesSchema = z.object({
  lengthDays: z.int().check(z.positive()),
  tasks: z.readonly(z.array(task).check(z.minLength(1))),
  gracesPerWeek: z.int().check(z.nonnegative()),
  /** What a miss does once no grace is left. */
  onMiss: z.enum(['reset', 'pause']),
});
export type Rules = z.infer<typeof rulesSchema>;

/** The user's own wording of a task, such as "Up by 5:30". It changes no rule. */
export const targetsSchema = z.partialRecord(toggle, z.string());
export type Targets = z.infer<typeof targetsSchema>;

const photoSchema = z.object({
  /** The name of its file and thumbnail. Every capture gets a new one. */
  file: fileName,
  takenAt: z.number(),
  widthPx: detail(z.number()),
  heightPx: detail(z.number()),
  /** Only a `clear` photo may leave the phone. `face` comes from a later check of an `unchecked` one. */
  faceCheck: z.catch(z.enum(['clear', 'unchecked', 'face']), 'unchecked'),
  uploadState: z.catch(z.enum(['pending', 'uploaded', 'failed']), 'pending'),
  /** Stored before the first byte is sent, so that a delete always reaches the server's copy. */
  uploadBegun: z.catch(flag, true),
  /** What the server made of a Day 1 photo. */
  asBaseline: detail(z.enum(['usable', ...SCORER_FAILURES])),
  /** It was taken on another phone, and its file is not on this one. */
  elsewhere: detail(z.literal(true)),
});
export type Photo = z.infer<typeof photoSchema>;

const daySchema = z.object({
  date,
  dayNumber: z.number(),
  /** The closing time promised when the day opened. */
  deadline: z.number(),
  /** Holds `photo` too, and keeps it when a closed day's photo is deleted. */
  done: z.array(task),
  waterMl: detail(z.number().check(z.positive())),
  note: detail(z.string()),
  photo: detail(photoSchema),
  closedAt: z.optional(z.number()),
  graced: flag,
  /** Closed unfinished because another attempt began, which is no miss. */
  stopped: flag,
  /** A miss that the missed-day sheet has still to explain. */
  unanswered: detail(z.literal(true)),
});
export type DayLog = z.infer<typeof daySchema>;

function runInOrder(days: DayLog[]): boolean {
  return days.every((day, index) => {
    const next = days[index + 1];
    return !next || (day.closedAt !== undefined && day.date < next.date);
  });
}

const undoSchema = z.object({
  task: toggle,
  previousDone: z.boolean(),
  /** Set when the action added water: the amount before it. */
  previousWaterMl: z.optional(z.number()),
  at: z.number(),
});
export type UndoEntry = z.infer<typeof undoSchema>;

const SCORE_FAILURES = [
  ...SCORER_FAILURES,
  'no_photo',
  'photo_not_cleared',
  'photo_missing',
  'upload_failed',
  'no_room',
  'server_error',
  'invalid_result',
] as const;
export type ScoreFailure = (typeof SCORE_FAILURES)[number];

const points = z.number().check(z.gte(0), z.lte(100));
const range = { low: points, high: points };

const figuresSchema = z.object({
  ...range,
  confidence: z.enum(CONFIDENCE_LEVELS),
  reason: z.optional(z.enum(CONFIDENCE_REASONS)),
  areas: z.array(
    z.object({
      area: z.enum(BODY_AREAS),
      ...range,
      change: z.enum(AREA_CHANGES),
    }),
  ),
});
export type Figures = z.infer<typeof figuresSchema>;

const scoreSubject = {
  dayNumber: z.number(),
  /** The Day 1 photo that it uses. A score from format 1 lacks the file if that was already deleted. */
  baseline: z.optional(z.object({ date, file: z.optional(fileName) })),
  /** The photo held against Day 1. Absent when there was none to use. */
  compared: z.optional(z.object({ date, file: fileName })),
};

const scoreSchema = z.discriminatedUnion('state', [
  z.object({
    ...scoreSubject,
    state: z.literal('queued'),
    remoteId: z.optional(z.string()),
    failedTries: z.optional(z.number()),
  }),
  z.object({
    ...scoreSubject,
    state: z.literal('done'),
    figures: figuresSchema,
  }),
  z.object({
    ...scoreSubject,
    state: z.literal('failed'),
    failure: z.enum(SCORE_FAILURES),
  }),
]);
export type Score = z.infer<typeof scoreSchema>;

/** The part of an attempt that the account keeps, and that every phone shares. */
export const runSchema = z.object({
  id: z.string(),
  mode: z.enum(MODE_KEYS),
  /** The mode's rules when it began, so that a later release's modes judge no old day. */
  rules: rulesSchema,
  targets: z.catch(targetsSchema, () => ({})),
  startDate: date,
  /** Orders the attempts that share a start date. */
  startedAt: z.catch(z.number(), 0),
  abandonedAt: z.optional(z.number()),
  /** By date, never empty. Only the last can be open. */
  days: z.array(daySchema).check(z.minLength(1), z.refine(runInOrder)),
  scores: details(scoreSchema),
  /** The photos that the user deleted or retook, so that no other copy brings one back. */
  deletedPhotos: details(fileName),
  /** How many changes of each phone's this copy holds, which tells whether one copy is behind another. */
  changes: z.catch(z.record(z.string(), z.number()), () => ({})),
});
export type Run = z.infer<typeof runSchema>;

const stored = {
  id: z.string(),
  /** The number in its storage key on this phone. */
  sequence: z.catch(z.number(), 0),
  /** Photo files that the record no longer uses, kept here until they are gone. */
  filesToDelete: details(fileName),
};

export const attemptSchema = z.extend(runSchema, {
  ...stored,
  /** The open day's actions, oldest first. */
  undo: details(undoSchema),
  /** The server's photos that the record no longer uses, kept here until they are gone. */
  remoteKeysToDelete: details(z.string()),
  /** This phone's name in `changes`. */
  phone: z.catch(z.string(), ''),
  /** The account's copy, when this phone last saw it. */
  inAccount: detail(
    z.object({
      revision: z.string(),
      changeCount: z.number(),
      lastDate: date,
    }),
  ),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** The marker of a deleted attempt. It is kept for good, so that the attempt never comes back. */
export const deletedAttemptSchema = z.strictObject({
  ...stored,
  serverDeleteOwed: z.boolean(),
  /** Present until the account has taken the delete, which covers only the days that the user saw. */
  seen: z.optional(
    z.object({ daysAchieved: z.number(), deletedPhotos: z.array(fileName) }),
  ),
});
export type DeletedAttempt = z.infer<typeof deletedAttemptSchema>;
