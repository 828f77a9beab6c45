import {
  between,
  directionTo,
  distance,
  minus,
  transform,
  type Point,
  type Similarity,
} from './geometry';
import { factorBetween } from './statistics';

export const JOINT_NAMES = [
  'shoulder',
  'elbow',
  'wrist',
  'hip',
  'knee',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

/** Sides of the picture, not of the person. */
export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export const OUTWARD: Record<Side, number> = { left: -1, right: 1 };

export interface Joint extends Point {
  /** The model's certainty, 0 to 1. */
  score: number;
}

export type Skeleton = Record<JointName, Record<Side, Joint>>;

export function buildSkeleton(
  jointAt: (name: JointName, side: Side) => Joint,
): Skeleton {
  const pair = (name: JointName): Record<Side, Joint> => ({
    left: jointAt(name, 'left'),
    right: jointAt(name, 'right'),
  });
  return {
    shoulder: pair('shoulder'),
    elbow: pair('elbow'),
    wrist: pair('wrist'),
    hip: pair('hip'),
    knee: pair('knee'),
  };
}

export const otherSide = (side: Side): Side =>
  side === 'left' ? 'right' : 'left';

export function warpSkeleton(
  skeleton: Skeleton,
  warp: (joint: Point) => Point,
): Skeleton {
  return buildSkeleton((name, side) => ({
    ...warp(skeleton[name][side]),
    score: skeleton[name][side].score,
  }));
}

export const moveSkeleton = (skeleton: Skeleton, by: Similarity): Skeleton =>
  warpSkeleton(skeleton, joint => transform(by, joint));

/** Reflects the skeleton in the vertical line at `axisX`. */
export function mirrorSkeleton(skeleton: Skeleton, axisX: number): Skeleton {
  return buildSkeleton((name, side) => {
    const joint = skeleton[name][otherSide(side)];
    return { ...joint, x: 2 * axisX - joint.x };
  });
}

export const centreOf = (skeleton: Skeleton, name: JointName): Point =>
  between(skeleton[name].left, skeleton[name].right);

export const spanOf = (skeleton: Skeleton, name: JointName): number =>
  distance(skeleton[name].left, skeleton[name].right);

/** How sure the model is of the four joints that everything else hangs on. */
export const torsoScores = (skeleton: Skeleton): number[] =>
  SIDES.flatMap(side => [
    skeleton.shoulder[side].score,
    skeleton.hip[side].score,
  ]);

/**
 * Maps body space into the skeleton's own. In body space the middle of the
 * shoulders is (0, 0) and the middle of the hips is (0, 1).
 */
export function bodySpaceOf(skeleton: Skeleton): Similarity {
  const shift = centreOf(skeleton, 'shoulder');
  const spine = minus(centreOf(skeleton, 'hip'), shift);
  return { a: spine.y, b: -spine.x, shift };
}

export type Bone = readonly [JointName, JointName];
export const FLANK: Bone = ['shoulder', 'hip'];
export const UPPER_ARM: Bone = ['shoulder', 'elbow'];
export const FOREARM: Bone = ['elbow', 'wrist'];
export const THIGH: Bone = ['hip', 'knee'];
export const BONES = [FLANK, UPPER_ARM, FOREARM, THIGH];

const LEAST_JOINT_SCORE = 0.4;

export const seesBone = (skeleton: Skeleton, bone: Bone, side: Side): boolean =>
  bone.every(name => skeleton[name][side].score >= LEAST_JOINT_SCORE);

/** The sides on which both photos show the bone. */
export const sidesSeen = (
  before: Skeleton,
  after: Skeleton,
  bone: Bone,
): Side[] =>
  SIDES.filter(
    side => seesBone(before, bone, side) && seesBone(after, bone, side),
  );

export const boneLength = (
  skeleton: Skeleton,
  [from, to]: Bone,
  side: Side,
): number => distance(skeleton[from][side], skeleton[to][side]);

/** How far a bone turned between two photos, in degrees: the larger of the two sides. */
export function swing(before: Skeleton, after: Skeleton, bone: Bone): number {
  const angles = sidesSeen(before, after, bone).map(side => {
    const [was, is] = [before, after].map(skeleton =>
      directionTo(skeleton[bone[0]][side], skeleton[bone[1]][side]),
    );
    return (
      (2 * Math.asin(Math.min(distance(was!, is!) / 2, 1)) * 180) / Math.PI
    );
  });
  return Math.max(0, ...angles);
}

/** By what factor a bone looks shorter in one photo, as when it points at the camera. */
export const shortening = (
  before: Skeleton,
  after: Skeleton,
  bone: Bone,
): number =>
  Math.max(
    1,
    ...sidesSeen(before, after, bone).map(side =>
      factorBetween(
        boneLength(before, bone, side),
        boneLength(after, bone, side),
      ),
    ),
  );
