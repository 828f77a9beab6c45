import { mean, median, quantile, spread } from './statistics';

export type Colour = readonly [number, number, number];

export interface Light {
  /** For red, green and blue: nine levels from dark to bright. */
  body: number[][];
  surroundings: number[][];
  /** The log of how much brighter the body's right half is than its left. */
  sideways: number;
}

export interface LightSamples {
  left: Colour[];
  right: Colour[];
  surroundings: Colour[];
}

export const CHANNELS = [0, 1, 2] as const;
const CLIPPED = 250;
const VISIBLE_GAIN = 0.15;
// Keeps sensor noise in near-black cloth from reading as a large ratio.
const BLACK_OFFSET = 6;

export const logRatio = (from: number, to: number): number =>
  Math.log((to + BLACK_OFFSET) / (from + BLACK_OFFSET));

export const colourDistance = (one: Colour, other: Colour): number =>
  Math.sqrt(
    (one[0] - other[0]) ** 2 +
      (one[1] - other[1]) ** 2 +
      (one[2] - other[2]) ** 2,
  );

export const colourBy = (levelOf: (channel: 0 | 1 | 2) => number): Colour => [
  levelOf(0),
  levelOf(1),
  levelOf(2),
];

export const middleColour = (colours: Colour[]): Colour =>
  colourBy(channel => median(colours.map(colour => colour[channel])));

const levelsOf = (colours: Colour[]): number[][] =>
  CHANNELS.map(channel => {
    const values = colours.map(colour => colour[channel]);
    return spread(0.1, 0.9, 9).map(share =>
      Math.round(quantile(values, share)),
    );
  });

export function describeLight(samples: LightSamples): Light {
  const { left, right, surroundings } = samples;
  const body = levelsOf([...left, ...right]);
  return {
    body,
    // A body that fills the photo is all there is to judge its light by.
    surroundings: surroundings.length > 0 ? levelsOf(surroundings) : body,
    sideways: logRatio(mean(left.flat()), mean(right.flat())),
  };
}

/** Undefined for something that is white in both photos, which tells nothing. */
function gainBetween(from: number[], to: number[]): number | undefined {
  const gains = from.map((level, index) =>
    Math.abs(logRatio(level, to[index]!)),
  );
  const unclipped = gains.filter(
    (_, index) => Math.max(from[index]!, to[index]!) < CLIPPED,
  );
  if (unclipped.length > 0) return median(unclipped);
  // Once everything is white, a visible gain may stand for any larger one.
  return median(gains) > VISIBLE_GAIN ? Infinity : undefined;
}

/**
 * The log of the factor by which the light changed. Light changes the body and
 * its surroundings together; other clothes or another wall change only one.
 */
export function lightDifference(from: Light, to: Light): number {
  const gains = CHANNELS.map(channel => {
    const known = (['body', 'surroundings'] as const).flatMap(
      part => gainBetween(from[part][channel]!, to[part][channel]!) ?? [],
    );
    return known.length > 0 ? Math.min(...known) : 0;
  });
  return Math.max(...gains, Math.abs(from.sideways - to.sideways));
}
