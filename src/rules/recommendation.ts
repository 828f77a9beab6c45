import type { Mode } from './modes';
import type { Answers, ChoiceOf, QuestionKey } from './questions';

export interface Recommendation {
  mode: Mode;
  reasons: string[];
}

/** Holds when every question that it names was given one of the choices listed. */
type Condition = { [Key in QuestionKey]?: ChoiceOf<Key>[] };

function holds(condition: Condition, answers: Answers): boolean {
  return Object.entries<string[]>(condition).every(([question, choices]) =>
    choices.includes(answers[question] ?? ''),
  );
}

const READY_FOR_MEDIUM: Condition = {
  training: ['regular', 'most'],
  diet: ['mostly', 'strict'],
  misses: ['resume', 'restart'],
};

/** The first that fits is recommended. Soft is for everyone else, and so for anyone not training yet. */
const FITS: [Mode, Condition][] = [
  [
    'hard',
    {
      training: ['most'],
      water: ['fair', 'plenty'],
      diet: ['strict'],
      misses: ['resume', 'restart'],
    },
  ],
  // Medium's tasks are already habits, so the season does not matter.
  ['medium', { ...READY_FOR_MEDIUM, reading: ['sometimes', 'daily'] }],
  ['winter', { season: ['winter'], training: ['regular', 'most'] }],
  [
    'winter',
    { season: ['winter'], training: ['some'], misses: ['resume', 'restart'] },
  ],
  ['medium', READY_FOR_MEDIUM],
];

const REASONS: Record<Mode, [Condition, string][]> = {
  hard: [
    [
      { training: ['most'] },
      'You train most days, so a second workout is within reach.',
    ],
    [{ diet: ['strict'] }, 'You can keep a strict diet with no exceptions.'],
    [
      { misses: ['restart'] },
      'Starting over spurs you on, so a reset will not stop you.',
    ],
    [{ water: ['plenty'] }, 'You already drink nearly enough water.'],
    [
      { reading: ['daily'] },
      'Ten pages fit a reading habit that you already have.',
    ],
  ],
  medium: [
    [
      { training: ['regular'] },
      'You train 3–4 days a week, so one workout a day is the next step.',
    ],
    [
      { training: ['most'] },
      'You train most days, so one workout a day is familiar ground.',
    ],
    [
      { diet: ['mostly'] },
      'Your diet has the odd slip, and one grace a week allows for it.',
    ],
    [{ diet: ['strict'] }, 'You can keep the strict diet that it asks for.'],
    [
      { water: ['little'] },
      'That much water will be new to you, and the grace leaves room to learn.',
    ],
    [
      { misses: ['resume'] },
      'You carry on after a miss, and a graced day lets you.',
    ],
  ],
  winter: [
    [
      { season: ['winter'] },
      'It is October to January, the season that this mode is made for.',
    ],
    [
      { misses: ['quit'] },
      'A miss has ended runs before. Here it only pauses one.',
    ],
    [{ diet: ['free'] }, 'You want no food rules, and it has none.'],
    [{ reading: ['rarely'] }, 'You rarely read, and it sets no pages.'],
    [
      { training: ['some', 'regular', 'most'] },
      'You already train, and it keeps that going through the dark months.',
    ],
  ],
  soft: [
    [
      { training: ['none'] },
      'You are not training yet, so one workout a day is challenge enough.',
    ],
    [
      { training: ['some'] },
      'You train 1–2 days a week, so every day is already a big step.',
    ],
    [
      { misses: ['quit'] },
      'A miss has ended runs before. Here it only pauses one.',
    ],
    [{ diet: ['free'] }, 'You want no food rules, and it has none.'],
    [
      { water: ['little'] },
      'You drink little now, and its water target is the lowest.',
    ],
  ],
};
const MOST_REASONS = 3;

export function recommendMode(answers: Answers): Recommendation {
  const mode = FITS.find(([, fit]) => holds(fit, answers))?.[0] ?? 'soft';
  const reasons = REASONS[mode]
    .filter(([condition]) => holds(condition, answers))
    .map(([, reason]) => reason);
  return { mode, reasons: reasons.slice(0, MOST_REASONS) };
}

/** The weakest habit is the one most likely to be skipped, and each needs its own notice. */
const REMINDER_HOURS: [Condition, number][] = [
  [{ training: ['none', 'some'] }, 17],
  [{ water: ['little'] }, 15],
  [{ reading: ['rarely'] }, 21],
];
const USUAL_REMINDER_HOUR = 19;

export function suggestReminderHour(answers: Answers): number {
  const weakest = REMINDER_HOURS.find(([habit]) => holds(habit, answers));
  return weakest?.[1] ?? USUAL_REMINDER_HOUR;
}
