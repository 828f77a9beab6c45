import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { PhotoImage } from '../PhotoImage';
import { Touchable, type TouchableProps } from '../Touchable';

type PhotoTileProps = TouchableProps & {
  file: string | undefined;
  caption: string;
};

/** A rounded thumbnail with a small caption in its corner, or a blank of the same shape. */
export function PhotoTile({
  file,
  caption,
  style,
  children,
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
      {children}
      <Text
        maxFontSizeMultiplier={1.5}
        style={[styles.caption, !!file && styles.overPhoto]}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

export const tileShape = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', backgroundColor: palette.card },
  caption: {
    position: 'absolute',
    left: 4,
    bottom: 4,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 8,
    overflow: 'hidden',
    fontSize: 11,
    fontWeight: '700',
    color: palette.text,
  },
  overPhoto: { backgroundColor: palette.captionShade },
});
