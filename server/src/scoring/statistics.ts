export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]): number =>
  sum(values) / values.length;

export function quantile(values: readonly number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const position = share * (sorted.length - 1);
  const below = sorted[Math.floor(position)] ?? NaN;
  const above = sorted[Math.ceil(position)] ?? NaN;
  return below + (above - below) * (position % 1);
}

export const median = (values: readonly number[]): number =>
  quantile(values, 0.5);

/** Evenly spaced values from `first` to `last`, both included. */
export const spread = (first: number, last: number, count: number): number[] =>
  Array.from(
    { length: count },
    (_, index) => first + ((last - first) * index) / (count - 1),
  );

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

export const factorBetween = (one: number, other: number): number =>
  Math.max(one / other, other / one);
