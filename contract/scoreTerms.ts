export const BODY_AREAS = [
  'shoulders',
  'arms',
  'chest',
  'waist',
  'hips',
  'legs',
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const AREA_CHANGES = [
  'narrower',
  'wider',
  'unclear',
  'unmeasured',
] as const;
export type AreaChange = (typeof AREA_CHANGES)[number];

export const CONFIDENCE_LEVELS = ['low', 'medium', 'high'] as const;
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];

/** What limited a finished score's confidence most. The app words each one. */
export const CONFIDENCE_REASONS = [
  'well_matched',
  'pose_differs',
  'light_differs',
  'framing_differs',
  'body_unclear',
  'clothes_differ',
  'arms_hide_body',
] as const;
export type ConfidenceReason = (typeof CONFIDENCE_REASONS)[number];

/** Why the server could not score a pair. The app words each one. */
export const SCORER_FAILURES = [
  'no_person_in_baseline',
  'no_person_in_photo',
  'unreadable_photo',
  'nothing_measured',
  'scorer_error',
] as const;
export type ScorerFailure = (typeof SCORER_FAILURES)[number];
