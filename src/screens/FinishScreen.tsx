import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CapsuleButton } from '../components/CapsuleButton';
import { GroupedRows } from '../components/GroupedRows';
import { DayWreath } from '../components/history/DayWreath';
import { attemptDates } from '../components/history/historyCopy';
import { TotalTiles } from '../components/history/TotalTiles';
import { ControlIcon, type SubjectIconName } from '../components/Icon';
import { IconDisc } from '../components/IconDisc';
import { ListRow } from '../components/ListRow';
import { Page } from '../components/Page';
import { rangeText, scoreSentence } from '../components/progress/scoreCopy';
import { modeCopy } from '../constants/modeCopy';
import { hues, palette, spacing, type Hue } from '../constants/theme';
import { counted } from '../constants/wording';
import { useAttempt } from '../hooks/useAttempt';
import { useChallenge } from '../hooks/useChallenge';
import type { RootRoutes } from '../navigation/routes';
import { photosHere } from '../rules/comparison';
import { bestWeek, modeAfter } from '../rules/finish';
import type { Attempt } from '../rules/model';
import { lastReliableScore } from '../rules/scoreOutlook';
import { standingOf } from '../rules/standing';
import { challengeDate } from '../rules/wallClock';
import { latestAttempt } from '../store/challenge/challengeState';
import { text } from '../styles/text';

function Trophy({ attempt }: { attempt: Attempt }): ReactElement {
  const { mode, rules } = attempt;
  const { daysGraced } = standingOf(attempt);
  const run = [
    modeCopy[mode].name,
    attemptDates(attempt),
    daysGraced > 0 && `${daysGraced} graced`,
  ];
  return (
    <View style={styles.trophy}>
      <DayWreath attempt={attempt} />
      <Text role="heading" aria-level={1} style={[text.title, text.centred]}>
        {mode === 'winter'
          ? 'You saw winter through'
          : `You finished all ${rules.lengthDays} days`}
      </Text>
      <Text style={[text.explanationBright, text.centred]}>
        {run.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

interface HighlightProps {
  icon: SubjectIconName;
  hue: Hue;
  title: string;
  detail: string;
  onPress(): void;
}

function Highlight({ icon, hue, ...row }: HighlightProps): ReactElement {
  return (
    <ListRow
      {...row}
      leading={<IconDisc icon={icon} hue={hue} size={44} />}
      trailing={<ControlIcon name="chevron-right" color={palette.secondary} />}
    />
  );
}

/** What a completed attempt came to. It opens by itself, perhaps in a gym, so it shows no photo without a tap. */
export function FinishScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Finish'>): ReactElement {
  const { attemptId } = route.params;
  const attempt = useAttempt(attemptId);
  const isLatest = useChallenge(
    state => latestAttempt(state)?.id === attemptId,
  );
  const today = useChallenge(state => challengeDate(state.moment));
  if (!attempt || standingOf(attempt).state !== 'completed') {
    return (
      <Page title="No results yet" onBack={navigation.goBack}>
        {null}
      </Page>
    );
  }

  const best = bestWeek(attempt);
  const score = lastReliableScore(attempt);
  const photos = photosHere(attempt).length;
  const next = modeAfter(attempt.mode, today);

  return (
    <Page
      contentStyle={styles.content}
      footer={
        <View style={styles.buttons}>
          <View style={styles.button}>
            <CapsuleButton
              look="secondary"
              label="Done"
              onPress={navigation.goBack}
            />
          </View>
          {isLatest && (
            <View style={styles.button}>
              <CapsuleButton
                label={
                  next === attempt.mode
                    ? 'Go again'
                    : `Next: ${modeCopy[next].name}`
                }
                onPress={() =>
                  navigation.navigate('ModeDetail', { mode: next })
                }
              />
            </View>
          )}
        </View>
      }
    >
      <Trophy attempt={attempt} />
      <TotalTiles rules={attempt.rules} days={attempt.days} />
      <GroupedRows>
        {photos > 1 && (
          <Highlight
            icon="play"
            hue={hues.purple}
            title="Play it through"
            detail={counted(photos, 'photo')}
            onPress={() => navigation.navigate('PlayThrough', { attemptId })}
          />
        )}
        {score && (
          <Highlight
            icon="chart-line"
            hue={hues.teal}
            title={scoreSentence(score.figures)}
            detail={`Score ${rangeText(score.figures)} on Day ${score.dayNumber}`}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'ProgressTab',
                params: {
                  screen: 'ScoreDetail',
                  params: { attemptId, dayNumber: score.dayNumber },
                  initial: false,
                },
              })
            }
          />
        )}
        <Highlight
          icon="star"
          hue={hues.orange}
          title={`Week ${best.weekIndex + 1} was your best`}
          detail={
            best.perfectWeeks > 1
              ? `One of ${best.perfectWeeks} perfect weeks`
              : `${counted(best.complete, 'day')} complete`
          }
          onPress={() =>
            navigation.navigate('Week', {
              attemptId,
              weekIndex: best.weekIndex,
            })
          }
        />
      </GroupedRows>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  trophy: { alignItems: 'center', gap: 8, paddingVertical: spacing.grid },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
