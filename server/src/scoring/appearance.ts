import { transform, type Point } from './geometry';
import type { Colour, LightSamples } from './light';
import { MARKING_ROWS, type Markings } from './markings';
import { sample, type Raster } from './raster';
import { BODY_TO_MASK, bodyAt, inFrame, type Silhouette } from './silhouette';
import { mean, spread } from './statistics';

/** `square` is the photo on the mask's grid. */
function colourAt(square: Raster, point: Point): Colour {
  const at = transform(BODY_TO_MASK, point);
  return [sample(square, at, 0), sample(square, at, 1), sample(square, at, 2)];
}

export function sampleLight(
  square: Raster,
  { mask, frame }: Pick<Silhouette, 'mask' | 'frame'>,
): LightSamples {
  const samples: LightSamples = { left: [], right: [], surroundings: [] };
  for (const y of spread(0, 1.5, 60)) {
    for (const x of spread(-0.7, 0.7, 56)) {
      if (!inFrame(frame, { x, y })) continue;
      const colour = colourAt(square, { x, y });
      const body = bodyAt(mask, { x, y });
      if (body > 0.9) samples[x < 0 ? 'left' : 'right'].push(colour);
      if (body < 0.1) samples.surroundings.push(colour);
    }
  }
  return samples;
}

export function sampleMarkings(square: Raster, frame: Point[]): Markings {
  return MARKING_ROWS.map(y => {
    const strip = spread(-0.14, 0.14, 19).map(x => ({ x, y }));
    if (!strip.every(point => inFrame(frame, point))) return null;
    return Math.round(mean(strip.flatMap(point => colourAt(square, point))));
  });
}
