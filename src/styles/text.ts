import { StyleSheet } from 'react-native';
import { palette } from '../constants/theme';

// No line heights: they would not grow with the user's text size.
export const text = StyleSheet.create({
  largeTitle: { fontSize: 34, fontWeight: '700', color: palette.text },
  title: { fontSize: 26, fontWeight: '700', color: palette.text },
  section: { fontSize: 20, fontWeight: '700', color: palette.text },
  row: { fontSize: 17, fontWeight: '600', color: palette.text },
  body: { fontSize: 17, color: palette.text },
  explanation: { fontSize: 15, color: palette.secondary },
  explanationBright: { fontSize: 15, color: palette.secondaryBright },
  caption: { fontSize: 13, color: palette.secondaryBright },
  eyebrow: {
    fontSize: 12,
    fontWeight: '600',
    color: palette.secondary,
    textTransform: 'uppercase',
  },
  error: { fontSize: 15, color: palette.destructiveText },
  centred: { textAlign: 'center' },
});
