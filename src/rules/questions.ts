import type { DateKey } from './calendar';
import { isWinterSeason } from './season';

/** The questions in order, each with its choices by the key that is stored. */
export const QUESTIONS = {
  training: {
    prompt: 'How many days a week do you train now?',
    choices: {
      none: '0 training days',
      some: '1–2 training days',
      regular: '3–4 training days',
      most: '5 or more training days',
    },
  },
  water: {
    prompt: 'How much water do you drink in a day?',
    choices: {
      little: 'Under 1.5 litres',
      fair: '1.5 to 3 litres',
      plenty: '3 litres or more',
    },
    choicesInOunces: {
      little: 'Under 50 oz',
      fair: '50 to 100 oz',
      plenty: '100 oz or more',
    },
  },
  reading: {
    prompt: 'How often do you read a book?',
    choices: {
      rarely: 'Rarely',
      sometimes: 'A few times a week',
      daily: 'Most days',
    },
  },
  diet: {
    prompt: 'How strict a diet could you keep?',
    choices: {
      free: 'No food rules, please',
      mostly: 'Strict, with the odd slip',
      strict: 'Strict, no exceptions',
    },
  },
  season: {
    prompt: 'What time of year is it?',
    choices: {
      winter: 'October to January',
      spring: 'February to May',
      summer: 'June to September',
    },
  },
  misses: {
    prompt: 'When you have missed a day before, what happened?',
    choices: {
      quit: 'I quit after misses',
      resume: 'I carried on the next day',
      restart: 'I started over, more determined',
    },
  },
} as const;

export type QuestionKey = keyof typeof QUESTIONS;
export const QUESTION_KEYS = Object.keys(QUESTIONS) as QuestionKey[];

export type ChoiceOf<Key extends QuestionKey> =
  keyof (typeof QUESTIONS)[Key]['choices'];

/** As stored. A missing or unknown choice matches nothing. */
export type Answers = Readonly<Record<string, string>>;

export function seasonAnswer(date: DateKey): ChoiceOf<'season'> {
  if (isWinterSeason(date)) return 'winter';
  return date.slice(5, 7) <= '05' ? 'spring' : 'summer';
}
