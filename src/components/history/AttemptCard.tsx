import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues, palette, spacing } from '../../constants/theme';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { MODES } from '../../rules/modes';
import { daysWithPhotos } from '../../rules/photos';
import { standingOf, type AttemptState } from '../../rules/standing';
import { counted, formatDateRange } from '../../constants/wording';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { Figure } from '../Figure';
import { GlassDisc } from '../GlassDisc';
import { ControlIcon } from '../Icon';
import { IconDisc } from '../IconDisc';
import { modeIcons } from '../subjectIcons';
import { Touchable } from '../Touchable';
import { DayMap } from './DayMap';
import { DeleteAttemptSheet } from './DeleteAttemptSheet';

const OUTCOMES: Record<AttemptState, string> = {
  active: 'Active',
  paused: 'Paused',
  reset: 'Reset',
  completed: 'Completed',
  abandoned: 'Stopped',
};

interface AttemptCardProps {
  attempt: Attempt;
  unfolded: boolean;
  onFlip(attemptId: string): void;
}

export const AttemptCard = memo(function AttemptCard({
  attempt,
  unfolded,
  onFlip,
}: AttemptCardProps): ReactElement {
  const navigation = useNavigation();
  const [deleting, setDeleting] = useState(false);
  const { mode } = attempt;
  const { state, daysAchieved, daysGraced, daysMissed } = standingOf(attempt);
  const photoCount = daysWithPhotos(attempt).length;
  const tally = [
    counted(photoCount, 'photo'),
    daysGraced > 0 && `${daysGraced} graced`,
    daysMissed > 0 && `${daysMissed} missed`,
  ];

  return (
    <View style={[surfaces.card, styles.card]}>
      <Touchable
        aria-expanded={unfolded}
        onPress={() => onFlip(attempt.id)}
        style={styles.summary}
      >
        <View style={surfaces.row}>
          <IconDisc icon={modeIcons[mode]} hue={modeHues[mode]} size={56} />
          <View style={surfaces.rest}>
            <Text
              style={text.row}
            >{`${modeCopy[mode].name} · ${OUTCOMES[state]}`}</Text>
            <Figure
              value={daysAchieved}
              unit={`of ${MODES[mode].lengthDays} days`}
              color={modeHues[mode].text}
              size={24}
            />
            <Text style={text.caption}>
              {formatDateRange(attempt.startDate, latestDay(attempt).date)}
            </Text>
          </View>
          <ControlIcon
            name={unfolded ? 'chevron-up' : 'chevron-down'}
            color={palette.secondary}
          />
        </View>
        <DayMap attempt={attempt} />
        <Text style={text.caption}>{tally.filter(Boolean).join(' · ')}</Text>
      </Touchable>
      {unfolded && (
        <View style={surfaces.row}>
          <View style={surfaces.rest}>
            <CapsuleButton
              look="secondary"
              label="Compare"
              disabled={photoCount < 2}
              onPress={() =>
                navigation.navigate('Compare', { attemptId: attempt.id })
              }
            />
          </View>
          <GlassDisc
            icon="trash-2"
            label="Delete attempt"
            color={palette.destructiveText}
            onPress={() => setDeleting(true)}
          />
        </View>
      )}
      {deleting && (
        <DeleteAttemptSheet
          attempt={attempt}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.betweenCards, marginTop: spacing.betweenCards },
  summary: { gap: 8 },
});
