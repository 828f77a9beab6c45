import * as z from 'zod';
import { MODE_KEYS } from '../../src/rules/modes';

function isZone(timeZone: string): boolean {
  try {
    return !!new Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
}

const instant = z.iso.datetime({
  offset: true,
  error: 'Expected a time with its offset, like 2027-01-11T08:00:00-05:00',
});

const common = {
  at: instant,
  zone: z.string().refine(isZone, 'Expected an IANA zone, like Europe/London'),
  serverAt: instant.optional(),
  on: z.iso.date().optional(),
  expect: z.record(z.string(), z.unknown()).optional(),
};

const stepSchema = z.discriminatedUnion('do', [
  z.object({ ...common, do: z.literal('start'), mode: z.enum(MODE_KEYS) }),
  z.object({ ...common, do: z.literal('toggle'), task: z.string() }),
  z.object({
    ...common,
    do: z.enum(['open', 'answer', 'undo', 'photo', 'finish', 'deletePhoto']),
  }),
]);
export type Step = z.infer<typeof stepSchema>;

const scenarioSchema = z.object({
  name: z.string(),
  steps: z
    .array(stepSchema)
    .refine(
      steps => steps[0]?.do === 'start',
      'The first step must be a start',
    ),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export function parseScenarios(text: string): Scenario[] {
  const parsed = z.array(scenarioSchema).safeParse(JSON.parse(text));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
