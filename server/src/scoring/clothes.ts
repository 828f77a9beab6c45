import type { ColourAt } from './appearance';
import { between, type Point } from './geometry';
import { CHANNELS, logRatio, colourBy, type Colour } from './light';
import { bodyAt, inFrame, type Shape, type Silhouette } from './silhouette';
import {
  FOREARM,
  seesBone,
  SIDES,
  THIGH,
  UPPER_ARM,
  type Bone,
  type Skeleton,
} from './skeleton';
import { clamp, mean, median, quantile, spread } from './statistics';

const GARMENTS = ['top', 'bottom'] as const;
export type Garment = (typeof GARMENTS)[number];

const PATCHES_OF = {
  top: ['neckline', 'chest', 'belly', 'shoulders', 'upperArms', 'forearms'],
  bottom: ['hips', 'thighs'],
} as const;
const PATCHES = [...PATCHES_OF.top, ...PATCHES_OF.bottom];
type PatchName = (typeof PATCHES)[number];

/** Colours from dark to bright, for each patch of the body that the photo shows. */
export type Clothes = Partial<Record<PatchName, Colour[]>>;

type Dressed = Pick<Silhouette, 'clothes' | 'light'>;

const SHADES = spread(0.1, 0.9, 5);
const LEAST_SHOWN = 0.4;
/** The log of how much more light may fall on the body than on the wall, or on one patch than on the rest. */
const UNEVEN_LIGHT = 0.12;
/** Added to every level, since cameras render dark cloth very differently. */
const SHADOW = 40;
/** The log of a factor between two patches' levels. */
const OTHER_CLOTH = 0.2;

const grid = (xs: number[], ys: number[]): Point[] =>
  xs.flatMap(x => ys.map(y => ({ x, y })));

function placesOf(skeleton: Skeleton): Record<PatchName, Point[]> {
  const along = (bone: Bone, from: number, to: number): Point[] =>
    SIDES.filter(side => seesBone(skeleton, bone, side)).flatMap(side =>
      spread(from, to, 20).flatMap(share => {
        const [start, end] = [skeleton[bone[0]][side], skeleton[bone[1]][side]];
        const { x, y } = between(start, end, share);
        return grid(spread(x - 0.02, x + 0.02, 3), [y]);
      }),
    );
  const across = spread(-0.22, 0.22, 20);
  return {
    neckline: grid(across, spread(0, 0.15, 10)),
    chest: grid(across, spread(0.15, 0.45, 16)),
    belly: grid(across, spread(0.45, 0.75, 16)),
    shoulders: along(UPPER_ARM, 0.05, 0.4),
    upperArms: along(UPPER_ARM, 0.4, 0.95),
    hips: grid(across, spread(0.8, 1.15, 16)),
    forearms: along(FOREARM, 0.1, 0.6),
    thighs: along(THIGH, 0.1, 0.5),
  };
}

export function sampleClothes(
  colourAt: ColourAt,
  { mask, skeleton, frame }: Shape,
): Clothes {
  const places = placesOf(skeleton);
  const clothes: Clothes = {};
  for (const name of PATCHES) {
    const colours = places[name]
      .filter(at => inFrame(frame, at) && bodyAt(mask, at) > 0.9)
      .map(colourAt);
    if (colours.length <= LEAST_SHOWN * places[name].length) continue;
    clothes[name] = SHADES.map(shade =>
      colourBy(channel =>
        Math.round(
          quantile(
            colours.map(colour => colour[channel]),
            shade,
          ),
        ),
      ),
    );
  }
  return clothes;
}

/** Brightening the darker photo, not dimming the other, lets both clip at white alike. */
const brightened = (colours: Colour[], gains: number[]): Colour[] =>
  colours.map(colour =>
    colourBy(channel =>
      Math.min(colour[channel] * Math.exp(Math.max(gains[channel]!, 0)), 255),
    ),
  );

/** A lamp lights one patch more than another, so some brightness is forgiven, but no hue. */
function contrast(one: Colour, other: Colour): number {
  const steps = CHANNELS.map(channel =>
    Math.log((one[channel] + SHADOW) / (other[channel] + SHADOW)),
  );
  const lamp = clamp(mean(steps), -UNEVEN_LIGHT, UNEVEN_LIGHT);
  return Math.max(...steps.map(step => Math.abs(step - lamp)));
}

/** A hem or a print that moved changes the shares of a patch's colours, so a shade may match the next. */
const unmatched = (ours: Colour[], theirs: Colour[]): number =>
  mean(
    ours.map((colour, shade) =>
      Math.min(
        ...theirs
          .slice(Math.max(shade - 1, 0), shade + 2)
          .map(other => contrast(colour, other)),
      ),
    ),
  );

/** The log of the body's gain in each channel, as far as the wall shows that light did it. */
function lightGains(from: Dressed, to: Dressed): number[] {
  return CHANNELS.map(channel => {
    const onWall = logRatio(
      median(from.light.surroundings[channel]!),
      median(to.light.surroundings[channel]!),
    );
    const least = Math.min(onWall, 0) - UNEVEN_LIGHT;
    const most = Math.max(onWall, 0) + UNEVEN_LIGHT;
    const onPatches = PATCHES.flatMap(name => {
      const [was, is] = [from.clothes[name], to.clothes[name]];
      if (!was || !is) return [];
      return was.map((colour, shade) =>
        logRatio(colour[channel], is[shade]![channel]),
      );
    });
    return clamp(median(onPatches), least, most);
  });
}

/** The garments with a patch whose colours changed more than light explains. */
export function changedGarments(from: Dressed, to: Dressed): Garment[] {
  const gains = lightGains(from, to);
  const losses = gains.map(gain => -gain);
  const differenceOf = (name: PatchName): number => {
    const [was, is] = [from.clothes[name], to.clothes[name]];
    if (!was || !is) return 0;
    const [one, other] = [brightened(was, gains), brightened(is, losses)];
    return Math.max(unmatched(one, other), unmatched(other, one));
  };
  return GARMENTS.filter(garment =>
    PATCHES_OF[garment].some(name => differenceOf(name) > OTHER_CLOTH),
  );
}
