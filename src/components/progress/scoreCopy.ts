import type { ScoreFigures } from '../../../contract/scores';
import type {
  AreaChange,
  BodyArea,
  Confidence,
  ConfidenceReason,
} from '../../../contract/scoreTerms';
import type { ScoreFailure } from '../../rules/model';

interface Advice {
  why: string;
  tip: string;
}

type Range = Pick<ScoreFigures, 'low' | 'high'>;

export const WHAT_IT_MEASURES =
  'The score measures how much your outline has changed since your own Day 1 photo, in either direction, from 0 to 100.';

export const NO_CLEAR_CHANGE = 'No clear change yet';

export const rangeText = ({ low, high }: Range): string =>
  `${Math.round(low)}–${Math.round(high)}`;

/** A screen reader says a dash as "minus", or not at all. */
export const spokenRange = ({ low, high }: Range): string =>
  `${Math.round(low)} to ${Math.round(high)}`;

export const confidenceNames: Record<Confidence, string> = {
  low: 'Low confidence',
  medium: 'Medium confidence',
  high: 'High confidence',
};

export const areaNames: Record<BodyArea, string> = {
  shoulders: 'Shoulders',
  arms: 'Arms',
  chest: 'Chest',
  waist: 'Waist',
  hips: 'Hips',
  legs: 'Legs',
};

export const changeNames: Record<AreaChange, string> = {
  narrower: 'Narrower',
  wider: 'Wider',
  unclear: NO_CLEAR_CHANGE,
  unmeasured: 'Not measured',
};

export const reasonCopy: Record<ConfidenceReason | 'unstated', Advice> = {
  well_matched: {
    why: 'Your pose, framing and light match Day 1 closely.',
    tip: 'Keep to the same spot and the same clothes.',
  },
  pose_differs: {
    why: 'Your pose differs from Day 1, so the range is wider.',
    tip: 'Face the camera, and hold your arms and feet as you did on Day 1.',
  },
  light_differs: {
    why: 'The light differs from Day 1, so the range is wider.',
    tip: 'Use the same room and lights, at about the same time of day.',
  },
  framing_differs: {
    why: 'The camera’s distance or angle differs from Day 1, so the range is wider.',
    tip: 'Stand the phone upright in the same place, and fill the guide from shoulders to knees.',
  },
  body_unclear: {
    why: 'Your outline was hard to make out, so the range is wider.',
    tip: 'Wear close-fitting clothes that stand out against a plain wall.',
  },
  clothes_differ: {
    why: 'Your clothes differ from Day 1, so the range is wider.',
    tip: 'Wear what you wore on Day 1.',
  },
  arms_hide_body: {
    why: 'Your arms hide part of your outline.',
    tip: 'Hold your arms out from your sides.',
  },
  unstated: {
    why: 'Confidence shows how closely the two photos match in pose, framing and light.',
    tip: 'Take each photo in the same spot, pose and clothes as on Day 1.',
  },
};

export const failureCopy: Record<ScoreFailure, Advice> = {
  no_photo: {
    why: 'There was no photo from this day or the days just before it.',
    tip: 'One photo in every five days is enough for a score.',
  },
  photo_not_cleared: {
    why: 'One of the two photos has not passed the face check, so both stay on this phone.',
    tip: 'The score goes ahead by itself if a later check is clear.',
  },
  photo_missing: {
    why: 'One of the two photos could not be found on this phone.',
    tip: 'History shows which one.',
  },
  upload_failed: {
    why: 'The photos could not be sent. They are safe on this phone.',
    tip: 'Try again on a steady connection.',
  },
  no_room: {
    why: 'Your account has no room for more photos to score.',
    tip: 'Delete an old attempt in History, then try again.',
  },
  server_error: {
    why: 'The server had a problem. Your photos are safe on this phone.',
    tip: 'Try again in a moment.',
  },
  scorer_error: {
    why: 'Scoring stopped before it finished. Your photos are not at fault.',
    tip: 'Try again in a moment.',
  },
  invalid_result: {
    why: 'The result did not make sense, so it was not kept.',
    tip: 'Try again in a moment.',
  },
  unreadable_photo: {
    why: 'The server could not open one of the two photos.',
    tip: 'Try again, or retake it if it is today’s.',
  },
  nothing_measured: {
    why: 'No part of your outline could be measured in both photos.',
    tip: 'Hold your arms out, and stand as you did on Day 1.',
  },
  no_person_in_photo: {
    why: 'No body could be made out in this photo.',
    tip: 'Step back until your shoulders and knees are both in the guide.',
  },
  no_person_in_baseline: {
    why: 'No body could be made out in your Day 1 photo, so there is nothing to compare with. Your days count as usual.',
    tip: 'On your next Day 1, fit your shoulders and knees in the guide.',
  },
};
