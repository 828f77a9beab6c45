import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radii, spacing } from '../constants/theme';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { surfaces } from '../styles/surfaces';
import { FadeAbove } from './FadeAbove';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';

interface SheetProps {
  label: string;
  children: ReactNode;
  /** Stay in view while the rest scrolls. */
  buttons: ReactNode;
  /** Back and Escape. A tap outside does nothing, so none is answered by accident. */
  onDismiss(): void;
}

/** Shown for as long as it is rendered, once any earlier sheet or menu has gone. */
export function Sheet({
  label,
  children,
  buttons,
  onDismiss,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={label} onDismiss={onDismiss} fade={!useReducedMotion()}>
      <KeyboardAvoidingView
        behavior="padding"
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
          <ScrollArea contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
          <View style={styles.buttons}>
            <FadeAbove ground={palette.card} />
            {buttons}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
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
