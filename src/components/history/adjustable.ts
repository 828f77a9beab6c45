import type { ViewProps } from 'react-native';

const DIRECTIONS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

interface Adjustable {
  label: string;
  value: number;
  max: number;
  step: number;
  /** The value in words. */
  spoken: string;
  onChange(value: number): void;
}

/** Makes a view that is dragged work for screen readers and the arrow keys too. */
export function adjustable({
  label,
  value,
  max,
  step,
  spoken,
  onChange,
}: Adjustable): ViewProps {
  function nudge(name: string): void {
    const direction = DIRECTIONS[name];
    if (direction)
      onChange(Math.min(max, Math.max(0, value + direction * step)));
  }
  const arrowKeys = {
    onKeyDown: (event: { nativeEvent: { key: string } }) =>
      nudge(event.nativeEvent.key),
  };
  return {
    accessible: true,
    // iOS gives no trait to the role `slider`. A browser turns this one into it.
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': spoken,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: event => nudge(event.nativeEvent.actionName),
    ...arrowKeys,
  };
}
