import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottle } from '../../hooks/useBottle';
import type { Checklist } from '../../hooks/useChecklist';
import { useOpenDay } from '../../hooks/useOpenDay';
import { isLive } from '../../rules/standing';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Touchable } from '../Touchable';
import { useAnimatedParts } from '../useAnimatedParts';
import type { EntranceProps } from './AnimatedEntrance';
import { outlookCopy } from './statusCopy';

const SHOWN_MS = 8000;

function Entrance(props: EntranceProps): ReactNode {
  const parts = useAnimatedParts();
  return parts ? <parts.AnimatedEntrance {...props} /> : props.children;
}

function Outlook(): ReactElement {
  const line = useOpenDay((_, attempt, { moment }) =>
    isLive(attempt) ? outlookCopy(attempt, moment.zone) : undefined,
  );
  return <Text style={[styles.outlook, text.centred]}>{line}</Text>;
}

/**
 * Offers Undo for eight seconds after each tap, and says why a tap was refused.
 * It keeps its room in the page's footer at all times, so that it never appears
 * where a control was. In between, that room shows the finish date.
 */
export function Snackbar({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const notice = useStore(checklist.notices, state => state.notice);
  const { unit } = useBottle();
  const { fontScale } = useWindowDimensions();
  const undoDate = notice?.undoDate;
  useAnnouncement(notice?.message);

  // Loading the animation takes several frames, so it waits for a lull and never holds up a tap.
  const [animated, setAnimated] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => {
      checklist.notices.setState({ notice: null });
      setAnimated(true);
    }, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, checklist]);

  const bar = notice && (
    <View style={[surfaces.row, styles.bar]}>
      <Text style={[styles.message, surfaces.rest]}>{notice.message}</Text>
      {undoDate && (
        <Touchable
          onPress={() => checklist.undo(undoDate, unit)}
          style={[styles.undo, surfaces.centred]}
        >
          <Text style={[text.row, styles.undoLabel]}>Undo</Text>
        </Touchable>
      )}
    </View>
  );
  return (
    <View
      style={[
        surfaces.centred,
        { minHeight: (sizes.touch + 2) * Math.max(1, fontScale) },
      ]}
    >
      {!notice && <Outlook />}
      <View role="status" style={styles.width}>
        {animated ? <Entrance shown={!!notice}>{bar}</Entrance> : bar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outlook: { fontSize: 13, color: palette.secondary },
  width: { width: '100%', maxWidth: sizes.floatingBar },
  // Nothing passes beneath it, so it needs no blur, which would slow the tap's frame.
  bar: {
    minHeight: sizes.touch + 2,
    paddingLeft: 20,
    paddingRight: 4,
    borderRadius: radii.listCard,
    borderWidth: 0.8,
    borderColor: palette.glassRim,
    backgroundColor: palette.glassFill,
  },
  message: { fontSize: 15, color: palette.text, paddingVertical: 2 },
  undo: { minHeight: sizes.touch, paddingHorizontal: spacing.gutter },
  undoLabel: { color: palette.accent },
});
