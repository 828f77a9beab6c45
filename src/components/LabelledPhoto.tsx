import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radii } from '../constants/theme';
import type { DayWithPhoto } from '../rules/photos';
import { formatDate } from '../constants/wording';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';
import { PhotoImage } from './PhotoImage';

/** A day's whole photo over its number and date, as one half of a pair. */
export function LabelledPhoto({ day }: { day: DayWithPhoto }): ReactElement {
  return (
    <View style={surfaces.rest}>
      <PhotoImage
        file={day.photo.file}
        elsewhere={!!day.photo.elsewhere}
        size="full"
        fit="contain"
        label={`Photo of Day ${day.dayNumber}`}
        style={styles.photo}
      />
      <Text style={[text.row, text.centred]}>Day {day.dayNumber}</Text>
      <Text style={[text.caption, text.centred]}>
        {formatDate(day.date, 'withYear')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 3 / 4,
    borderRadius: radii.tile,
    marginBottom: 6,
  },
});
