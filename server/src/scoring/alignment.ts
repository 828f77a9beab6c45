import {
  distance,
  invert,
  scaleOf,
  transform,
  type Similarity,
} from './geometry';
import { markingsLikeness } from './markings';
import { traceOutline, type OutlinePoint } from './outline';
import { agreement, fitNear, matcherFor, type Match } from './outlineFit';
import { inFrame, mirrorSilhouette, type Silhouette } from './silhouette';
import { boneLength, BONES, sidesSeen, type Skeleton } from './skeleton';
import { factorBetween, median, spread, sum } from './statistics';
import { tiltSilhouette } from './tilt';

export interface Overlay {
  /** The compared silhouette, mirrored or tilted if that fits Day 1 clearly better. */
  compared: Silhouette;
  /** From Day 1's body space to the compared one's. */
  toCompared: Similarity;
}

export interface Alignment extends Overlay {
  /** How far the compared silhouette was tilted to match Day 1, in degrees. */
  tilt: number;
  /** The best overlay with no tilt. */
  untilted: Overlay;
  /** The overlays at other tilts that fit about as well as this one or better. */
  rivals: Overlay[];
  /** The typical gap that no change of width explains, in torso lengths. */
  error: number;
  /** The share of either outline with nothing near it in the other photo. */
  strayShare: number;
}

interface Candidate extends Overlay {
  matches: Match[];
  cost: number;
}

type TiltedCandidate = Candidate & Pick<Alignment, 'tilt'>;

const SCALE_STEPS = spread(-0.1, 0.1, 11);
const COARSE_TILTS = [-18, -9, 9, 18];
const FINE_TILTS = [-3, 3];
const SPINE_ENDS = [
  { x: 0, y: 0 },
  { x: 0, y: 1 },
];
const BAND_HEIGHT = 0.08;
const LEAST_LEVER = 0.1;
const WORST_ERROR = 0.1;
/** Farther than a change of shape moves an edge: only a limb's move does. */
const STRAY_DISTANCE = 0.18;
/** A bone whose length differs by this factor points at the camera in one photo. */
const FORESHORTENED = 1.3;

// Weights against the outlines' agreement, which is 0 to 1.
const BONE_SCALE_WEIGHT = 30;
const MARKINGS_WEIGHT = 0.6;
// Holding the spines together stops a fit that matches one side only.
const SPINE_WEIGHT = 40;
const MIRRORING_COST = 0.1;
/** Fits whose costs differ by less than this cannot be told apart. */
const CLOSE_CALL = 0.05;

// A tilt can also explain away a real change, so it has to earn its place.
const costWithTilt = ({ cost, tilt }: TiltedCandidate): number =>
  tilt === 0 ? cost : cost + 0.03 + 0.008 * Math.abs(tilt);

const cheaper = <Fit extends Candidate>(one: Fit, other: Fit): Fit =>
  other.cost < one.cost ? other : one;

/** Bones keep their length, so they tell a slimmer body from a farther one. */
function scaleOfBones(before: Skeleton, after: Skeleton): number {
  const lengths = BONES.flatMap(bone =>
    sidesSeen(before, after, bone).map(side => ({
      was: boneLength(before, bone, side),
      is: boneLength(after, bone, side),
    })),
  ).filter(({ was, is }) => factorBetween(was, is) < FORESHORTENED);
  // The spine, which is 1 in body space, is always among them.
  return (
    (1 + sum(lengths.map(({ is }) => is))) /
    (1 + sum(lengths.map(({ was }) => was)))
  );
}

/** Lets each band of rows widen or narrow evenly, and takes what is left. */
function unexplainedGap(matches: Match[]): number {
  const found = matches.filter(({ gap }) => Number.isFinite(gap));
  const bandOf = ({ point }: Match): number =>
    Math.floor(point.y / BAND_HEIGHT);
  const leverOf = ({ point, normal }: Match): number => point.x * normal.x;
  const leftovers = [...new Set(found.map(bandOf))].flatMap(band => {
    const inBand = found.filter(match => bandOf(match) === band);
    const sides = inBand.filter(
      match => Math.abs(leverOf(match)) > LEAST_LEVER,
    );
    const stretch =
      sides.length > 0
        ? median(sides.map(match => match.gap / leverOf(match)))
        : 0;
    return inBand.map(match => Math.abs(match.gap - stretch * leverOf(match)));
  });
  return leftovers.length > 0 ? median(leftovers) : WORST_ERROR;
}

function strayShareOf(
  ours: Silhouette,
  theirs: Silhouette,
  toTheirs: Similarity,
): number {
  const others = traceOutline(theirs);
  const points = traceOutline(ours)
    .map(point => transform(toTheirs, point))
    .filter(point => inFrame(theirs.frame, point));
  const strays = points.filter(
    point => !others.some(other => distance(point, other) < STRAY_DISTANCE),
  );
  return strays.length / (points.length || 1);
}

function bestFit(
  baseline: Silhouette,
  baselineOutline: OutlinePoint[],
  compared: Silhouette,
): Candidate {
  const shared = baselineOutline.filter(
    (point, index) => index % 2 === 0 && inFrame(compared.frame, point),
  );
  const match = matcherFor(shared, traceOutline(compared));
  const boneScale = scaleOfBones(baseline.skeleton, compared.skeleton);
  return SCALE_STEPS.map(step => {
    const toCompared = fitNear(boneScale * (1 + step), match);
    const matches = match(toCompared);
    const scale = scaleOf(toCompared);
    const likeness = markingsLikeness(
      baseline.markings,
      compared.markings,
      scale,
    );
    const cost =
      -sum(matches.map(({ gap }) => agreement(gap))) / (matches.length || 1) +
      BONE_SCALE_WEIGHT * Math.log(scale / boneScale) ** 2 -
      MARKINGS_WEIGHT * likeness ** 3 +
      SPINE_WEIGHT *
        sum(SPINE_ENDS.map(end => transform(toCompared, end).x ** 2));
    return { compared, toCompared, matches, cost };
  }).reduce(cheaper);
}

/** Far from the true tilt all fits are equally poor, so the whole span is tried first. */
function tiltedFits(
  untilted: Candidate,
  fitOf: (compared: Silhouette) => Candidate,
): TiltedCandidate[] {
  const fitAt = (tilt: number): TiltedCandidate => ({
    ...fitOf(tiltSilhouette(untilted.compared, tilt)),
    tilt,
  });
  const coarse = [{ ...untilted, tilt: 0 }, ...COARSE_TILTS.map(fitAt)];
  const nearest = coarse.reduce(cheaper).tilt;
  return [...coarse, ...FINE_TILTS.map(step => fitAt(nearest + step))];
}

/**
 * Lays the compared outline on Day 1's by shift, turn and uniform scale. A
 * front camera or a mirror flips the picture, so both ways round are tried, and
 * a propped phone never leans the same way twice, so tilts are tried too.
 */
export function align(baseline: Silhouette, other: Silhouette): Alignment {
  const outline = traceOutline(baseline);
  const fitOf = (silhouette: Silhouette): Candidate =>
    bestFit(baseline, outline, silhouette);
  const plain = fitOf(other);
  const mirrored = fitOf(mirrorSilhouette(other));
  const untilted =
    mirrored.cost + MIRRORING_COST < plain.cost ? mirrored : plain;
  const fits = tiltedFits(untilted, fitOf);
  const { compared, toCompared, matches, tilt, cost } = fits.reduce(
    (one, other) => (costWithTilt(other) < costWithTilt(one) ? other : one),
  );
  const strayShare = Math.max(
    strayShareOf(baseline, compared, toCompared),
    strayShareOf(compared, baseline, invert(toCompared)),
  );
  return {
    compared,
    toCompared,
    tilt,
    untilted,
    rivals: fits.filter(
      fit => fit.tilt !== tilt && fit.cost < cost + CLOSE_CALL,
    ),
    strayShare,
    error: unexplainedGap(matches),
  };
}
