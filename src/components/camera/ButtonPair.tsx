import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';

/** Buttons side by side, or one above the other when their text needs the room. */
export function ButtonPair({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.pair}>
      {Children.map(
        children,
        button => button && <View style={styles.button}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.grid },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
