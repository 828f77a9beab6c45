import { DarkTheme, type Theme } from '@react-navigation/native';
import { palette } from '../constants/theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    primary: palette.accent,
  },
};
