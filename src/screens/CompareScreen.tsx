import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Chip } from '../components/Chip';
import { DividerCompare } from '../components/history/DividerCompare';
import { PhotoStrip } from '../components/history/PhotoStrip';
import { WeekByWeek } from '../components/history/WeekByWeek';
import { Page } from '../components/Page';
import { PhotoPair } from '../components/PhotoPair';
import { useAttempt } from '../hooks/useAttempt';
import type { RootRoutes } from '../navigation/routes';
import { comparablePhotos } from '../rules/comparison';
import { text } from '../styles/text';

const VIEWS = ['Side by side', 'Divider', 'Week by week'] as const;

export function CompareScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Compare'>): ReactElement {
  const attempt = useAttempt(route.params.attemptId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('Side by side');
  const [date, setDate] = useState(route.params.date);
  const photos = attempt && comparablePhotos(attempt);

  if (!photos) {
    return (
      <Page title="Compare" onBack={navigation.goBack}>
        <Text style={text.explanation}>
          Comparing takes two photos from one attempt.
        </Text>
      </Page>
    );
  }

  const after = photos.later.find(day => day.date === date) ?? photos.last;
  const Pair = view === 'Divider' ? DividerCompare : PhotoPair;
  return (
    <Page title="Compare" onBack={navigation.goBack}>
      <View role="radiogroup" aria-label="View" style={styles.views}>
        {VIEWS.map(name => (
          <Chip
            key={name}
            label={name}
            selected={name === view}
            onPress={() => setView(name)}
          />
        ))}
      </View>
      {view === 'Week by week' ? (
        <WeekByWeek
          attempt={attempt}
          onSelect={picked => {
            setDate(picked);
            setView('Side by side');
          }}
        />
      ) : (
        <>
          <Pair before={photos.first} after={after} />
          <PhotoStrip
            days={photos.later}
            selected={after.date}
            onSelect={setDate}
          />
          {photos.first.dayNumber > 1 && (
            <Text style={text.explanation}>
              There is no Day 1 photo, so the earliest one stands in.
            </Text>
          )}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
