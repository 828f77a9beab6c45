import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues } from '../../constants/theme';
import { useChallenge } from '../../hooks/useChallenge';
import type { Checklist } from '../../hooks/useChecklist';
import type { DateKey } from '../../rules/calendar';
import { MODES, togglesOf, type Mode } from '../../rules/modes';
import { wallClock } from '../../rules/wallClock';
import { formatDate } from '../../constants/wording';
import { LapseWarning } from '../account/LapseWarning';
import { Page } from '../Page';
import { ScoreWaitingBanner } from '../progress/ScoreWaitingBanner';
import { DayCompleteMoment } from './DayCompleteMoment';
import { DayOverview } from './DayOverview';
import { PhotoRow } from './PhotoRow';
import { SNACKBAR_ROOM } from './Snackbar';
import { TaskRow } from './TaskRow';
import { TodayMenu } from './TodayMenu';

/** Up to this many tasks fit the screen at a row's full height. */
const ROOMY_TASKS = 4;

interface OpenDayPageProps {
  mode: Mode;
  date: DateKey;
  checklist: Checklist;
}

export function OpenDayPage(props: OpenDayPageProps): ReactElement {
  const { mode, date, checklist } = props;
  const pastMidnight =
    wallClock(useChallenge(state => state.moment)).date > date;
  const compact = MODES[mode].tasks.length > ROOMY_TASKS;
  return (
    <>
      <Page
        title="Today"
        eyebrow={`${pastMidnight ? 'Still logging ' : ''}${formatDate(date, 'long')}`}
        eyebrowColor={pastMidnight ? hues.orange.text : undefined}
        accessory={<TodayMenu {...props} />}
        contentStyle={styles.page}
      >
        <LapseWarning />
        <DayOverview />
        <View style={styles.checklist}>
          {togglesOf(MODES[mode]).map(task => (
            <TaskRow
              key={task}
              date={date}
              task={task}
              compact={compact}
              checklist={checklist}
            />
          ))}
          <PhotoRow date={date} compact={compact} />
          <ScoreWaitingBanner />
        </View>
      </Page>
      <DayCompleteMoment />
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: 8, paddingTop: 4 },
  checklist: { gap: 6, marginBottom: SNACKBAR_ROOM },
});
