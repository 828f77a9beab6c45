import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { usePageInsets } from '../hooks/usePageInsets';
import { Glass } from './Glass';
import { Overlay } from './Overlay';
import { Touchable } from './Touchable';

interface MenuProps {
  onClose(): void;
  /** `ListRow`s. */
  children: ReactNode;
}

/** Hangs under the disc at a page's top right, for as long as it is rendered. */
export function Menu({ onClose, children }: MenuProps): ReactElement {
  const { top, bottom } = usePageInsets();
  return (
    <Overlay label="Menu" onDismiss={onClose}>
      <Touchable
        aria-label="Close menu"
        style={StyleSheet.absoluteFill}
        onPress={onClose}
      />
      <Glass
        style={[
          styles.menu,
          {
            marginTop: top + sizes.disc + spacing.gutter,
            marginBottom: bottom,
          },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.rows}
        >
          {children}
        </ScrollView>
      </Glass>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  menu: {
    alignSelf: 'flex-end',
    flexShrink: 1,
    width: sizes.menu,
    marginRight: spacing.gutter,
    borderRadius: radii.menu,
  },
  rows: { paddingHorizontal: 20, paddingVertical: 8 },
});
