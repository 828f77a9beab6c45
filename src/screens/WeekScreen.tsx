import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { CapsuleButton } from '../components/CapsuleButton';
import { Figure } from '../components/Figure';
import { GlassDisc } from '../components/GlassDisc';
import { GroupedRows } from '../components/GroupedRows';
import { DayTile } from '../components/history/DayTile';
import { changeSentence, weekDates } from '../components/history/historyCopy';
import { TaskGrid } from '../components/history/TaskGrid';
import { TotalTiles } from '../components/history/TotalTiles';
import { Page } from '../components/Page';
import { Ring } from '../components/Ring';
import { SectionTitle } from '../components/SectionTitle';
import { hues, spacing } from '../constants/theme';
import { formatDate, plural } from '../constants/wording';
import { useAttempt } from '../hooks/useAttempt';
import type { RootRoutes } from '../navigation/routes';
import { photosHere } from '../rules/comparison';
import { changeFromWeekBefore, weekOf } from '../rules/historyWeeks';
import { daysWithPhotos } from '../rules/photos';
import { latestWeekIndex } from '../rules/weeks';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';

/** A week's review: its result against the week before, its tasks by day, its photos and its notes. */
export function WeekScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Week'>): ReactElement {
  const { attemptId, weekIndex } = route.params;
  const attempt = useAttempt(attemptId);
  if (!attempt || weekIndex > latestWeekIndex(attempt)) {
    return (
      <Page title="This week is gone" onBack={navigation.goBack}>
        {null}
      </Page>
    );
  }

  const week = weekOf(attempt, weekIndex);
  const change = changeFromWeekBefore(attempt, weekIndex);
  const photos = daysWithPhotos(week);
  const [first, ...later] = photosHere(week);
  const last = later.at(-1);
  const noted = week.days.filter(day => day.note);
  const turn = (by: number) => (): void =>
    navigation.setParams({ weekIndex: weekIndex + by });

  return (
    <Page
      title={`Week ${weekIndex + 1}`}
      eyebrow={weekDates(attempt, {
        firstWeek: weekIndex,
        lastWeek: weekIndex,
      })}
      onBack={navigation.goBack}
      accessory={
        <>
          <GlassDisc
            icon="arrow-left"
            label="Previous week"
            repeatable
            disabled={weekIndex === 0}
            onPress={turn(-1)}
          />
          <GlassDisc
            icon="arrow-right"
            label="Next week"
            repeatable
            disabled={weekIndex === latestWeekIndex(attempt)}
            onPress={turn(1)}
          />
        </>
      }
    >
      {week.outOf > 0 && (
        <View style={[surfaces.row, styles.result]}>
          <Ring
            size={68}
            stroke={14}
            filled={week.complete / week.outOf}
            hue={hues.lime}
          />
          <View style={surfaces.rest}>
            <Figure
              value={week.complete}
              unit={`of ${week.outOf} ${plural(week.outOf, 'day')}`}
              color={hues.lime.text}
              size={34}
            />
            {change && (
              <Text style={text.explanationBright}>
                {changeSentence(change, weekIndex)}
              </Text>
            )}
          </View>
        </View>
      )}
      <TaskGrid attempt={attempt} week={week} change={change} />
      <TotalTiles rules={attempt.rules} days={week.days} />

      {photos.length > 0 && (
        <>
          <SectionTitle>Photos</SectionTitle>
          <ScrollView
            key={weekIndex}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.photos}
          >
            {photos.map(day => (
              <DayTile
                key={day.date}
                attemptId={attemptId}
                rules={attempt.rules}
                day={day}
                style={styles.photo}
              />
            ))}
          </ScrollView>
        </>
      )}
      {first && last && (
        <CapsuleButton
          look="secondary"
          label="Compare first and last"
          onPress={() =>
            navigation.navigate('Compare', {
              attemptId,
              from: first.date,
              date: last.date,
            })
          }
        />
      )}

      {noted.length > 0 && (
        <>
          <SectionTitle>Notes</SectionTitle>
          <GroupedRows>
            {noted.map(day => (
              <View key={day.date} accessible style={styles.note}>
                <Text style={text.eyebrow}>
                  {`Day ${day.dayNumber} · ${formatDate(day.date, 'withWeekday')}`}
                </Text>
                <Text selectable style={text.body}>
                  {day.note}
                </Text>
              </View>
            ))}
          </GroupedRows>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.gutter, paddingVertical: 4 },
  // The strip runs to the screen's edges, which shows that it scrolls.
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  photos: { gap: 6, paddingHorizontal: spacing.gutter },
  photo: { width: 124 },
  note: { gap: 4, paddingVertical: spacing.betweenCards },
});
