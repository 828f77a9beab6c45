import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { targetOf } from '../../constants/modeCopy';
import { hues, palette, radii, sizes } from '../../constants/theme';
import { bottleMl, formatAmount } from '../../constants/wording';
import { useBottle } from '../../hooks/useBottle';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { Checklist } from '../../hooks/useChecklist';
import { useOpenDay, useUnsaved } from '../../hooks/useOpenDay';
import { usePhotoNotice } from '../../hooks/usePhotoNotice';
import type { DateKey } from '../../rules/calendar';
import {
  TASKS,
  WATER_TARGETS_ML,
  type ToggleKey,
  type WaterKey,
} from '../../rules/modes';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Touchable } from '../Touchable';
import { CheckDisc, rowStyle, RowSubject } from './RowParts';

interface RowProps {
  date: DateKey;
  /** The screen has room for taller rows. */
  roomy: boolean;
}

type ToggleProps<Task> = RowProps & { task: Task; checklist: Checklist };

export function TaskRow({
  date,
  roomy,
  task,
  checklist,
}: ToggleProps<ToggleKey>): ReactElement {
  const done = useOpenDay(day => day.done.includes(task)) ?? false;
  const target = useOpenDay((_, attempt) => targetOf(attempt, task)) ?? '';
  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      onPress={() => checklist.toggle(date, task)}
      style={rowStyle({ task, done }, roomy)}
    >
      <RowSubject task={task} done={done} detail={target} />
      <CheckDisc task={task} done={done} />
    </Touchable>
  );
}

/** A toggle like the others, with a button that adds a bottle and fills the row. */
export function WaterRow({
  date,
  roomy,
  task,
  checklist,
}: ToggleProps<WaterKey>): ReactElement {
  const bottle = useBottle();
  const { unit } = bottle;
  const done = useOpenDay(day => day.done.includes(task)) ?? false;
  const ml = useOpenDay(day => day.waterMl) ?? 0;
  const target = useOpenDay((_, attempt) => targetOf(attempt, task, unit));
  const goal = WATER_TARGETS_ML[task];
  const toggle = (): void => checklist.toggle(date, task);

  const amount = formatAmount(ml, unit);
  const total = done
    ? `${amount} logged`
    : `${amount} of ${formatAmount(goal, unit)}`;
  const filled = done ? 0 : Math.min(1, ml / goal);
  return (
    <View style={[rowStyle({ task, done }, roomy), styles.water]}>
      <View style={[styles.level, { right: `${(1 - filled) * 100}%` }]} />
      <Touchable
        role="checkbox"
        aria-checked={done}
        onPress={toggle}
        style={[surfaces.row, surfaces.rest, styles.tall]}
      >
        <RowSubject
          task={task}
          done={done}
          detail={ml > 0 ? total : (target ?? '')}
        />
      </Touchable>
      {/* It stays once the task is done, so that one glass more never lands on the toggle. */}
      <Touchable
        onPress={() => checklist.addWater(date, bottleMl(bottle), unit)}
        style={[surfaces.centred, styles.tall, styles.add]}
      >
        <View style={[styles.addCapsule, done && styles.addCapsuleDone]}>
          <Text
            style={[styles.addLabel, text.centred, done && styles.addLabelDone]}
          >
            {`Add ${formatAmount(bottleMl(bottle), unit)}`}
          </Text>
        </View>
      </Touchable>
      {/* A button cannot sit inside a checkbox, so the disc is a second way to the same toggle. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={toggle}
        style={[surfaces.centred, styles.tall]}
      >
        <CheckDisc task={task} done={done} />
      </Touchable>
    </View>
  );
}

/** It is done by having a photo, so a tap opens the camera. The photo itself stays out of sight. */
export function PhotoRow({ date, roomy }: RowProps): ReactElement {
  const hasPhoto = useOpenDay(day => day.done.includes('photo')) ?? false;
  const elsewhere = useOpenDay(day => day.photo?.elsewhere);
  const unsaved = useUnsaved();
  const notice = usePhotoNotice();
  const { denied, openSettings } = useCameraAccess();
  const navigation = useNavigation();

  function detail(): string {
    if (denied && !hasPhoto) {
      return openSettings
        ? 'Camera is off · open Settings'
        : 'Camera is blocked · see how to allow it';
    }
    if (elsewhere) return 'Taken on another phone';
    if (hasPhoto && unsaved) return 'Taken · tap to retake';
    if (notice) return notice.text;
    return hasPhoto ? 'Saved · tap to retake' : TASKS.photo.target;
  }

  const look = { task: 'photo', done: hasPhoto && !notice?.retake } as const;
  return (
    <Touchable
      onPress={
        denied && openSettings
          ? openSettings
          : () => navigation.navigate('Camera', { date })
      }
      style={rowStyle(look, roomy)}
    >
      <RowSubject {...look} detail={detail()} />
      <CheckDisc
        {...look}
        openIcon={denied ? 'settings' : hasPhoto ? 'rotate-ccw' : 'plus'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  water: { gap: 0 },
  level: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    backgroundColor: hues.blue.vivid,
    opacity: 0.22,
  },
  tall: { alignSelf: 'stretch', minHeight: sizes.touch },
  add: { maxWidth: '44%', paddingLeft: 4, paddingRight: 8 },
  addCapsule: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: radii.wideCard,
    backgroundColor: hues.blue.vivid,
  },
  addCapsuleDone: { backgroundColor: palette.raised },
  addLabel: { fontSize: 14, fontWeight: '700', color: palette.onAccent },
  addLabelDone: { color: palette.secondaryBright },
});
