import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues, palette, spacing } from '../../constants/theme';
import { latestDay } from '../../rules/days';
import type { Attempt } from '../../rules/model';
import { MODES } from '../../rules/modes';
import { projectedFinish } from '../../rules/outlook';
import { standingOf } from '../../rules/standing';
import { formatDate } from '../../constants/wording';
import { surfaces } from '../../styles/surfaces';
import { Figure } from '../Figure';
import { SubjectIcon } from '../Icon';
import { Ring } from '../Ring';
import { modeIcons } from '../subjectIcons';

/** How far the attempt has come: its ring, the day, the streak and the finish date. */
export function RunCard({
  attempt,
  zone,
}: {
  attempt: Attempt;
  zone: string;
}): ReactElement {
  const { mode } = attempt;
  const hue = modeHues[mode];
  const { lengthDays } = MODES[mode];
  const { streak, daysAchieved } = standingOf(attempt);
  const finish = formatDate(projectedFinish(attempt, zone), 'short');
  return (
    <View style={[surfaces.card, surfaces.row, styles.card]}>
      <Ring size={64} stroke={13} filled={daysAchieved / lengthDays} hue={hue}>
        <SubjectIcon name={modeIcons[mode]} size={22} color={hue.vivid} />
      </Ring>
      <View style={[surfaces.rest, styles.figures]}>
        <Figure
          label={`${modeCopy[mode].name} · finishes ${finish}`}
          prefix="Day"
          value={latestDay(attempt).dayNumber}
          unit={`of ${lengthDays}`}
          color={hue.text}
        />
        <View>
          <Figure label="Streak" value={streak} color={palette.accent} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingLeft: spacing.betweenCards },
  figures: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
