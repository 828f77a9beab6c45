import { useLayoutEffect, useRef, useState } from 'react';
import { taps } from '../constants/theme';

export interface TapRules {
  /** Every tap of a quick series counts, as on Add water or a pager's arrow. */
  repeatable?: boolean;
  /** Takes no tap in its first moments on screen. */
  destructive?: boolean;
}

export interface Tap {
  x: number;
  y: number;
  /** The event's own time, since a busy phone handles a second tap late. */
  at: number;
  target: { getBoundingClientRect(): DOMRect };
}

interface ActedTap extends Omit<Tap, 'target'> {
  control: object;
  screenChanged: boolean;
}

let last: ActedTap | undefined;
let actedCount = 0;

/** Tells the guard that a page, sheet or menu has opened or closed. */
export function noteScreenChange(): void {
  if (last) last.screenChanged = true;
}

function noteTap({ x, y, at }: Tap, control: object): void {
  last = { x, y, at, control, screenChanged: false };
  actedCount += 1;
}

function followsClosely(first: ActedTap, second: Tap): boolean {
  return (
    second.at - first.at < taps.guardMs &&
    Math.hypot(second.x - first.x, second.y - first.y) <= taps.fingerWidth
  );
}

function covers({ target }: Tap, { x, y }: ActedTap): boolean {
  const { left, right, top, bottom } = target.getBoundingClientRect();
  return x >= left && x <= right && y >= top && y <= bottom;
}

/**
 * Returns a function that says whether a tap on this control may act. A second
 * tap that closely follows the first acts only on a neighbour that was already
 * there, or on the same control if that is repeatable.
 */
export function useTapGuard({
  repeatable,
  destructive,
}: TapRules): (tap: Tap) => boolean {
  const [control] = useState(() => ({ shownAfter: actedCount }));
  const readyAt = useRef(0);
  useLayoutEffect(() => {
    readyAt.current = destructive ? performance.now() + taps.guardMs : 0;
  }, [destructive]);

  function isSlip(tap: Tap): boolean {
    if (performance.now() < readyAt.current) return true;
    if (!last || !followsClosely(last, tap)) return false;
    if (last.screenChanged || control.shownAfter === actedCount) return true;
    // Another control that now lies under the first tap has moved there since.
    return last.control === control ? !repeatable : covers(tap, last);
  }

  return tap => {
    if (isSlip(tap)) return false;
    noteTap(tap, control);
    return true;
  };
}
