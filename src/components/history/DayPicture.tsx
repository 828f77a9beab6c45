import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import { isClosed } from '../../rules/days';
import type { DayLog } from '../../rules/model';
import { surfaces } from '../../styles/surfaces';
import { Explainer } from '../Explainer';
import { PhotoImage } from '../PhotoImage';

function absenceOf(day: DayLog): string {
  if (day.done.includes('photo')) return 'Photo deleted';
  return isClosed(day) ? 'No photo this day' : 'No photo yet';
}

export function DayPicture({ day }: { day: DayLog }): ReactElement {
  return day.photo ? (
    <PhotoImage
      file={day.photo.file}
      size="full"
      fit="contain"
      label={`Photo of Day ${day.dayNumber}`}
      style={surfaces.page}
    />
  ) : (
    <View style={[surfaces.middle, styles.blank]}>
      <Explainer
        icon="camera-off"
        hue={hues.grey}
        title={absenceOf(day)}
        lines={[]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { paddingHorizontal: spacing.gutter },
});
