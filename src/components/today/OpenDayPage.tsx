import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { hues, modeHues } from '../../constants/theme';
import { formatAmount, formatDate } from '../../constants/wording';
import { useBottle } from '../../hooks/useBottle';
import { useChallenge } from '../../hooks/useChallenge';
import type { Checklist } from '../../hooks/useChecklist';
import { useOpenDay } from '../../hooks/useOpenDay';
import { usePageInsets } from '../../hooks/usePageInsets';
import { useProfile } from '../../hooks/useProfile';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { DateKey } from '../../rules/calendar';
import { latestDay } from '../../rules/days';
import type { Rules } from '../../rules/model';
import { togglesOf, waterTaskOf, type Mode } from '../../rules/modes';
import { wallClock } from '../../rules/wallClock';
import { LapseWarning } from '../account/LapseWarning';
import { Banner } from '../Banner';
import { CapsuleButton } from '../CapsuleButton';
import { GlassDisc } from '../GlassDisc';
import { LockOffer } from '../lock/LockOffer';
import { SeasonSheet } from '../modes/SeasonView';
import { TargetsSheet } from '../modes/TargetsSheet';
import { Page } from '../Page';
import { ScoreNotice } from '../progress/ScoreNotice';
import { modeIcons } from '../subjectIcons';
import { BottleSheet } from './BottleSheet';
import { ClockWarning } from './ClockWarning';
import { DayMoment } from './DayMoment';
import { NoteRow } from './DayNote';
import { ROOMY_ROW_HEIGHT, ROW_HEIGHT } from './RowParts';
import { RunCard } from './RunCard';
import { Snackbar } from './Snackbar';
import { PhotoRow, TaskRow, WaterRow } from './TaskRows';
import { TodayMenu, type Panel } from './TodayMenu';
import { WeekRings } from './WeekRings';

/** The title, the week, the run's card and the snackbar. */
const FRAME_HEIGHT = 312;
const ROW_GAP = 6;

/** The tasks come first: where they would not all show, the week moves beneath them. */
function useLayout(tasks: number): { weekFirst: boolean; roomy: boolean } {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = usePageInsets();
  const forRows =
    (height - top - bottom) / Math.max(1, fontScale) - FRAME_HEIGHT;
  return {
    weekFirst: forRows >= tasks * (ROW_HEIGHT + ROW_GAP),
    // The note's row has to fit too.
    roomy: forRows >= (tasks + 1) * (ROOMY_ROW_HEIGHT + ROW_GAP),
  };
}

/** Another mode was chosen late in a day of this run, and left for a full day. */
function WaitingBanner({ mode }: { mode: Mode }): ReactElement {
  const { startWaiting } = useStartAttempt();
  const { name } = modeCopy[mode];
  return (
    <Banner
      hue={modeHues[mode]}
      icon={modeIcons[mode]}
      title={`${name} is waiting`}
      action={{ label: `Start ${name}`, onPress: startWaiting }}
    />
  );
}

interface OpenPanelProps {
  panel: Panel;
  checklist: Checklist;
  onOpen(panel: Panel | null): void;
}

function OpenPanel({
  panel,
  checklist,
  onOpen,
}: OpenPanelProps): ReactElement | null {
  const attempt = useOpenDay((_, whole) => whole);
  const { unit } = useBottle();
  if (!attempt) return null;
  const close = (): void => onOpen(null);
  const { date, waterMl } = latestDay(attempt);

  switch (panel) {
    case 'menu':
      return (
        <TodayMenu attempt={attempt} checklist={checklist} onOpen={onOpen} />
      );
    case 'targets':
      return <TargetsSheet attempt={attempt} onClose={close} />;
    case 'season':
      return <SeasonSheet attempt={attempt} onClose={close} />;
    case 'bottle':
      return (
        <BottleSheet onClose={close}>
          {waterMl !== undefined && (
            <CapsuleButton
              look="quiet"
              label={`Clear today’s ${formatAmount(waterMl, unit)}`}
              onPress={() => {
                close();
                checklist.addWater(date, -waterMl, unit);
              }}
            />
          )}
        </BottleSheet>
      );
  }
}

interface OpenDayPageProps {
  mode: Mode;
  rules: Rules;
  date: DateKey;
  checklist: Checklist;
  onOpenNote(): void;
}

/** Each part reads its own slice of the day, so a tap redraws only what it changes, and never this page. */
export function OpenDayPage({
  mode,
  rules,
  date,
  checklist,
  onOpenNote,
}: OpenDayPageProps): ReactElement {
  const moment = useChallenge(state => state.moment);
  const waitingMode = useProfile(({ waitingStart }) => waitingStart?.mode);
  const [opened, setOpened] = useState<{ panel: Panel; date: DateKey }>();
  const open = (panel: Panel | null): void =>
    setOpened(panel ? { panel, date } : undefined);
  // The menu's Undo and the bottle's Clear belong to their date, so a rollover closes them. Typed targets stay.
  const panel =
    opened?.date === date || opened?.panel === 'targets'
      ? opened.panel
      : undefined;

  const pastMidnight = wallClock(moment).date > date;
  const water = waterTaskOf(rules);
  const { weekFirst, roomy } = useLayout(rules.tasks.length);
  const row = { date, roomy };
  return (
    <>
      <Page
        title="Today"
        eyebrow={`${pastMidnight ? 'Still logging ' : ''}${formatDate(date, 'long')}`}
        eyebrowColor={pastMidnight ? hues.orange.text : undefined}
        accessory={
          <GlassDisc
            icon="more-horizontal"
            label="Menu"
            onPress={() => open('menu')}
          />
        }
        contentStyle={styles.page}
        footer={<Snackbar checklist={checklist} />}
      >
        <ClockWarning only="phone" />
        <LapseWarning />
        {waitingMode && <WaitingBanner mode={waitingMode} />}
        {weekFirst && <WeekRings />}
        <RunCard
          onOpenSeason={mode === 'winter' ? () => open('season') : undefined}
        />
        <View style={styles.checklist}>
          {togglesOf(rules).map(task =>
            task === water ? (
              <WaterRow
                key={task}
                {...row}
                task={water}
                checklist={checklist}
              />
            ) : (
              <TaskRow key={task} {...row} task={task} checklist={checklist} />
            ),
          )}
          {rules.tasks.includes('photo') && <PhotoRow {...row} />}
          <ScoreNotice />
          <LockOffer />
          <NoteRow onPress={onOpenNote} />
        </View>
        {!weekFirst && <WeekRings />}
      </Page>
      <DayMoment />
      {panel && <OpenPanel panel={panel} checklist={checklist} onOpen={open} />}
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: 10, paddingTop: 2, paddingBottom: 16 },
  checklist: { gap: ROW_GAP },
});
