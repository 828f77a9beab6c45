import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../constants/theme';
import { useNewsRoom } from '../hooks/useNewsRoom';
import { usePageInsets } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';
import { PageFoot } from './PageFoot';
import { PageHeader, type PageHeaderProps } from './PageHeader';
import { ScrollArea } from './ScrollArea';

type PageProps = Partial<PageHeaderProps> & {
  children: ReactNode;
  /** The page's main buttons, which stay in view and above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
};

/** A scrolling screen with a large title, clear of the status bar, the home bar and the tab bar. */
export function Page({
  children,
  footer,
  contentStyle,
  title,
  ...header
}: PageProps): ReactElement {
  const insets = usePageInsets();
  const { hasNews, freed, onNewsHeight } = useNewsRoom();
  const hasFoot = footer || hasNews;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[surfaces.page, { paddingTop: insets.top }]}
    >
      <ScrollArea
        style={styles.area}
        covered={hasFoot ? 0 : insets.bottom - spacing.betweenCards}
        freed={freed}
        contentContainerStyle={[
          surfaces.column,
          styles.content,
          { paddingBottom: hasFoot ? spacing.betweenSections : insets.bottom },
          contentStyle,
        ]}
      >
        {title && <PageHeader title={title} {...header} />}
        {children}
      </ScrollArea>
      <PageFoot onNewsHeight={onNewsHeight}>{footer}</PageFoot>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingTop: 8,
    gap: spacing.betweenCards,
  },
});
