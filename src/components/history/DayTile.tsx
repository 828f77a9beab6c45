import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { dayStatus } from '../../rules/days';
import type { DayLog } from '../../rules/model';
import { MODES, type Mode } from '../../rules/modes';
import { formatDate } from '../../constants/wording';
import { dayStatusLook } from '../dayStatusLook';
import { PhotoTile } from './PhotoTile';
import { StatusBadge } from './StatusBadge';

interface DayTileProps {
  attemptId: string;
  mode: Mode;
  day: DayLog;
  style: StyleProp<ViewStyle>;
}

/** Takes its own day and not the attempt, so that a tick today redraws one tile. */
export const DayTile = memo(function DayTile({
  attemptId,
  mode,
  day,
  style,
}: DayTileProps): ReactElement {
  const navigation = useNavigation();
  const status = dayStatus(MODES[mode], day);
  const title = `Day ${day.dayNumber}`;
  const date = formatDate(day.date, 'short');
  return (
    <PhotoTile
      style={style}
      file={day.photo?.file}
      title={title}
      detail={date}
      badge={<StatusBadge status={status} />}
      aria-label={`${title}, ${date}, ${dayStatusLook[status].label}, ${day.photo ? 'photo' : 'no photo'}`}
      onPress={() => navigation.navigate('Day', { attemptId, date: day.date })}
    />
  );
});
