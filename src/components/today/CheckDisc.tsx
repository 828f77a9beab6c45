import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, sizes, type Hue } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { ControlIcon, type ControlIconName } from '../Icon';

interface CheckDiscProps {
  hue: Hue;
  done: boolean;
  /** Shown while not done, for a task that opens something. */
  openIcon?: ControlIconName;
}

export function CheckDisc({
  hue,
  done,
  openIcon,
}: CheckDiscProps): ReactElement {
  return (
    <View
      style={[
        styles.disc,
        surfaces.centred,
        {
          borderColor: hue.vivid,
          backgroundColor: done ? hue.vivid : palette.clear,
        },
      ]}
    >
      {/* The tick is always there, so that a tap changes colours and lays nothing out. */}
      <ControlIcon
        name={done ? 'check' : (openIcon ?? 'check')}
        size={24}
        color={done ? palette.onAccent : openIcon ? hue.text : palette.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    borderWidth: 2,
  },
});
