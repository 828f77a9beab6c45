import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Hue } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { SubjectIcon, type SubjectIconName } from './Icon';

interface IconDiscProps {
  icon: SubjectIconName;
  hue: Hue;
  size?: number;
}

export function IconDisc({
  icon,
  hue,
  size = 48,
}: IconDiscProps): ReactElement {
  return (
    <View
      style={[
        surfaces.centred,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: hue.tint,
        },
      ]}
    >
      <SubjectIcon name={icon} color={hue.vivid} size={size * 0.54} />
    </View>
  );
}
