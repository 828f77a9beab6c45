import * as z from 'zod';
import { MODE_KEYS, TASKS } from '../../src/rules/modes';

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

const action = z.enum([
  'start',
  'open',
  'answer',
  'toggle',
  'undo',
  'photo',
  'finish',
  'deletePhoto',
]);

const stepSchema = z.discriminatedUnion('do', [
  z.object({ ...common, do: z.literal('start'), mode: z.enum(MODE_KEYS) }),
  z.object({ ...common, do: z.literal('toggle'), task: z.string() }),
  z.object({ ...common, do: action.exclude(['start', 'toggle']) }),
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

const WORDS = [...action.options, ...MODE_KEYS, ...Object.keys(TASKS)];

/** The format's own words mean the same in any letter case, and with spaces around them. */
function tidyWord(key: string, value: unknown): unknown {
  if (!['do', 'mode', 'task'].includes(key) || typeof value !== 'string')
    return value;
  const typed = value.trim().toLowerCase();
  return WORDS.find(word => word.toLowerCase() === typed) ?? value;
}

export function parseScenarios(text: string): Scenario[] {
  const parsed = z.array(scenarioSchema).safeParse(JSON.parse(text, tidyWord));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}

/** The rules refuse a task that no mode has, so a misspelt one would pass unnoticed. */
export function unknownTaskNotices({ name, steps }: Scenario): string[] {
  return steps.flatMap((step, index) =>
    step.do === 'toggle' && !Object.hasOwn(TASKS, step.task)
      ? `"${name}", step ${index + 1}: "${step.task}" changes nothing, as the tasks are ${Object.keys(TASKS).join(', ')}`
      : [],
  );
}
