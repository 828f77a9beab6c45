import { memo, type FunctionComponent } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '../constants/theme';
import { useIconSets, type IconSets } from '../hooks/useIconSets';

export type ControlIconName = keyof IconSets['controls']['glyphMap'];
export type SubjectIconName = keyof IconSets['subjects']['glyphMap'];

interface IconSet<Name extends string> {
  glyphMap: Record<Name, number | string>;
  getFontFamily(): string;
}

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: string;
}

/** An icon keeps its place while its set loads, so that nothing moves. */
function iconOf<Name extends string>(
  pick: (sets: IconSets) => IconSet<Name>,
  usualSize: number,
): FunctionComponent<IconProps<Name>> {
  return memo(function Icon({
    name,
    size = usualSize,
    color = palette.text,
  }: IconProps<Name>) {
    const icons = useIconSets(sets => sets && pick(sets));
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[
          styles.icon,
          { minWidth: size, minHeight: size, fontSize: size, color },
          icons && { fontFamily: icons.getFontFamily() },
        ]}
      >
        {icons && String.fromCodePoint(Number(icons.glyphMap[name]))}
      </Text>
    );
  });
}

export const ControlIcon = iconOf<ControlIconName>(sets => sets.controls, 22);
export const SubjectIcon = iconOf<SubjectIconName>(sets => sets.subjects, 26);

const styles = StyleSheet.create({
  icon: { flexShrink: 0, userSelect: 'none' },
});
