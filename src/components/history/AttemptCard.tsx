import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  hues,
  modeHues,
  palette,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { counted } from '../../constants/wording';
import type { SetUnfolded } from '../../hooks/useHistoryRows';
import { photosHere } from '../../rules/comparison';
import type { Attempt } from '../../rules/model';
import { daysWithPhotos } from '../../rules/photos';
import { standingOf } from '../../rules/standing';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { Figure } from '../Figure';
import { ControlIcon, SubjectIcon, type ControlIconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { modeIcons, taskIcons } from '../subjectIcons';
import { Touchable } from '../Touchable';
import { DayMap } from './DayMap';
import { attemptDates, attemptTitle, resetCause } from './historyCopy';

interface ActionProps {
  icon: ControlIconName;
  label: string;
  onPress(): void;
}

function Action({ icon, label, onPress }: ActionProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.action, surfaces.centred]}>
      <ControlIcon name={icon} size={16} color={palette.accent} />
      <Text style={styles.actionLabel}>{label}</Text>
    </Touchable>
  );
}

interface AttemptCardProps {
  attempt: Attempt;
  unfolded: boolean;
  /** There are two photos on this phone, in any attempt. */
  comparable: boolean;
  onUnfold: SetUnfolded;
}

export const AttemptCard = memo(function AttemptCard({
  attempt,
  unfolded,
  comparable,
  onUnfold,
}: AttemptCardProps): ReactElement {
  const { navigate } = useNavigation();
  const { mode, id: attemptId } = attempt;
  const { state, streak, daysGraced, daysMissed } = standingOf(attempt);
  const cause = resetCause(attempt);
  const tally = [
    counted(daysWithPhotos(attempt).length, 'photo'),
    daysGraced > 0 && `${daysGraced} graced`,
    daysMissed > 0 && !cause && `${daysMissed} missed`,
  ];

  const photos = photosHere(attempt).length;
  const actions: ActionProps[] = [];
  if (comparable && photos > 0)
    actions.push({
      icon: 'columns',
      label: 'Compare',
      onPress: () => navigate('Compare', { attemptId }),
    });
  if (photos > 1)
    actions.push({
      icon: 'play',
      label: 'Play',
      onPress: () => navigate('PlayThrough', { attemptId }),
    });
  if (state === 'completed')
    actions.push({
      icon: 'award',
      label: 'Results',
      onPress: () => navigate('Finish', { attemptId }),
    });

  return (
    <View style={[surfaces.card, styles.card]}>
      <Touchable
        aria-expanded={unfolded}
        onPress={() => onUnfold(attemptId, !unfolded)}
        style={styles.summary}
      >
        <View style={surfaces.row}>
          <IconDisc icon={modeIcons[mode]} hue={modeHues[mode]} size={56} />
          <View style={surfaces.rest}>
            <Text style={text.row}>{attemptTitle(attempt)}</Text>
            <Figure
              value={streak}
              unit={`of ${attempt.rules.lengthDays} days`}
              color={modeHues[mode].text}
              size={24}
            />
            <Text style={text.caption}>{attemptDates(attempt)}</Text>
          </View>
          <ControlIcon
            name={unfolded ? 'chevron-up' : 'chevron-down'}
            color={palette.secondary}
          />
        </View>
        <DayMap attempt={attempt} />
        {cause && (
          <View style={[surfaces.row, styles.cause]}>
            <SubjectIcon
              name={cause.task ? taskIcons[cause.task] : 'calendar-remove'}
              size={18}
              color={hues.red.text}
            />
            <Text style={[surfaces.rest, styles.causeWords]}>
              {cause.words}
            </Text>
          </View>
        )}
        <Text style={text.caption}>{tally.filter(Boolean).join(' · ')}</Text>
      </Touchable>
      {unfolded && actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(action => (
            <Action key={action.label} {...action} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.betweenCards, marginTop: spacing.betweenCards },
  summary: { gap: spacing.grid },
  cause: {
    gap: 8,
    paddingHorizontal: spacing.betweenCards,
    paddingVertical: 8,
    borderRadius: radii.chip,
    backgroundColor: hues.red.tint,
  },
  causeWords: { fontSize: 15, fontWeight: '600', color: hues.red.text },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.grid,
    borderRadius: radii.capsule,
    backgroundColor: palette.raised,
  },
  actionLabel: { fontSize: 15, fontWeight: '600', color: palette.text },
});
