import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import { isClosed } from '../../rules/days';
import type { Attempt, DayLog } from '../../rules/model';
import type { DayWithPhoto } from '../../rules/photos';
import { dateOfPhotoFile } from '../../store/challenge/photoFileName';
import { surfaces } from '../../styles/surfaces';
import { Explainer } from '../Explainer';
import type { SubjectIconName } from '../Icon';
import { PhotoImage } from '../PhotoImage';
import { whereaboutsCopy } from './historyCopy';

/** A day's photo, uncropped, as large as its parent allows. */
export function WholePhoto({ day }: { day: DayWithPhoto }): ReactElement {
  return (
    <PhotoImage
      file={day.photo.file}
      size="full"
      fit="contain"
      label={`Photo of Day ${day.dayNumber}`}
      style={surfaces.page}
    />
  );
}

function absenceOf(
  attempt: Attempt,
  day: DayLog,
): { icon: SubjectIconName; title: string } {
  if (day.photo) {
    const coming = day.photo.uploadState === 'uploaded';
    return {
      icon: coming ? 'cloud-download' : 'cellphone',
      title: whereaboutsCopy(day.photo),
    };
  }
  const icon = 'camera-off';
  // The file goes only after the delete is stored, so until then it has not happened.
  if (attempt.filesToDelete.some(file => dateOfPhotoFile(file) === day.date))
    return { icon, title: 'Deleting the photo…' };
  if (day.done.includes('photo')) return { icon, title: 'Photo deleted' };
  return { icon, title: isClosed(day) ? 'No photo this day' : 'No photo yet' };
}

/** A day's photo, or why it is not here. */
export function DayPicture({
  attempt,
  day,
}: {
  attempt: Attempt;
  day: DayLog;
}): ReactElement {
  const { photo } = day;
  return photo && !photo.elsewhere ? (
    <WholePhoto day={{ ...day, photo }} />
  ) : (
    <View style={[surfaces.middle, styles.blank]}>
      <Explainer {...absenceOf(attempt, day)} hue={hues.grey} lines={[]} />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { paddingHorizontal: spacing.gutter },
});
