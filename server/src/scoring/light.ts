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

const CHANNELS = [0, 1, 2] as const;
const CLIPPED = 250;
// Keeps sensor noise in near-black cloth from reading as a large ratio.
const BLACK_OFFSET = 6;

const logRatio = (from: number, to: number): number =>
  Math.log((to + BLACK_OFFSET) / (from + BLACK_OFFSET));

const levelsOf = (colours: Colour[]): number[][] =>
  CHANNELS.map(channel => {
    const values = colours.map(colour => colour[channel]);
    return spread(0.1, 0.9, 9).map(share =>
      Math.round(quantile(values, share)),
    );
  });

export function describeLight(samples: LightSamples): Light {
  const { left, right, surroundings } = samples;
  return {
    body: levelsOf([...left, ...right]),
    surroundings: levelsOf(surroundings),
    sideways: logRatio(mean(left.flat()), mean(right.flat())),
  };
}

function gainBetween(from: number[], to: number[]): number {
  const pairs = from.map((level, index) => [level, to[index]!] as const);
  const unclipped = pairs.filter(pair => Math.max(...pair) < CLIPPED);
  // A clipped level understates the gain, unless nothing else is left to go by.
  const gains = unclipped.map(pair => Math.abs(logRatio(...pair)));
  if (gains.length > 0) return median(gains);
  const darkest = Math.min(...from, ...to);
  return darkest < CLIPPED ? Infinity : 0;
}

/**
 * The log of the factor by which the light changed. Light changes the body and
 * its surroundings together; other clothes or another wall change only one.
 */
export function lightDifference(from: Light, to: Light): number {
  const gains = CHANNELS.map(channel => {
    const gain = Math.min(
      gainBetween(from.body[channel]!, to.body[channel]!),
      gainBetween(from.surroundings[channel]!, to.surroundings[channel]!),
    );
    return Math.min(gain, 3);
  });
  return Math.max(...gains, Math.abs(from.sideways - to.sideways));
}
