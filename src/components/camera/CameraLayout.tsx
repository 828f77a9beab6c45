import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { Glass } from '../Glass';
import { ScrollArea } from '../ScrollArea';

interface CameraLayoutProps {
  children: ReactNode;
  /** On the floating panel, which stays in view while the rest scrolls. */
  controls: ReactNode;
}

export function CameraLayout({
  children,
  controls,
}: CameraLayoutProps): ReactElement {
  return (
    <>
      <ScrollArea style={styles.area} contentContainerStyle={styles.content}>
        {children}
      </ScrollArea>
      <Glass style={styles.panel}>
        <View style={surfaces.column}>{controls}</View>
      </Glass>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.betweenCards,
    paddingVertical: spacing.betweenCards,
  },
  panel: { borderRadius: radii.sheet, padding: spacing.betweenCards },
});
