import { memo, type FunctionComponent } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import { palette } from '../constants/theme';
import { afterPaint } from '../hooks/afterPaint';

type IconSets = typeof import('./iconSets');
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

async function loadIconSets(): Promise<IconSets> {
  const { controls, subjects } = await import('./iconSets');
  // A slow font is reported as failed, and may still arrive.
  await Promise.allSettled([controls.loadFont(), subjects.loadFont()]);
  return { controls, subjects };
}

// The fonts and their 7,000 glyph names would hold up the first frame.
const useIconSets = create<IconSets | undefined>(set => {
  afterPaint(() => loadIconSets().then(set, () => {}));
  return undefined;
});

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
