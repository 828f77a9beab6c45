import controlFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf';
import subjectFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf';
import controlGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Feather.json';
import { loadAsync } from 'expo-font';
import { memo, type FunctionComponent } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import { palette } from '../constants/theme';
import { afterPaint } from '../hooks/afterPaint';
import { subjectGlyphs } from './subjectGlyphs';

export type ControlIconName = keyof typeof controlGlyphs;
export type SubjectIconName = keyof typeof subjectGlyphs;

interface IconProps<Name> {
  name: Name;
  size?: number;
  color?: string;
}

// The package's own components each load the font as they mount, which holds up the first frame.
const useFontsLoaded = create<boolean>(set => {
  const show = (): void => set(true);
  afterPaint(() => {
    // A slow font is reported as failed, and may still arrive.
    loadAsync({ controlIcons: controlFont, subjectIcons: subjectFont }).then(
      show,
      show,
    );
  });
  return false;
});

function iconSet<Name extends string>(
  fontFamily: string,
  glyphs: Record<Name, number>,
  usualSize: number,
): FunctionComponent<IconProps<Name>> {
  return memo(function Icon({
    name,
    size = usualSize,
    color = palette.text,
  }: IconProps<Name>) {
    const loaded = useFontsLoaded();
    return (
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[
          styles.icon,
          { minWidth: size, minHeight: size, fontSize: size, color },
          loaded && { fontFamily },
        ]}
      >
        {loaded && String.fromCodePoint(glyphs[name])}
      </Text>
    );
  });
}

export const ControlIcon = iconSet('controlIcons', controlGlyphs, 22);
export const SubjectIcon = iconSet('subjectIcons', subjectGlyphs, 26);

const styles = StyleSheet.create({
  icon: { flexShrink: 0, userSelect: 'none' },
});
