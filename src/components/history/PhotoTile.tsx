import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { palette, radii } from '../../constants/theme';
import { PhotoImage } from '../PhotoImage';
import { Touchable, type TouchableProps } from '../Touchable';

type PhotoTileProps = Omit<TouchableProps, 'style' | 'children'> & {
  file: string | undefined;
  title: string;
  detail?: string;
  /** In the top right corner. */
  badge?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A rounded thumbnail with its caption, or a blank of the same shape for a day without one. */
export function PhotoTile({
  file,
  title,
  detail,
  badge,
  style,
  ...press
}: PhotoTileProps): ReactElement {
  return (
    <Touchable {...press} style={[tileShape.tile, styles.tile, style]}>
      {file && (
        <PhotoImage
          file={file}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
      {badge && <View style={styles.badge}>{badge}</View>}
      <View style={[styles.caption, !!file && styles.overPhoto]}>
        <Text maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </Text>
        {detail && (
          <Text maxFontSizeMultiplier={1.5} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export const tileShape = StyleSheet.create({
  tile: { aspectRatio: 3 / 4, borderRadius: radii.chip },
});

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: palette.card,
  },
  badge: { position: 'absolute', top: 4, right: 4 },
  caption: {
    paddingHorizontal: 6,
    paddingVertical: 3,
  },
  overPhoto: { backgroundColor: palette.captionShade },
  title: {
    fontSize: 12,
    fontWeight: '700',
    color: palette.text,
  },
  detail: { fontSize: 11, color: palette.text },
});
