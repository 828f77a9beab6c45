import { FIXED_SCORE } from '../../../server/standIn/fixedScore';
import { scoreLinesOnDelete } from '../../../src/components/progress/deletionCopy';
import {
  failureText,
  scoreSentence,
  adviceFor,
} from '../../../src/components/progress/scoreCopy';
import type { Attempt, Figures } from '../../../src/rules/model';
import { removePhoto } from '../../../src/rules/photos';
import {
  DIM,
  figuresWith,
  NO_CHANGE,
  scored,
} from '../../../samples/sampleScores';
import { attemptWith, withFaceCheck } from '../../support/syncRig';

test.each<[string, Figures]>([
  [
    'Waist and hips narrower than Day 1',
    figuresWith({ waist: 'narrower', hips: 'narrower' }, 20),
  ],
  ['Waist wider than Day 1', figuresWith({ waist: 'wider' }, 20)],
  [
    'Waist narrower, shoulders wider than Day 1',
    figuresWith({ shoulders: 'wider', waist: 'narrower' }, 20),
  ],
  ['No clear change since Day 1', NO_CHANGE],
  ['Could not be compared: the light differs', DIM],
  [
    'Could not be compared: the clothes differ',
    { ...FIXED_SCORE, confidence: 'low', reason: 'clothes_differ' },
  ],
  [
    'Could not be compared: the photos differ too much',
    { ...DIM, reason: undefined },
  ],
])('a score reads “%s”', (sentence, figures) => {
  expect(scoreSentence(figures)).toBe(sentence);
});

test('arms that hide the body get the tip to hold them out', () => {
  expect(adviceFor({ ...DIM, reason: 'arms_hide_body' })).toMatch(/arms out/);
});

test('a score is promised while a face check is still to come, and not once a face is found', () => {
  const textFor = (faceCheck: 'unchecked' | 'face') => {
    const attempt = withFaceCheck(attemptWith('ccccc'), 5, faceCheck);
    return failureText(attempt, {
      ...attempt.scores[0]!,
      state: 'failed',
      failure: 'photo_not_cleared',
    });
  };
  expect(textFor('unchecked')).toMatch(/The score follows/);
  expect(textFor('face')).toMatch(/^A face was found in this photo/);
});

const onlyDay5 = ['12', '13', '14']
  .map(day => `2027-01-${day}`)
  .reduce(removePhoto, attemptWith('cccccc'));

test.each<[string, Attempt, number, RegExp[]]>([
  ['Day 1’s photo on Day 1', attemptWith('c'), 11, [/Unless you take another/]],
  [
    'a missed Day 1’s photo on the next Day 1',
    attemptWith('p-'),
    11,
    [/Unless you take another/],
  ],
  [
    'the baseline later',
    scored(attemptWith('cccccc')),
    11,
    [/turns scoring off/, /^Finished scores keep/],
  ],
  [
    'the later of two Day 1 photos',
    attemptWith('pcc'),
    12,
    [/your earlier Day 1 photo/],
  ],
  ['the earlier of two Day 1 photos', attemptWith('pcc'), 11, []],
  ['a photo that no score uses', scored(attemptWith('cccccc')), 13, []],
  [
    'today’s scored photo',
    scored(attemptWith('ccccc')),
    15,
    [/Day 5 score goes with it/],
  ],
  [
    'a closed day’s scored photo',
    scored(attemptWith('cccccc')),
    15,
    [/Day 5 score keeps its result/],
  ],
  [
    'the photo of an unfinished score',
    attemptWith('cccccc'),
    15,
    [/Day 5 score uses the photo of .*14/],
  ],
  ['the only photo for a score', onlyDay5, 15, [/Day 5 score is skipped/]],
])('deleting %s says what happens to the scores', (_, attempt, day, lines) => {
  expect(scoreLinesOnDelete(attempt, `2027-01-${day}`)).toEqual(
    lines.map(line => expect.stringMatching(line)),
  );
});
