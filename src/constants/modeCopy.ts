import type { Mode } from '../rules/modes';

interface ModeCopy {
  name: string;
  pitch: string;
  /** Two or three words, for a tile. */
  missSummary: string;
  missPolicy: string;
}

export const modeCopy: Record<Mode, ModeCopy> = {
  hard: {
    name: 'Hard',
    pitch: 'Two workouts a day, and no second chances.',
    missSummary: 'Reset',
    missPolicy:
      'Leave any task open when a day closes, and the attempt ends. You start again at Day 1, and your photos are kept.',
  },
  medium: {
    name: 'Medium',
    pitch: 'The hard rules with one workout, and one grace a week.',
    missSummary: 'Grace',
    missPolicy:
      'The first miss in each week of your challenge is graced, and still counts as a day. A second miss in the same week resets you to Day 1.',
  },
  soft: {
    name: 'Soft',
    pitch: 'Four daily habits. A miss pauses the run, and never ends it.',
    missSummary: 'Pause',
    missPolicy:
      'A missed day pauses the run. You keep your streak, take the same day again, and finish a day later.',
  },
  winter: {
    name: 'Winter',
    pitch: 'Train, rise early and stop scrolling through the dark months.',
    missSummary: 'Pause',
    missPolicy:
      'Winter is 90 completed days. A missed day pauses the run and moves your finish a day later. It never ends it.',
  },
};
