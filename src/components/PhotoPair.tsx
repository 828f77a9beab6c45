import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import type { DayWithPhoto } from '../rules/photos';
import { LabelledPhoto } from './LabelledPhoto';

export function PhotoPair({
  before,
  after,
}: {
  before: DayWithPhoto;
  after: DayWithPhoto;
}): ReactElement {
  return (
    <View style={styles.pair}>
      <LabelledPhoto day={before} />
      <LabelledPhoto day={after} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.grid },
});
