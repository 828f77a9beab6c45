import * as z from 'zod/mini';
import { MODE_KEYS } from '../rules/modes';
import { userPrefix } from './storage/keys';
import {
  openStoredValue,
  type Persistence,
  type StoredValue,
} from './storage/storedValue';

const profileSchema = z.object({
  reminderHour: z.int().check(z.gte(0), z.lte(23)),
  questionnaire: z.optional(
    z.object({
      answers: z.record(z.string(), z.string()),
      recommendedMode: z.enum(MODE_KEYS),
      createdAt: z.number(),
    }),
  ),
  cameraFacing: z.enum(['front', 'back']),
  timerSeconds: z.literal([0, 3, 10]),
  showDayOneGuide: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

/** One user's settings and questionnaire answers. */
export function openProfile(
  persistence: Persistence,
  userKey: string,
): Promise<StoredValue<Profile>> {
  return openStoredValue(
    persistence,
    `${userPrefix(userKey)}profile`,
    profileSchema,
    {
      reminderHour: 19,
      cameraFacing: 'front',
      timerSeconds: 0,
      showDayOneGuide: false,
    },
  );
}
