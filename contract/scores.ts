import * as z from 'zod/mini';
import { attemptIdSchema, dayNumberSchema, remoteKeySchema } from './photos';
import {
  AREA_CHANGES,
  BODY_AREAS,
  CONFIDENCE_LEVELS,
  CONFIDENCE_REASONS,
  SCORER_FAILURES,
} from './scoreTerms';

const points = z.number().check(z.gte(0), z.lte(100));
const rises = z.refine<{ low: number; high: number }>(
  range => range.low <= range.high,
  'high must not be below low',
);

const areaSchema = z
  .object({
    area: z.enum(BODY_AREAS),
    low: points,
    high: points,
    change: z.enum(AREA_CHANGES),
  })
  .check(rises);
export type AreaScore = z.infer<typeof areaSchema>;

const figures = {
  low: points,
  high: points,
  confidence: z.enum(CONFIDENCE_LEVELS),
  reason: z.optional(z.enum(CONFIDENCE_REASONS)),
  areas: z
    .array(areaSchema)
    .check(
      z.refine(
        rows =>
          rows.length === BODY_AREAS.length &&
          new Set(rows.map(row => row.area)).size === BODY_AREAS.length,
        'areas must name each of the six body areas once',
      ),
    ),
};

export const scoreFiguresSchema = z.object(figures).check(rises);
export type ScoreFigures = z.infer<typeof scoreFiguresSchema>;

export const scoreRequestSchema = z.object({
  attemptId: attemptIdSchema,
  dayNumber: dayNumberSchema,
  baselineKey: remoteKeySchema,
  comparedKey: remoteKeySchema,
});
export type ScoreRequest = z.infer<typeof scoreRequestSchema>;

const id = z.string().check(z.regex(/^[\w-]{1,64}$/));

export const scoreReplySchema = z.discriminatedUnion('state', [
  z.object({ id, state: z.literal('queued') }),
  z.object({ id, state: z.literal('done'), ...figures }).check(rises),
  z.object({
    id,
    state: z.literal('failed'),
    reason: z.optional(z.enum(SCORER_FAILURES)),
  }),
]);
export type ScoreReply = z.infer<typeof scoreReplySchema>;
