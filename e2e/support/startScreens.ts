import { answerQuestions, LEAST_READY } from './accountSteps';
import { scene, type Scene } from './coreScreens';
import { attemptOf, expect } from './phone';

const hard = () => [
  attemptOf({ mode: 'hard', startDate: '2027-10-01', days: 'cccp' }),
];

/** Its Day 35 is 13 November, after five paused dates. */
export const pausedWinter = () => [
  attemptOf({
    mode: 'winter',
    startDate: '2027-10-05',
    days: `${'c'.repeat(12)}---${'c'.repeat(19)}t-cccp`,
  }),
];

const NEW_MODE = ['Menu', 'Start a new challenge'];

export const startScreens: Record<string, Scene> = {
  async recommendation(phone, page) {
    await phone.open('2027-10-04T14:00:00-04:00');
    await answerQuestions(phone, LEAST_READY);
    await expect(page.getByText('We recommend Soft')).toBeVisible();
  },
  'mode-hard': scene(hard, '10-04T14:00', 'Hard mode', ...NEW_MODE, /^Hard/),
  'mode-late-hour': scene(
    hard,
    '10-04T22:00',
    'Start anyway',
    ...NEW_MODE,
    /^Medium/,
    /^Daily reminder/,
  ),
  'mode-confirm': scene(
    hard,
    '10-04T14:00',
    'End your Hard run?',
    ...NEW_MODE,
    /^Soft/,
    'Start',
  ),
  season: scene(
    pausedWinter,
    '11-13T14:00',
    'Moved 5 days',
    'Menu',
    'Your season',
  ),
  'mode-winter': scene(
    hard,
    '10-04T14:00',
    'Your wake time',
    ...NEW_MODE,
    /^Winter/,
  ),
  'mode-targets': scene(
    hard,
    '10-04T14:00',
    'Your targets',
    ...NEW_MODE,
    /^Hard/,
    /^Edit target: Diet/,
  ),
  'mode-rules': scene(
    pausedWinter,
    '11-13T14:00',
    '5 paused days moved the finish',
    'Menu',
    'Read the rules',
  ),
};
