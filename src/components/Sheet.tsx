import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, spacing } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { surfaces } from '../styles/surfaces';
import { FadeAbove } from './FadeAbove';

interface SheetProps {
  label: string;
  children: ReactNode;
  /** Stay in view while the rest scrolls. */
  buttons: ReactNode;
  /** Android's back button and a keyboard's Escape. A tap outside does nothing, so none is answered by accident. */
  onDismiss(): void;
}

/** Shown for as long as it is rendered. */
export function Sheet({
  label,
  children,
  buttons,
  onDismiss,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // Fixed at opening: a browser's modal that changes its animation midway never counts as shown.
  const [still] = useState(useReducedMotion());
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.scrim,
          { paddingTop: insets.top + spacing.betweenCards },
        ]}
      >
        <View
          style={[
            surfaces.column,
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.betweenCards },
          ]}
        >
          <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <FadeAbove ground={palette.card} />
            {buttons}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  // A browser focuses it when the sheet opens, and would draw a box around it.
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  content: {
    padding: spacing.betweenSections,
    paddingBottom: spacing.gutter,
    gap: 20,
  },
  buttons: {
    paddingHorizontal: spacing.betweenSections,
    paddingTop: 8,
    gap: 8,
  },
});
