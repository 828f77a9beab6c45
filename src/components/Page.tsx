import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { palette, spacing } from '../constants/theme';
import { usePageInsets } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';
import { FadeAbove } from './FadeAbove';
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
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[surfaces.page, { paddingTop: insets.top }]}
    >
      <ScrollArea
        style={styles.area}
        covered={footer ? 0 : insets.bottom - spacing.betweenCards}
        contentContainerStyle={[
          surfaces.column,
          styles.content,
          { paddingBottom: footer ? spacing.betweenSections : insets.bottom },
          contentStyle,
        ]}
      >
        {title && <PageHeader title={title} {...header} />}
        {children}
      </ScrollArea>
      {footer && (
        <View
          style={[
            surfaces.column,
            styles.footer,
            { paddingBottom: insets.bottom },
          ]}
        >
          <FadeAbove ground={palette.page} />
          {footer}
        </View>
      )}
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
  footer: { paddingHorizontal: spacing.gutter, paddingTop: 4, gap: 8 },
});
