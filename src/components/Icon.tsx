import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { palette } from '../constants/theme';

export type ControlIconName = keyof typeof Feather.glyphMap;
export type SubjectIconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: string;
}

export function ControlIcon({
  name,
  size = 22,
  color = palette.text,
}: IconProps<ControlIconName>): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}

export function SubjectIcon({
  name,
  size = 26,
  color = palette.text,
}: IconProps<SubjectIconName>): ReactElement {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />
  );
}
