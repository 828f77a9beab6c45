import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../constants/theme';
import { NewsContext } from '../contexts/NewsContext';
import { usePageInsets } from '../hooks/usePageInsets';
import { surfaces } from '../styles/surfaces';
import { Banner, type BannerProps } from './Banner';
import { FadeAbove } from './FadeAbove';

interface PageFootProps {
  children?: ReactNode;
  onNewsHeight(height: number): void;
}

/** Tabs out of view stay mounted, and would each announce it. */
function News({
  banner,
  onHeight,
}: {
  banner: BannerProps;
  onHeight(height: number): void;
}): ReactElement | null {
  // A shorter banner keeps a taller one's room, so that a page at its end stays still.
  const [minHeight, setMinHeight] = useState(0);
  return useIsFocused() ? (
    <View
      style={[styles.news, { minHeight }]}
      onLayout={({ nativeEvent: { layout } }) => {
        setMinHeight(layout.height);
        onHeight(layout.height);
      }}
    >
      <Banner key={banner.icon} {...banner} />
    </View>
  ) : null;
}

/**
 * What stays in view beneath a page. News comes and goes by itself, so it sits
 * between the content and the buttons, where it moves neither under a finger.
 */
export function PageFoot({
  children,
  onNewsHeight,
}: PageFootProps): ReactElement | null {
  const news = useContext(NewsContext);
  const { bottom } = usePageInsets();
  if (!news && !children) return null;
  return (
    <View style={[surfaces.column, styles.foot, { paddingBottom: bottom }]}>
      <FadeAbove ground={palette.page} />
      {news && <News banner={news} onHeight={onNewsHeight} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: spacing.gutter, paddingTop: 4, gap: 8 },
  news: { justifyContent: 'flex-end' },
});
