import type { SquareView } from './views';

export const INPUT_SIDE = 192;
const GRID_SIDE = 48;
const ANCHORS = GRID_SIDE ** 2;
/** An anchor's box as x, y, width and height, then six landmarks. */
const BOX_VALUES = 16;

/** A face is cut when its centre is within this share of its height of the top edge. */
const CUT_DEPTH = 0.25;

/** Reads the network's two outputs for one view, given in either order. */
export function showsFace(
  outputs: ArrayLike<number>[],
  view: SquareView,
): boolean {
  const logits = outputs.find(({ length }) => length === ANCHORS);
  const boxes = outputs.find(({ length }) => length === ANCHORS * BOX_VALUES);
  const scale = view.side / INPUT_SIDE;

  for (let anchor = 0; anchor < ANCHORS; anchor += 1) {
    const score = 1 / (1 + Math.exp(-(logits?.[anchor] ?? NaN)));
    const anchorY =
      ((Math.floor(anchor / GRID_SIDE) + 0.5) * INPUT_SIDE) / GRID_SIDE;
    const centreY =
      view.top + (anchorY + (boxes?.[anchor * BOX_VALUES + 1] ?? NaN)) * scale;
    const height = (boxes?.[anchor * BOX_VALUES + 3] ?? NaN) * scale;
    if (Number.isNaN(score + centreY + height))
      throw new Error('The detector gave no answer.');
    if (height < view.thresholds.height * view.side) continue;
    const cut = centreY < CUT_DEPTH * height;
    if (score >= view.thresholds[cut ? 'cut' : 'whole']) return true;
  }
  return false;
}
