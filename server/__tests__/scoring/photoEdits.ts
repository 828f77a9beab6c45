import sharp from 'sharp';
import { decodePhoto } from '../../src/scoring/decodePhoto';
import {
  chain,
  invert,
  minus,
  transform,
  type Point,
  type Similarity,
} from '../../src/scoring/geometry';
import { covers, sample, type Raster } from '../../src/scoring/raster';
import { bodyAt, type Silhouette } from '../../src/scoring/silhouette';
import { clamp } from '../../src/scoring/statistics';

/** A picture as a function, so that edits stack and are drawn only once. */
export interface Scene {
  width: number;
  height: number;
  levelAt(at: Point, channel: number): number;
}

export type Edit = (scene: Scene, body: Body) => Scene;
type FrameEdit = (scene: Scene) => Scene;

/** Where the body is in the unedited photo. */
export interface Body {
  toPhoto: Similarity;
  mask: Raster;
}

export async function sceneOf(image: Uint8Array): Promise<Scene> {
  const photo = await decodePhoto(image);
  if (!photo) throw new Error('The sample photo is unreadable.');
  return { ...photo, levelAt: (at, channel) => sample(photo, at, channel) };
}

export function bodyIn(scene: Scene, { frame, mask }: Silhouette): Body {
  const top = minus(frame[1]!, frame[0]!);
  const [a, b] = [top.x / scene.width, top.y / scene.width];
  return { toPhoto: invert({ a, b, shift: frame[0]! }), mask };
}

export function jpegOf(scene: Scene): Promise<Buffer> {
  const { width, height } = scene;
  const data = new Uint8ClampedArray(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const at = { x: (pixel % width) + 0.5, y: Math.floor(pixel / width) + 0.5 };
    for (let channel = 0; channel < 3; channel++) {
      data[pixel * 3 + channel] = scene.levelAt(at, channel);
    }
  }
  return sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 85 })
    .toBuffer();
}

/** Stored on its side with an EXIF tag that says so, as phones do. */
export const sidewaysWithTag = (image: Uint8Array): Promise<Buffer> =>
  sharp(image).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer();

function warp(scene: Scene, sourceOf: (at: Point) => Point): Scene {
  let last = { at: { x: NaN, y: NaN }, source: { x: NaN, y: NaN } };
  return {
    ...scene,
    levelAt(at, channel) {
      if (at !== last.at) last = { at, source: sourceOf(at) };
      return scene.levelAt(last.source, channel);
    },
  };
}

interface Framing {
  zoom?: number;
  degrees?: number;
  /** As shares of the picture's width and height. */
  right?: number;
  down?: number;
  size?: readonly [number, number];
}

/** What the old picture did not show is plain grey. */
export const reframe =
  ({ zoom = 1, degrees = 0, right = 0, down = 0, size }: Framing): FrameEdit =>
  scene => {
    const [width, height] = size ?? [scene.width, scene.height];
    const scale = scene.width / width / zoom;
    const angle = (degrees * Math.PI) / 180;
    const toSource = chain(
      {
        a: 1,
        b: 0,
        shift: { x: -width * (0.5 + right), y: -height * (0.5 + down) },
      },
      {
        a: scale * Math.cos(angle),
        b: scale * Math.sin(angle),
        shift: { x: scene.width / 2, y: scene.height / 2 },
      },
    );
    const padded: Scene = {
      width,
      height,
      levelAt: (at, channel) =>
        covers(scene, at) ? scene.levelAt(at, channel) : 150,
    };
    return warp(padded, at => transform(toSource, at));
  };

export const mirror: Edit = scene =>
  warp(scene, ({ x, y }) => ({ x: scene.width - x, y }));

/** The phone leans forward or back, with a lens as wide as a phone's. */
export const tilt =
  (degrees: number): Edit =>
  scene =>
    warp(scene, ({ x, y }) => {
      const [centreX, centreY] = [scene.width / 2, scene.height / 2];
      const lean = Math.tan((degrees * Math.PI) / 180) / (0.8 * scene.height);
      const depth = 1 + lean * (y - centreY);
      return {
        x: centreX + (x - centreX) / depth,
        y: centreY + (y - centreY) / depth,
      };
    });

export const relight =
  (gain: number, { gamma = 1, warmth = 0 } = {}): Edit =>
  scene => ({
    ...scene,
    levelAt: (at, channel) =>
      255 *
      (scene.levelAt(at, channel) / 255) ** gamma *
      gain *
      (1 + warmth * (1 - channel)),
  });

/** Puts the body before a tiled wall, cut out by the scorer's own mask. */
export const tiledWall: Edit = (scene, body) => {
  const toBody = invert(body.toPhoto);
  return {
    ...scene,
    levelAt(at, channel) {
      const isGrout = at.x % 90 < 5 || at.y % 90 < 5;
      const wall = isGrout ? 70 : [110, 150, 175][channel]! - at.y / 25;
      const share = clamp(
        4 * bodyAt(body.mask, transform(toBody, at)) - 1.5,
        0,
        1,
      );
      return share * scene.levelAt(at, channel) + (1 - share) * wall;
    },
  };
};

/** A lamp overhead: the bottom of the picture gets this share of the top's light. */
export const lampOverhead =
  (share: number): Edit =>
  scene => ({
    ...scene,
    levelAt: (at, channel) =>
      scene.levelAt(at, channel) * (1 - ((1 - share) * at.y) / scene.height),
  });

/** A line across the waist as the picture shows it, in shares of the picture's width. */
export type Waistline = readonly [left: number, right: number, y: number];

/**
 * Changes the trunk's width around the line, where −0.1 is 10% narrower. The
 * arms move with it, so one that slopes where the change fades is sheared: a
 * change of 0.2 can thin it by 14%. It uses nothing that the scorer found.
 * `height` is how much takes the whole change, in waist widths.
 */
export const reshape =
  ([left, right, line]: Waistline, change: number, height = 0.4): Edit =>
  scene => {
    const width = (right - left) * scene.width;
    const middle = ((left + right) / 2) * scene.width;
    return warp(scene, ({ x, y }) => {
      const away = Math.abs(y - line * scene.width) / width - height / 2;
      const faded = clamp(away / 0.35, 0, 1);
      const factor = 1 + (change * (1 + Math.cos(Math.PI * faded))) / 2;
      const stretched = Math.min(Math.abs(x - middle) / factor, 0.52 * width);
      return { x: x - Math.sign(x - middle) * stretched * (factor - 1), y };
    });
  };
