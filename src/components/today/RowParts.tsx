import { memo, type ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  palette,
  radii,
  sizes,
  spacing,
  taskHues,
} from '../../constants/theme';
import { TASKS, type TaskKey } from '../../rules/modes';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { ControlIcon, SubjectIcon, type ControlIconName } from '../Icon';
import { taskIcons } from '../subjectIcons';

export const ROW_HEIGHT = 56;
export const ROOMY_ROW_HEIGHT = 68;
/** Added to a six-digit colour. */
const RIM_OPACITY = '66';

interface PartProps {
  task: TaskKey;
  done: boolean;
}

/** A task still to do stands out in its own colour, and a done one sinks to charcoal. */
export function rowStyle(
  { task, done }: PartProps,
  roomy: boolean,
): StyleProp<ViewStyle> {
  const { tint, vivid } = taskHues[task];
  return [
    surfaces.row,
    styles.row,
    roomy && styles.roomy,
    done
      ? styles.doneRow
      : { backgroundColor: tint, borderColor: `${vivid}${RIM_OPACITY}` },
  ];
}

export const RowSubject = memo(function RowSubject({
  task,
  done,
  detail,
}: PartProps & { detail: string }): ReactElement {
  const hue = taskHues[task];
  return (
    <>
      <View style={styles.icon}>
        <SubjectIcon
          name={taskIcons[task]}
          color={done ? palette.secondary : hue.vivid}
        />
      </View>
      <View style={[surfaces.rest, styles.words]}>
        <Text style={[text.row, done && styles.doneText]}>
          {TASKS[task].label}
        </Text>
        <Text
          style={[styles.detail, done ? styles.doneText : { color: hue.text }]}
        >
          {detail}
        </Text>
      </View>
    </>
  );
});

export function CheckDisc({
  task,
  done,
  openIcon,
}: PartProps & {
  /** Shown while not done, for a task that opens something. */
  openIcon?: ControlIconName;
}): ReactElement {
  const hue = taskHues[task];
  return (
    <View
      style={[
        styles.disc,
        surfaces.centred,
        done ? styles.doneDisc : { borderColor: hue.vivid },
      ]}
    >
      {/* The tick is always there, so that a tap changes colours and lays nothing out. */}
      <ControlIcon
        name={done ? 'check' : (openIcon ?? 'check')}
        size={22}
        color={done || openIcon ? hue.text : palette.clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    paddingLeft: spacing.gutter - 1,
    paddingRight: 6,
    borderRadius: radii.wideCard,
    borderWidth: 1,
    overflow: 'hidden',
  },
  roomy: { minHeight: ROOMY_ROW_HEIGHT, paddingRight: spacing.betweenCards },
  doneRow: { backgroundColor: palette.card, borderColor: palette.card },
  icon: { width: 28, alignItems: 'center' },
  words: { paddingVertical: 6 },
  detail: { fontSize: 14, fontWeight: '500' },
  doneText: { color: palette.secondary },
  disc: {
    width: sizes.touch - 4,
    height: sizes.touch - 4,
    margin: 2,
    borderRadius: radii.capsule,
    borderWidth: 3,
  },
  doneDisc: { borderColor: palette.clear },
});
