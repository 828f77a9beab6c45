import * as z from 'zod/mini';
import { detail, targetsSchema } from '../rules/model';
import { MODE_KEYS } from '../rules/modes';
import { userPrefix } from './storage/keys';
import {
  openStoredValue,
  type Persistence,
  type StoredValue,
} from './storage/storedValue';

const hour = z.int().check(z.gte(0), z.lte(23));
const yes = detail(z.literal(true));

/** What the account keeps, and brings back on a new phone. A damaged field takes its default. */
export const settingsSchema = z.object({
  reminderHour: z.catch(hour, 19),
  /** The user has chosen the hour, in Settings or by a Start, so answers suggest no other. */
  hourChosen: yes,
  questionnaire: detail(
    z.object({
      answers: z.record(z.string(), z.string()),
      recommendedMode: z.enum(MODE_KEYS),
      createdAt: z.number(),
    }),
  ),
  /** A run that waits for a full day. `date` is the challenge date on which the user chose to wait. */
  waitingStart: detail(
    z.object({
      mode: z.enum(MODE_KEYS),
      targets: targetsSchema,
      hour,
      date: z.iso.date(),
    }),
  ),
  /** One serving of water, in `unit`. Until the user sets it, the phone's region decides. */
  bottle: detail(
    z.object({
      unit: z.enum(['ml', 'oz']),
      size: z.number().check(z.positive()),
    }),
  ),
  cameraFacing: z.catch(z.enum(['front', 'back']), 'front'),
  timerSeconds: z.catch(z.literal([0, 3, 10]), 0),
  showDayOneGuide: z.catch(z.boolean(), true),
});
export type Settings = z.infer<typeof settingsSchema>;

const profileSchema = z.extend(settingsSchema, {
  photoLock: z.catch(z.optional(z.boolean()), true),
  lockOffered: yes,
  /** The user began on format 1, and has yet to hear that the account now keeps their days. */
  accountNoticeDue: yes,
});
export type Profile = z.infer<typeof profileSchema>;

/** One user's settings, and those that belong to this phone alone. */
export function openProfile(
  persistence: Persistence,
  userKey: string,
): Promise<StoredValue<Profile>> {
  return openStoredValue(
    persistence,
    `${userPrefix(userKey)}profile`,
    {
      schema: profileSchema,
      fromFormat1: old => ({
        ...old,
        hourChosen: true,
        accountNoticeDue: true,
      }),
    },
    profileSchema.parse({}),
  );
}
