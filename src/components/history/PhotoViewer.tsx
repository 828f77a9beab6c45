import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { palette, sizes, spacing } from '../../constants/theme';
import { usePageInsets } from '../../hooks/usePageInsets';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GlassDisc } from '../GlassDisc';
import { useAnimatedParts } from '../useAnimatedParts';
import type { PagerProps } from './SwipeZoom';

interface PhotoViewerProps extends PagerProps {
  title: string;
  subtitle: string;
  onClose(): void;
  /** Absent when the page has no photo to delete. */
  onDelete?(): void;
  /** Between the previous and next discs. */
  control?: ReactNode;
  /** Under the photo. */
  children?: ReactNode;
}

/** Photos one at a time on the whole screen. The discs do what a swipe does, for those who cannot swipe. */
export function PhotoViewer({
  title,
  subtitle,
  onClose,
  onDelete,
  control,
  children,
  ...pager
}: PhotoViewerProps): ReactElement {
  const gestures = useAnimatedParts();
  const insets = usePageInsets();
  const { index, count, onIndexChange, renderPage } = pager;
  return (
    <View
      style={[
        surfaces.page,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={[surfaces.column, surfaces.row, styles.bar]}>
        <GlassDisc icon="x" label="Close" onPress={onClose} />
        <View accessible aria-live="polite" style={surfaces.rest}>
          <Text role="heading" aria-level={1} style={[text.row, text.centred]}>
            {title}
          </Text>
          <Text style={[text.caption, text.centred]}>{subtitle}</Text>
        </View>
        {onDelete ? (
          <GlassDisc
            icon="trash-2"
            label="Delete photo"
            color={palette.destructiveText}
            onPress={onDelete}
          />
        ) : (
          <View style={styles.discSpace} />
        )}
      </View>
      <View style={styles.stage}>
        {gestures ? <gestures.SwipeZoom {...pager} /> : renderPage(index)}
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.details}
        contentContainerStyle={[surfaces.column, styles.bar]}
      >
        {children}
      </ScrollView>
      <View style={[surfaces.column, surfaces.row, styles.bar]}>
        <GlassDisc
          icon="chevron-left"
          label="Previous"
          disabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
        />
        <View style={surfaces.rest}>{control}</View>
        <GlassDisc
          icon="chevron-right"
          label="Next"
          disabled={index === count - 1}
          onPress={() => onIndexChange(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
  discSpace: { width: sizes.disc },
  stage: { flex: 1, minHeight: 120 },
  details: { flexGrow: 0, maxHeight: '30%' },
});
