import { transform, type Point, type Similarity } from './geometry';
import { colourBy, type Colour, type LightSamples } from './light';
import { MARKING_ROWS, type Markings } from './markings';
import { sample, type Raster } from './raster';
import { bodyAt, inFrame, type Shape } from './silhouette';
import { mean, spread } from './statistics';

/** The photo's colour at a point of body space. */
export type ColourAt = (point: Point) => Colour;

export const coloursOf =
  (picture: Raster, bodyToPicture: Similarity): ColourAt =>
  point => {
    const at = transform(bodyToPicture, point);
    return colourBy(channel => sample(picture, at, channel));
  };

export function sampleLight(
  colourAt: ColourAt,
  { mask, frame }: Shape,
): LightSamples {
  const samples: LightSamples = { left: [], right: [], surroundings: [] };
  for (const y of spread(0, 1.5, 60)) {
    for (const x of spread(-0.7, 0.7, 56)) {
      if (!inFrame(frame, { x, y })) continue;
      const colour = colourAt({ x, y });
      const body = bodyAt(mask, { x, y });
      if (body > 0.9) samples[x < 0 ? 'left' : 'right'].push(colour);
      if (body < 0.1) samples.surroundings.push(colour);
    }
  }
  return samples;
}

export function sampleMarkings(colourAt: ColourAt, frame: Point[]): Markings {
  return MARKING_ROWS.map(y => {
    const strip = spread(-0.14, 0.14, 19).map(x => ({ x, y }));
    if (!strip.every(point => inFrame(frame, point))) return null;
    return Math.round(mean(strip.flatMap(colourAt)));
  });
}
