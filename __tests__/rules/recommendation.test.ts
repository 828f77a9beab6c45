import { MODE_KEYS } from '../../src/rules/modes';
import {
  QUESTION_KEYS,
  QUESTIONS,
  seasonAnswer,
  type Answers,
} from '../../src/rules/questions';
import {
  recommendMode,
  suggestReminderHour,
} from '../../src/rules/recommendation';

const everyCombination = QUESTION_KEYS.reduce<Answers[]>(
  (partial, question) =>
    partial.flatMap(answers =>
      Object.keys(QUESTIONS[question].choices).map(choice => ({
        ...answers,
        [question]: choice,
      })),
    ),
  [{}],
);
const modesFor = (given: Answers) =>
  new Set(
    everyCombination
      .filter(answers =>
        Object.entries(given).every(([key, choice]) => answers[key] === choice),
      )
      .map(answers => recommendMode(answers).mode),
  );

test('every combination of answers gives a mode and a reason, and every mode is given to someone', () => {
  expect(everyCombination).toHaveLength(972);
  expect(
    everyCombination.filter(
      answers => recommendMode(answers).reasons.length === 0,
    ),
  ).toEqual([]);
  expect(modesFor({})).toEqual(new Set(MODE_KEYS));
});

test('check 2: no training and quitting after misses gives Soft, whatever else', () => {
  expect(modesFor({ training: 'none', misses: 'quit' })).toEqual(
    new Set(['soft']),
  );
});

test('someone who quits after misses is never given a mode that resets', () => {
  expect(modesFor({ misses: 'quit' })).toEqual(new Set(['soft', 'winter']));
});

test('someone who wants no food rules is never given a diet', () => {
  expect(modesFor({ diet: 'free' })).toEqual(new Set(['soft', 'winter']));
});

test.each(['spring', 'summer'])('Winter is not recommended in %s', season => {
  expect(modesFor({ season })).not.toContain('winter');
});

test('the reasons come from the answers', () => {
  expect(
    recommendMode({ training: 'some', misses: 'quit', diet: 'strict' }).reasons,
  ).toEqual([
    expect.stringContaining('1–2 days'),
    expect.stringContaining('A miss has ended runs'),
  ]);
});

test.each([
  [{ training: 'none', water: 'little', reading: 'rarely' }, 17],
  [{ training: 'most', water: 'little', reading: 'rarely' }, 15],
  [{ training: 'most', water: 'plenty', reading: 'rarely' }, 21],
  [{ training: 'most', water: 'plenty', reading: 'daily' }, 19],
])('the reminder hour for %j is %i', (answers, hour) => {
  expect(suggestReminderHour(answers)).toBe(hour);
});

test('every mode is recommended to someone from October to January', () => {
  expect(modesFor({ season: 'winter' })).toEqual(new Set(MODE_KEYS));
});

test('1–2 training days and quitting after misses gives Soft, in winter too', () => {
  expect(modesFor({ training: 'some', misses: 'quit' })).toEqual(
    new Set(['soft']),
  );
});

test.each([
  ['2027-01-31', 'winter'],
  ['2027-02-01', 'spring'],
  ['2027-05-31', 'spring'],
  ['2027-06-01', 'summer'],
  ['2027-09-30', 'summer'],
  ['2027-10-01', 'winter'],
])('on %s the season question starts at %s', (date, answer) => {
  expect(seasonAnswer(date)).toBe(answer);
});
