import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../rules/calendar';
import { photoOfEachWeek } from '../../rules/comparison';
import type { Attempt } from '../../rules/model';
import { PhotoTile } from './PhotoTile';

export function WeekByWeek({
  attempt,
  onSelect,
}: {
  attempt: Attempt;
  onSelect(date: DateKey): void;
}): ReactElement {
  return (
    <View style={styles.grid}>
      {photoOfEachWeek(attempt).map(({ weekIndex, day }) => (
        <PhotoTile
          key={day.date}
          file={day.photo.file}
          title={`Week ${weekIndex + 1}`}
          detail={`Day ${day.dayNumber}`}
          onPress={() => onSelect(day.date)}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    columnGap: '1.9%',
  },
  tile: { width: '32%' },
});
