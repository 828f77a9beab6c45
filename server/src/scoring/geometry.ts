export interface Point {
  x: number;
  y: number;
}

/** A turn, a uniform scale and a shift: (x, y) → (ax − by, bx + ay) + shift. */
export interface Similarity {
  a: number;
  b: number;
  shift: Point;
}

export const plus = (p: Point, q: Point): Point => ({
  x: p.x + q.x,
  y: p.y + q.y,
});

export const minus = (p: Point, q: Point): Point => ({
  x: p.x - q.x,
  y: p.y - q.y,
});

export const times = (p: Point, factor: number): Point => ({
  x: p.x * factor,
  y: p.y * factor,
});

export const between = (p: Point, q: Point, share = 0.5): Point =>
  plus(p, times(minus(q, p), share));

export const distance = (p: Point, q: Point): number =>
  Math.sqrt((p.x - q.x) ** 2 + (p.y - q.y) ** 2);

export const directionTo = (from: Point, to: Point): Point =>
  times(minus(to, from), 1 / (distance(from, to) || 1));

export function transform({ a, b, shift }: Similarity, p: Point): Point {
  return { x: a * p.x - b * p.y + shift.x, y: b * p.x + a * p.y + shift.y };
}

export const scaleOf = ({ a, b }: Similarity): number => Math.hypot(a, b);

export function invert({ a, b, shift }: Similarity): Similarity {
  const squared = a * a + b * b;
  const turn = { a: a / squared, b: -b / squared, shift: { x: 0, y: 0 } };
  return { ...turn, shift: times(transform(turn, shift), -1) };
}

/** The transform that applies `first`, then `second`. */
export function chain(first: Similarity, second: Similarity): Similarity {
  return {
    a: second.a * first.a - second.b * first.b,
    b: second.b * first.a + second.a * first.b,
    shift: transform(second, first.shift),
  };
}
