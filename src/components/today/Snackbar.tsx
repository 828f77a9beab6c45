import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import type { Checklist } from '../../hooks/useChecklist';
import { usePageInsets } from '../../hooks/usePageInsets';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Glass } from '../Glass';
import { Touchable } from '../Touchable';
import { Entrance } from './Entrance';

const SHOWN_MS = 8000;
const FROM_BELOW = { offsetY: 16, scale: 1 };

/** What a page leaves free beneath its last row, so that the snackbar covers none. */
export const SNACKBAR_ROOM = sizes.touch + 4;

/** Offers Undo for eight seconds after each tap, and says why a tap was refused. */
export function Snackbar({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const { notice } = useAfterPaint(checklist.notices);
  const { bottom } = usePageInsets();
  const undoDate = notice?.undoDate;

  useEffect(() => {
    if (!notice) return undefined;
    // A tick is announced by its own row; a refusal has no other voice on iOS.
    if (!notice.undoDate)
      AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(
      () => checklist.notices.setState({ notice: null }),
      SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, checklist]);

  return (
    <View role="status" style={[surfaces.dock, { bottom: bottom - 6 }]}>
      {notice && (
        <Entrance from={FROM_BELOW} style={styles.width}>
          <Glass style={[surfaces.row, styles.bar]}>
            <Text style={[styles.message, surfaces.rest]}>
              {notice.message}
            </Text>
            {undoDate && (
              <Touchable
                onPress={() => checklist.undo(undoDate)}
                style={[styles.undo, surfaces.centred]}
              >
                <Text style={[text.row, styles.undoLabel]}>Undo</Text>
              </Touchable>
            )}
          </Glass>
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  width: { width: '100%', maxWidth: sizes.floatingBar },
  bar: {
    minHeight: sizes.touch,
    paddingLeft: 20,
    paddingRight: 4,
    borderRadius: radii.listCard,
  },
  message: { fontSize: 15, color: palette.text, paddingVertical: 6 },
  undo: { minHeight: sizes.touch, paddingHorizontal: spacing.gutter },
  undoLabel: { color: palette.accent },
});
