import { sampleAttempt, type SamplePlan } from '../samples/sampleAttempt';
import { DIM, figuresWith, NO_CHANGE, scored } from '../samples/sampleScores';
import { shiftDate } from '../src/rules/calendar';
import type { Attempt, Figures } from '../src/rules/model';
import { challengeDate, type Moment } from '../src/rules/wallClock';

/** The mode of the run that is under way. */
export type LiveMode = 'hard' | 'winter';

type Plan = Omit<SamplePlan, 'startDate' | 'zone' | 'sequence'>;

const done = (days: number): string => 'c'.repeat(days);

/** Two graces, and then a reset over the reading. */
const MEDIUM: Plan = {
  mode: 'medium',
  days: `${done(11)}-cc-`,
  missed: { 4: ['water_3785ml'], 13: ['read_10_pages'] },
  waterMl: { 4: 2500 },
  notes: {
    4: 'Long train ride, and I left the bottle at home.',
    13: 'Will read in bed.',
  },
};

function hard(days: string): Plan {
  return {
    mode: 'hard',
    days,
    targets: {
      workout_1: '45 minutes',
      read_10_pages: '10 pages of Dune',
      diet: 'No sugar',
    },
    waterMl: { 24: 4500, 66: 4000, 70: 1500 },
    notes: {
      0: 'Second try. This time I read at lunch.',
      24: 'First 5 km without stopping.',
      61: 'Ran in the rain, and enjoyed it.',
      68: 'The old jeans fit.',
    },
  };
}

function winter(lastStretch: string): Plan {
  return {
    mode: 'winter',
    days: `${done(25)}p${'-'.repeat(20)}${lastStretch}`,
    targets: { early_wake: 'Up by 5:30', no_scrolling: 'No phone in bed' },
    missed: { 9: ['early_wake'], 17: ['early_wake'], 51: ['no_scrolling'] },
    notes: {
      9: 'Slept through the alarm.',
      25: 'Flu. Stopping until it clears.',
      46: 'Back, and slower than I was.',
    },
  };
}

/** Oldest first. Each ends on a date with nothing logged, which is today for the last. */
const PLANS: Record<LiveMode, Plan[]> = {
  hard: [MEDIUM, winter(`${done(68)}-`), hard(`${done(70)}-`)],
  winter: [MEDIUM, hard(`${done(75)}-`), winter(`${done(16)}-`)],
};

/** Made up to match the drawn figure, whose waist and hips narrow. */
function figuresOn(dayNumber: number): Figures {
  return dayNumber < 15
    ? NO_CHANGE
    : figuresWith(
        { waist: 'narrower', hips: 'narrower' },
        Math.round(dayNumber / 2),
      );
}

/** Three attempts, one after the other, up to today. */
export function sampleRuns(live: LiveMode, moment: Moment): Attempt[] {
  return PLANS[live].map((plan, index, plans) => {
    const dates = plans.slice(index).flatMap(({ days }) => [...days]).length;
    const attempt = sampleAttempt({
      ...plan,
      startDate: shiftDate(challengeDate(moment), 1 - dates),
      zone: moment.zone,
      sequence: index + 1,
    });
    return scored(attempt, { 40: DIM }, figuresOn);
  });
}
