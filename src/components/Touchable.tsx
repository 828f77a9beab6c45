import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import { surfaces } from '../styles/surfaces';

export type TouchableProps = ViewProps & {
  onPress?(): void;
  disabled?: boolean;
};

/** Anything that can be tapped: a button unless given another role, dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        style,
        pressed && surfaces.pressed,
        props.disabled && surfaces.disabled,
      ]}
    />
  );
}
