import { answer } from '../../src/scores/answerTasks';
import { compareAnalyses, type Scorer } from '../../src/scoring';
import { encodeAnalysis } from '../../src/scoring/analysisFormat';
import { drawBody, type Drawing } from './drawnBody';

/** Takes a drawn body's analysis in place of a photo. */
const scorer: Scorer = {
  analyse: async analysis => ({ ok: true, analysis }),
  compare: compareAnalyses,
};
const photoOf = (drawing: Drawing): Uint8Array =>
  encodeAnalysis(drawBody(drawing));

test.each<[string, Drawing]>([
  ['no edge in the photo', { frame: { side: 0.2 } }],
  ['only the shoulders in the photo', { frame: { bottom: 0.25 } }],
  ['a hazy outline', { edgeSoftness: 0.16 }],
  ['unsure joints', { jointScore: 0.25 }],
])(
  'a Day 1 photo with %s is refused, and its analysis is not kept',
  async (_, drawing) => {
    expect(
      await answer(scorer, { baseline: { image: photoOf(drawing) } }),
    ).toEqual({
      outcome: { state: 'failed', reason: 'no_person_in_baseline' },
    });
  },
);

test.each<[string, Drawing]>([
  ['the arms out', {}],
  ['the arms at the sides', { arms: 0 }],
  ['no legs in the photo', { frame: { bottom: 1.2 } }],
])('a Day 1 photo with %s is usable', async (_, drawing) => {
  const image = photoOf(drawing);
  expect(await answer(scorer, { baseline: { image } })).toEqual({
    outcome: { state: 'usable' },
    baselineAnalysis: image,
  });
});

test('photos that share no area give no score', async () => {
  const task = {
    baseline: { analysis: photoOf({ frame: { bottom: 1.2 } }) },
    compared: photoOf({ frame: { top: 1.3 } }),
  };
  expect(await answer(scorer, task)).toEqual({
    outcome: { state: 'failed', reason: 'nothing_measured' },
  });
});
