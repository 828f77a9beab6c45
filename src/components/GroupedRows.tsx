import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, spacing } from '../constants/theme';

/** Rows in one card, with a hairline between each. */
export function GroupedRows({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.hairline} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: radii.listCard,
    paddingHorizontal: spacing.gutter,
  },
  hairline: {
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.hairline,
  },
});
