import { StyleSheet } from 'react-native';
import { palette, radii, sizes, spacing } from '../constants/theme';

export const surfaces = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', maxWidth: sizes.page, alignSelf: 'center' },
  card: {
    backgroundColor: palette.card,
    borderRadius: radii.wideCard,
    padding: spacing.gutter,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.betweenCards,
  },
  /** Takes the rest of a row, and wraps its text. */
  rest: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  /** Takes the rest of a page, with its content halfway down. */
  middle: { flexGrow: 1, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
  /** Holds a bar that floats over the page, and lets taps beside it through. */
  dock: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
});
