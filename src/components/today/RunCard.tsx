import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  modeHues,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useOpenDay, useUnsaved } from '../../hooks/useOpenDay';
import { clockTrouble } from '../../rules/clockTrouble';
import { dayStatus, daysAhead } from '../../rules/days';
import { weekFinishedToday } from '../../rules/milestones';
import { standingOf } from '../../rules/standing';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Figure } from '../Figure';
import { ControlIcon, SubjectIcon } from '../Icon';
import { Ring } from '../Ring';
import { modeIcons } from '../subjectIcons';
import { Touchable } from '../Touchable';
import { standingCopy, statusCopy } from './statusCopy';

function RunProgress(): ReactElement | null {
  const run = useOpenDay((day, attempt) => {
    const { streak, daysAchieved } = standingOf(attempt);
    return {
      mode: attempt.mode,
      lengthDays: attempt.rules.lengthDays,
      dayNumber: day.dayNumber,
      standing: standingCopy(attempt),
      streak,
      daysAchieved,
    };
  });
  if (!run) return null;
  const hue = modeHues[run.mode];
  return (
    <>
      <Ring
        size={56}
        stroke={11}
        filled={run.daysAchieved / run.lengthDays}
        hue={hue}
      >
        <SubjectIcon name={modeIcons[run.mode]} size={20} color={hue.vivid} />
      </Ring>
      <View style={[surfaces.rest, styles.figures]}>
        <Figure
          label={run.standing}
          prefix="Day"
          value={run.dayNumber}
          unit={`of ${run.lengthDays}`}
          color={hue.text}
        />
        <View>
          <Figure
            centred
            label="Streak"
            value={run.streak}
            color={palette.accent}
          />
        </View>
      </View>
    </>
  );
}

/** Leads from a completed day to the finish, or to the review of the week that it ended. */
function StatusLink(): ReactElement | null {
  const navigation = useNavigation();
  const done = useOpenDay((day, attempt) =>
    dayStatus(attempt.rules, day) === 'complete'
      ? {
          attemptId: attempt.id,
          finished: daysAhead(attempt) === 0,
          weekIndex: weekFinishedToday(attempt),
        }
      : undefined,
  );
  if (!done) return null;
  const { attemptId, finished, weekIndex } = done;
  const link = (
    label: string,
    name: string,
    open: () => void,
  ): ReactElement => (
    <Touchable
      aria-label={name}
      onPress={open}
      style={[surfaces.centred, styles.link]}
    >
      <Text style={styles.linkLabel}>{label}</Text>
    </Touchable>
  );
  if (finished) {
    return link('See it', 'See it', () =>
      navigation.navigate('Finish', { attemptId }),
    );
  }
  if (weekIndex === undefined) return null;
  return link('Review', `Review this week`, () =>
    navigation.navigate('Week', { attemptId, weekIndex }),
  );
}

function StatusLine(): ReactElement | null {
  const unsaved = useUnsaved();
  const status = useOpenDay((_, attempt, { moment }) =>
    clockTrouble(attempt, moment)
      ? undefined
      : statusCopy(attempt, moment, unsaved),
  );
  if (!status) return null;
  const { hue, icon, title, detail } = status;
  const ground = hue.tint === palette.card ? palette.raised : hue.tint;
  return (
    <View
      role="status"
      style={[surfaces.row, styles.status, { backgroundColor: ground }]}
    >
      <SubjectIcon name={icon} size={22} color={hue.vivid} />
      <View accessible style={[surfaces.rest, styles.statusText]}>
        <Text style={[styles.statusTitle, { color: hue.text }]}>{title}</Text>
        <Text style={text.caption}>{detail}</Text>
      </View>
      {!unsaved && <StatusLink />}
    </View>
  );
}

/** Today's hero: how far the run has come, and what is left of the day. */
export function RunCard({
  onOpenSeason,
}: {
  onOpenSeason?(): void;
}): ReactElement {
  const style = [surfaces.row, styles.progress];
  return (
    <View style={styles.card}>
      {onOpenSeason ? (
        <Touchable onPress={onOpenSeason} style={style}>
          <RunProgress />
          <ControlIcon
            name="chevron-right"
            size={20}
            color={palette.secondary}
          />
        </Touchable>
      ) : (
        <View style={style}>
          <RunProgress />
        </View>
      )}
      <StatusLine />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.card,
    borderRadius: radii.wideCard,
    overflow: 'hidden',
  },
  progress: { paddingVertical: 9, paddingHorizontal: spacing.betweenCards },
  figures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingRight: 4,
  },
  status: { paddingLeft: 19, paddingRight: 8, gap: 15 },
  statusText: { paddingVertical: 7 },
  statusTitle: { fontSize: 16, fontWeight: '600' },
  link: { minHeight: sizes.touch, minWidth: sizes.touch, paddingRight: 8 },
  linkLabel: { fontSize: 15, fontWeight: '600', color: palette.accent },
});
