import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, taskHues } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useOpenDay } from '../../hooks/useOpenDay';
import type { DateKey } from '../../rules/calendar';
import { TASKS } from '../../rules/modes';
import { PhotoImage } from '../PhotoImage';
import { taskIcons } from '../subjectIcons';
import { TintedRow } from '../TintedRow';
import { CheckDisc } from './CheckDisc';

/** The photo slot. It is done by having a photo, so a tap opens the camera and never ticks it. */
export function PhotoRow({
  date,
  compact,
}: {
  date: DateKey;
  compact: boolean;
}): ReactElement {
  const file = useOpenDay(day => day.photo?.file);
  const { denied, openSettings } = useCameraAccess();
  const navigation = useNavigation();

  let detail: string = TASKS.photo.target;
  if (file) detail = 'Saved · tap to retake';
  else if (denied)
    detail = openSettings
      ? 'Camera is off · open Settings'
      : 'Camera is blocked · see how to allow it';

  return (
    <TintedRow
      compact={compact}
      hue={taskHues.photo}
      icon={taskIcons.photo}
      title={TASKS.photo.label}
      detail={detail}
      onPress={
        denied && openSettings
          ? openSettings
          : () => navigation.navigate('Camera', { date })
      }
      trailing={
        <>
          {file && (
            <PhotoImage file={file} size="thumbnail" style={styles.thumbnail} />
          )}
          <CheckDisc
            hue={taskHues.photo}
            done={!!file}
            openIcon={denied ? 'settings' : 'plus'}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: (sizes.touch * 3) / 4,
    height: sizes.touch,
    borderRadius: 8,
  },
});
