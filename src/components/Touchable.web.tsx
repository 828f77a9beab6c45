import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapGuard } from '../hooks/useTapGuard';
import { surfaces } from '../styles/surfaces';
import type { TouchableProps } from './Touchable';

/**
 * In a browser, Pressable redraws on hover, focus, press and release, and
 * ignores the space bar on a checkbox. Here the page's CSS shows the press.
 */
export function Touchable({
  role = 'button',
  style,
  onPress,
  disabled,
  repeatable,
  destructive,
  ...props
}: TouchableProps): ReactElement {
  const mayAct = useTapGuard({ repeatable, destructive });
  const events = {
    onClick(event: MouseEvent): void {
      // A click by the keyboard has a count of 0, and is never a slip.
      const allowed =
        event.detail === 0 ||
        mayAct({
          x: event.clientX,
          y: event.clientY,
          at: event.timeStamp,
          target: event.currentTarget,
        });
      if (allowed) onPress?.();
    },
    onKeyDown(event: KeyboardEvent): void {
      // A real button turns these keys into a click by itself.
      if (role === 'button' || ![' ', 'Enter'].includes(event.key)) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...props}
      {...((disabled ? {} : events) as object)}
      role={role}
      aria-disabled={disabled || undefined}
      style={[style, disabled ? surfaces.disabled : styles.enabled]}
    />
  );
}

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', userSelect: 'none' },
});
