import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { modeCopy } from '../../constants/modeCopy';
import { hues, modeHues, palette, spacing } from '../../constants/theme';
import { closingHour, formatDate } from '../../constants/wording';
import { useChallenge } from '../../hooks/useChallenge';
import type { Checklist } from '../../hooks/useChecklist';
import { useProfile } from '../../hooks/useProfile';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { DateKey } from '../../rules/calendar';
import { canCompare } from '../../rules/comparison';
import type { Attempt } from '../../rules/model';
import type { Mode } from '../../rules/modes';
import { standingOf } from '../../rules/standing';
import { challengeDate } from '../../rules/wallClock';
import {
  latestAttempt,
  unreadableLatest,
} from '../../store/challenge/challengeState';
import { surfaces } from '../../styles/surfaces';
import { LapseWarning } from '../account/LapseWarning';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { GroupedRows } from '../GroupedRows';
import { ControlIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { Page } from '../Page';
import { modeIcons } from '../subjectIcons';
import { unreadableCopy } from '../unreadableCopy';
import { reopenCopy } from './clockCopy';
import { ClockWarning } from './ClockWarning';
import { outcomeCopy } from './missCopy';
import { RestartButtons } from './RestartButtons';
import { RunFigures } from './RunFigures';
import { Snackbar } from './Snackbar';

/** An attempt that is over. Its photos stay behind a tap, since Today is opened in public. */
function Recap({ attempt }: { attempt: Attempt }): ReactElement {
  const navigation = useNavigation();
  const finished = standingOf(attempt).state === 'completed';
  return (
    <>
      <Explainer {...outcomeCopy(attempt)} />
      <RunFigures attempt={attempt} />
      {(finished || canCompare([attempt])) && (
        <GroupedRows>
          <ListRow
            title={finished ? 'See your finish' : 'Compare photos'}
            leading={<ControlIcon name={finished ? 'award' : 'image'} />}
            trailing={
              <ControlIcon name="chevron-right" color={palette.secondary} />
            }
            onPress={() =>
              navigation.navigate(finished ? 'Finish' : 'Compare', {
                attemptId: attempt.id,
              })
            }
          />
        </GroupedRows>
      )}
    </>
  );
}

function WaitingButtons({ mode }: { mode: Mode }): ReactElement {
  const { startWaiting } = useStartAttempt();
  const navigation = useNavigation();
  return (
    <>
      <CapsuleButton
        hue={modeHues[mode]}
        label={`Start ${modeCopy[mode].name}`}
        onPress={startWaiting}
      />
      <CapsuleButton
        look="quiet"
        label="Choose another mode"
        onPress={() => navigation.navigate('ChooseMode')}
      />
    </>
  );
}

function waitingLine(chosenOn: DateKey, today: DateKey): string {
  return chosenOn < today
    ? 'Day 1 begins when you start.'
    : `A full Day 1 opens at ${closingHour()}.`;
}

/** Today without a checklist: a start is waiting, or the last attempt has ended, cannot be read or does not exist. */
export function NoOpenDayPage({
  checklist,
}: {
  checklist: Checklist;
}): ReactElement {
  const attempt = useChallenge(latestAttempt);
  const unreadable = useChallenge(unreadableLatest);
  const moment = useChallenge(state => state.moment);
  const clockSkewMs = useChallenge(state => state.clockSkewMs);
  const waiting = useProfile(profile => profile.waitingStart);
  // Only a refused tap has anything to say here: it found its day closed, and the run with it.
  const refused = useStore(
    checklist.notices,
    ({ notice }) => !!notice && !notice.undoDate,
  );
  const navigation = useNavigation();
  const today = challengeDate(moment);
  const reopen = attempt && reopenCopy(attempt, moment, clockSkewMs);

  const page = (hero: ReactNode, buttons: ReactNode): ReactElement => (
    <Page
      title="Today"
      eyebrow={formatDate(today, 'long')}
      footer={
        <>
          {refused && <Snackbar checklist={checklist} />}
          {buttons}
        </>
      }
    >
      {!reopen && <ClockWarning only="phone" />}
      <LapseWarning />
      <View style={[surfaces.middle, styles.hero]}>{hero}</View>
    </Page>
  );

  if (attempt && reopen) {
    return page(
      <Explainer {...reopen} />,
      <RestartButtons mode={attempt.mode} quiet />,
    );
  }
  if (waiting && !unreadable) {
    return page(
      <Explainer
        icon={modeIcons[waiting.mode]}
        hue={modeHues[waiting.mode]}
        title={`${modeCopy[waiting.mode].name} is ready`}
        lines={[waitingLine(waiting.date, today)]}
      />,
      <WaitingButtons mode={waiting.mode} />,
    );
  }
  if (attempt) {
    return page(
      <Recap attempt={attempt} />,
      <RestartButtons mode={attempt.mode} />,
    );
  }
  if (unreadable) {
    return page(
      <Explainer
        icon="file-alert"
        hue={hues.orange}
        title="Your latest attempt can’t be opened"
        lines={[unreadableCopy[unreadable.cause]]}
      />,
      waiting ? (
        <WaitingButtons mode={waiting.mode} />
      ) : (
        <CapsuleButton
          look="secondary"
          label="Start a new challenge"
          onPress={() => navigation.navigate('ChooseMode')}
        />
      ),
    );
  }
  return page(
    <Explainer
      icon="flag-checkered"
      hue={hues.lime}
      title="No challenge yet"
      lines={['Six quick questions find the mode that suits you.']}
    />,
    <CapsuleButton
      label="Find my mode"
      onPress={() => navigation.navigate('Questionnaire')}
    />,
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.betweenSections } });
