import {
  BODY_AREAS,
  type AreaChange,
  type BodyArea,
  type Confidence,
  type ConfidenceReason,
} from '../../../contract/scoreTerms';
import { listed } from '../../constants/wording';
import type { Attempt, Figures, Score, ScoreFailure } from '../../rules/model';
import { faceFoundIn, trustedFigures } from '../../rules/scoreOutlook';

type Range = Pick<Figures, 'low' | 'high'>;

export const WHAT_IT_MEASURES =
  'The score is how much your outline has changed since your own Day 1 photo, in either direction.';

export const rangeText = ({ low, high }: Range): string =>
  `${Math.round(low)}–${Math.round(high)}`;

/** A screen reader says a dash as "minus", or not at all. */
export const spokenRange = ({ low, high }: Range): string =>
  `${Math.round(low)} to ${Math.round(high)}`;

export const capitalised = (words: string): string =>
  words.charAt(0).toUpperCase() + words.slice(1);

export const confidenceNames: Record<Confidence, string> = {
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

const HINDRANCES: Record<
  Exclude<ConfidenceReason, 'well_matched'>,
  { cause: string; tip: string }
> = {
  pose_differs: {
    cause: 'the pose differs',
    tip: 'Face the camera, and hold your arms and feet as you did on Day 1.',
  },
  light_differs: {
    cause: 'the light differs',
    tip: 'Use the same room and lights as on Day 1.',
  },
  framing_differs: {
    cause: 'the distance or angle differs',
    tip: 'Stand the phone upright where it was on Day 1, and fill the guide.',
  },
  body_unclear: {
    cause: 'your outline is hard to make out',
    tip: 'Wear close-fitting clothes that stand out against a plain wall.',
  },
  clothes_differ: {
    cause: 'the clothes differ',
    tip: 'Wear what you wore on Day 1.',
  },
  arms_hide_body: {
    cause: 'your arms hide your sides',
    tip: 'Hold your arms out from your sides.',
  },
};

function hindranceOf({
  reason,
}: Figures): { cause: string; tip: string } | undefined {
  return reason && reason !== 'well_matched' ? HINDRANCES[reason] : undefined;
}

/** What limited the confidence, and what to do about it. A low one names its cause in its sentence. */
export function adviceFor(figures: Figures): string | undefined {
  const hindrance = hindranceOf(figures);
  if (!hindrance) return undefined;
  const { cause, tip } = hindrance;
  return figures.confidence === 'low'
    ? tip
    : `${capitalised(cause)}, so this is less exact. ${tip}`;
}

function areasThatAre(change: AreaChange, { areas }: Figures): BodyArea[] {
  return BODY_AREAS.filter(name =>
    areas.some(row => row.area === name && row.change === change),
  );
}

/** Whether and where the body has changed, as in "Waist and hips narrower than Day 1". */
export function scoreSentence(figures: Figures): string {
  if (figures.confidence === 'low') {
    const cause = hindranceOf(figures)?.cause;
    return `Could not be compared: ${cause ?? 'the photos differ too much'}`;
  }
  const changes = (['narrower', 'wider'] as const).flatMap(change => {
    const areas = areasThatAre(change, figures);
    return areas.length > 0 ? [`${listed(areas)} ${change}`] : [];
  });
  if (changes.length > 0)
    return `${capitalised(changes.join(', '))} than Day 1`;
  return figures.low > 0
    ? 'Your outline has changed since Day 1'
    : 'No clear change since Day 1';
}

/** So that "no clear change" is not taken to cover what could not be seen. */
export function unmeasuredNote(figures: Figures): string | undefined {
  const areas = areasThatAre('unmeasured', figures);
  return areas.length > 0
    ? `${capitalised(listed(areas))} not measured`
    : undefined;
}

/** All of a finished score, for a screen reader. */
export function spokenScore(dayNumber: number, figures: Figures): string {
  return [
    `Day ${dayNumber}`,
    spokenRange(trustedFigures(figures)),
    confidenceNames[figures.confidence],
    scoreSentence(figures),
  ].join(', ');
}

const FAILURES: Record<ScoreFailure, string> = {
  no_photo: 'There is no photo from this day or the four before it.',
  photo_not_cleared:
    'A photo has still to be checked for a face. The score follows once it is clear.',
  photo_missing: 'One of the two photos could not be found on this phone.',
  upload_failed: 'The photos could not be sent. They are safe on this phone.',
  no_room:
    'Your account has no room for more photos. Delete an old attempt in History, then retry.',
  server_error: 'The server had a problem. Your photos are safe on this phone.',
  scorer_error: 'Scoring stopped early. Your photos are not at fault.',
  invalid_result: 'The result made no sense, so it was not kept.',
  unreadable_photo: 'The server could not open one of the two photos.',
  no_person_in_photo:
    'No body could be measured. Fit the guide from neck to knees, with your arms out.',
  no_person_in_baseline: 'No body could be measured in your Day 1 photo.',
  nothing_measured:
    'No area is clear in both photos. Stand as on Day 1, neck to knees, with your arms out.',
};

export function failureText(
  attempt: Attempt,
  score: Extract<Score, { state: 'failed' }>,
): string {
  const face = faceFoundIn(attempt, score);
  if (!face) return FAILURES[score.failure];
  const photo = face === 'baseline' ? 'your Day 1 photo' : 'this photo';
  return `A face was found in ${photo}, so it is never sent for scoring.`;
}
