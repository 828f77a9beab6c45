import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { useTapGuard, type TapRules } from '../hooks/useTapGuard';
import { surfaces } from '../styles/surfaces';

export type TouchableProps = ViewProps &
  TapRules & {
    onPress?(): void;
    disabled?: boolean;
  };

/** Anything that can be tapped: a button unless given another role, dimmed while pressed. */
export function Touchable({
  style,
  onPress,
  repeatable,
  destructive,
  ...props
}: TouchableProps): ReactElement {
  const mayAct = useTapGuard({ repeatable, destructive });

  function press(event?: GestureResponderEvent): void {
    // A press by TalkBack or a keyboard has no position, and is never a slip.
    const allowed =
      event?.nativeEvent.pageX === undefined ||
      mayAct({
        x: event.nativeEvent.pageX,
        y: event.nativeEvent.pageY,
        at: event.nativeEvent.timestamp,
        target: event.currentTarget,
      });
    if (allowed) onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({ pressed }) => [
        style,
        pressed && surfaces.pressed,
        props.disabled && surfaces.disabled,
      ]}
    />
  );
}
