import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../constants/theme';
import { NewsContext } from '../contexts/NewsContext';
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
  const news = useContext(NewsContext);
  const [newsHeight, setNewsHeight] = useState(0);
  const hasFoot = footer || news;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[surfaces.page, { paddingTop: insets.top }]}
    >
      <ScrollArea
        style={styles.area}
        covered={hasFoot ? 0 : insets.bottom - spacing.betweenCards}
        freed={news ? 0 : newsHeight}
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
      <PageFoot onNewsHeight={setNewsHeight}>{footer}</PageFoot>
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
