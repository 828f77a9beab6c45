import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePageInsets } from '../../hooks/usePageInsets';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GlassDisc } from '../GlassDisc';

interface FullScreenProps {
  title: string;
  subtitle: string;
  /** Has a screen reader say the title whenever it changes. */
  announced?: boolean;
  onClose(): void;
  /** A disc at the title's right. */
  accessory?: ReactNode;
  /** The pictures, which take all the room that the rest leaves. */
  stage: ReactNode;
  /** The controls under them. */
  children: ReactNode;
}

/** The frame of a screen that is all picture. */
export function FullScreen({
  title,
  subtitle,
  announced,
  onClose,
  accessory,
  stage,
  children,
}: FullScreenProps): ReactElement {
  const live = useAnnouncement(announced ? `${title}, ${subtitle}` : null);
  const insets = usePageInsets();
  return (
    <View
      style={[
        surfaces.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={[surfaces.column, surfaces.row, styles.bar]}>
        <GlassDisc icon="x" label="Close" onPress={onClose} />
        <View accessible {...(announced && live)} style={surfaces.rest}>
          <Text role="heading" aria-level={1} style={[text.row, text.centred]}>
            {title}
          </Text>
          <Text style={[text.caption, text.centred]}>{subtitle}</Text>
        </View>
        <View style={styles.accessory}>{accessory}</View>
      </View>
      <View style={styles.stage}>{stage}</View>
      <View style={[surfaces.column, styles.controls]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
  accessory: { width: sizes.disc },
  stage: { flex: 1, minHeight: 120 },
  controls: {
    maxHeight: '50%',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.grid,
    gap: spacing.grid,
  },
});
