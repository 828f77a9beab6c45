import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { palette, radii } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import { dayStatus, isEmpty } from '../../rules/days';
import { missedTasks } from '../../rules/historyWeeks';
import type { DayLog, Rules } from '../../rules/model';
import { dayStatusLook } from '../dayStatusLook';
import { ControlIcon, SubjectIcon } from '../Icon';
import { taskIcons } from '../subjectIcons';
import { taskNames, whereaboutsCopy } from './historyCopy';
import { PhotoTile } from './PhotoTile';

const MOST_ICONS = 2;

interface DayTileProps {
  attemptId: string;
  rules: Rules;
  day: DayLog;
  style: StyleProp<ViewStyle>;
}

/**
 * A complete day is just its photo. Any other carries a badge: its status, and what
 * was missed. It takes the day and not the attempt, so that one change redraws one tile.
 */
export const DayTile = memo(function DayTile({
  attemptId,
  rules,
  day,
  style,
}: DayTileProps): ReactElement {
  const { navigate } = useNavigation();
  const { photo } = day;
  const status = dayStatus(rules, day);
  const look = dayStatusLook[status];
  // A day with nothing logged blames no task.
  const missed = isEmpty(day) ? [] : missedTasks(rules, day);
  const title = `Day ${day.dayNumber}`;
  const label = [
    title,
    formatDate(day.date, 'dayMonth'),
    missed.length > 0 ? `${look.label}: ${taskNames(missed)}` : look.label,
    photo ? 'photo' : 'no photo',
    photo?.elsewhere && whereaboutsCopy(photo),
    day.note && 'note',
  ];

  return (
    <PhotoTile
      style={style}
      file={photo?.elsewhere ? undefined : photo?.file}
      caption={title}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigate('Day', { attemptId, date: day.date })}
    >
      {photo?.elsewhere && (
        <Text maxFontSizeMultiplier={1.5} style={styles.middle}>
          {photo.uploadState === 'uploaded' ? 'On its way' : 'On other phone'}
        </Text>
      )}
      {!photo && (
        <Text maxFontSizeMultiplier={1.5} style={styles.middle}>
          {status === 'complete' ? 'No photo' : look.label}
        </Text>
      )}
      {(status !== 'complete' || !photo || photo.elsewhere) && (
        <View style={[styles.badge, { backgroundColor: look.hue.text }]}>
          <ControlIcon name={look.icon} size={13} color={palette.onAccent} />
          {missed.slice(0, MOST_ICONS).map(task => (
            <SubjectIcon
              key={task}
              name={taskIcons[task]}
              size={15}
              color={palette.onAccent}
            />
          ))}
          {missed.length > MOST_ICONS && (
            <ControlIcon name="plus" size={11} color={palette.onAccent} />
          )}
        </View>
      )}
      {day.note && (
        <View style={styles.noted}>
          <ControlIcon name="edit-2" size={10} />
        </View>
      )}
    </PhotoTile>
  );
});

const styles = StyleSheet.create({
  middle: {
    paddingHorizontal: 8,
    fontSize: 12,
    textAlign: 'center',
    color: palette.secondaryBright,
  },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    height: 21,
    paddingHorizontal: 4,
    borderRadius: radii.capsule,
  },
  noted: {
    position: 'absolute',
    right: 4,
    bottom: 4,
    padding: 3,
    borderRadius: radii.capsule,
    backgroundColor: palette.captionShade,
  },
});
