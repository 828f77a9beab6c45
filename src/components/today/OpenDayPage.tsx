import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Checklist } from '../../hooks/useChecklist';
import type { DateKey } from '../../rules/calendar';
import { togglesOf, type Mode } from '../../rules/modes';
import { formatDate } from '../../rules/wording';
import { LapseWarning } from '../account/LapseWarning';
import { Page } from '../Page';
import { ScoreWaitingBanner } from '../progress/ScoreWaitingBanner';
import { DayCompleteMoment } from './DayCompleteMoment';
import { DayOverview } from './DayOverview';
import { PhotoRow } from './PhotoRow';
import { SNACKBAR_ROOM } from './Snackbar';
import { TaskRow } from './TaskRow';
import { TodayMenu } from './TodayMenu';

interface OpenDayPageProps {
  mode: Mode;
  date: DateKey;
  checklist: Checklist;
}

export function OpenDayPage(props: OpenDayPageProps): ReactElement {
  const { mode, date, checklist } = props;
  const toggles = togglesOf(mode);
  return (
    <>
      <Page
        title="Today"
        eyebrow={formatDate(date, 'long')}
        accessory={<TodayMenu {...props} />}
        contentStyle={styles.page}
      >
        <LapseWarning />
        <DayOverview />
        <View style={styles.checklist}>
          {toggles.map(task => (
            <TaskRow key={task} date={date} task={task} checklist={checklist} />
          ))}
          <PhotoRow date={date} />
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
