import { coloursOf, sampleLight, sampleMarkings } from './appearance';
import { openArmGaps } from './armGaps';
import { sampleClothes } from './clothes';
import { between, chain, invert, transform, type Similarity } from './geometry';
import { describeLight } from './light';
import { INPUT_SIZE, type Networks } from './networks';
import { cutSquare, mirrorRaster, type Raster } from './raster';
import {
  BODY_TO_MASK,
  bodyAt,
  MASK_SIZE,
  MASK_TO_BODY,
  squareOnSpine,
  type Silhouette,
} from './silhouette';
import {
  bodySpaceOf,
  buildSkeleton,
  mirrorSkeleton,
  moveSkeleton,
  torsoScores,
  type Skeleton,
} from './skeleton';
import { mean, spread } from './statistics';

const LETTERBOX_MARGIN = 0.17;
const CLOSE_UP_TO_BODY = squareOnSpine(INPUT_SIZE, 3.2, 0.8);
const LEAST_TORSO_SCORE = 0.3;
const LEAST_SPINE_COVER = 0.8;
const FEWEST_LIGHT_SAMPLES = 10;

const showsTorso = (skeleton: Skeleton): boolean =>
  mean(torsoScores(skeleton)) >= LEAST_TORSO_SCORE;

function letterbox({ width, height }: Raster): Similarity {
  const side = Math.max(width, height) * (1 + 2 * LETTERBOX_MARGIN);
  const shift = { x: (width - side) / 2, y: (height - side) / 2 };
  return { a: side / INPUT_SIZE, b: 0, shift };
}

/**
 * The second look is upright and of one size whatever the framing. It is taken
 * plain and mirrored, which averages out the model's lean to one side.
 */
function findSkeleton(networks: Networks, photo: Raster): Skeleton | undefined {
  const whole = letterbox(photo);
  const rough = networks.findJoints(cutSquare(photo, INPUT_SIZE, whole));
  if (!showsTorso(rough)) return undefined;

  const closeUp = chain(
    CLOSE_UP_TO_BODY,
    bodySpaceOf(moveSkeleton(rough, whole)),
  );
  const square = cutSquare(photo, INPUT_SIZE, closeUp);
  const plain = networks.findJoints(square);
  const mirrored = mirrorSkeleton(
    networks.findJoints(mirrorRaster(square)),
    INPUT_SIZE / 2,
  );
  const skeleton = buildSkeleton((name, side) => {
    const [one, other] = [plain[name][side], mirrored[name][side]];
    return { ...between(one, other), score: mean([one.score, other.score]) };
  });
  return showsTorso(skeleton) ? moveSkeleton(skeleton, closeUp) : undefined;
}

function findMask(networks: Networks, square: Raster): Raster {
  const plain = networks.findMask(square);
  const mirrored = mirrorRaster(networks.findMask(mirrorRaster(square)));
  const data = Uint8Array.from(plain.data, (value, index) =>
    Math.round((255 * (value + mirrored.data[index]!)) / 2),
  );
  return { ...plain, data };
}

/** Undefined unless both models agree that the photo shows a torso. */
export function findSilhouette(
  networks: Networks,
  photo: Raster,
): Silhouette | undefined {
  const skeleton = findSkeleton(networks, photo);
  if (!skeleton) return undefined;

  const bodyToPhoto = bodySpaceOf(skeleton);
  const square = cutSquare(photo, MASK_SIZE, chain(MASK_TO_BODY, bodyToPhoto));
  const mask = findMask(networks, square);
  const spine = spread(0.2, 0.8, 13).map(y => bodyAt(mask, { x: 0, y }));
  if (mean(spine) < LEAST_SPINE_COVER) return undefined;

  const photoToBody = invert(bodyToPhoto);
  const frame = [
    { x: 0, y: 0 },
    { x: photo.width, y: 0 },
    { x: photo.width, y: photo.height },
    { x: 0, y: photo.height },
  ].map(corner => transform(photoToBody, corner));
  const found = { mask, frame, skeleton: moveSkeleton(skeleton, photoToBody) };
  const softened = coloursOf(square, BODY_TO_MASK);
  const samples = sampleLight(softened, found);
  if (
    Math.min(samples.left.length, samples.right.length) < FEWEST_LIGHT_SAMPLES
  ) {
    return undefined;
  }
  return {
    ...found,
    mask: openArmGaps(coloursOf(photo, bodyToPhoto), found),
    clothes: sampleClothes(softened, found),
    light: describeLight(samples),
    markings: sampleMarkings(softened, frame),
  };
}
