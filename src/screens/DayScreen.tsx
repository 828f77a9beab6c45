import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { CapsuleButton } from '../components/CapsuleButton';
import { dayStatusLook } from '../components/dayStatusLook';
import { DayChecklist } from '../components/history/DayChecklist';
import { DayPicture } from '../components/history/DayPicture';
import { DeletePhotoSheet } from '../components/history/DeletePhotoSheet';
import { PhotoViewer } from '../components/history/PhotoViewer';
import { whereaboutsCopy } from '../components/history/whereaboutsCopy';
import { Page } from '../components/Page';
import { useAttempt } from '../hooks/useAttempt';
import type { RootRoutes } from '../navigation/routes';
import { comparablePhotos } from '../rules/comparison';
import { dayStatus } from '../rules/days';
import { formatDate } from '../constants/wording';
import { text } from '../styles/text';

export function DayScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Day'>): ReactElement {
  const { attemptId, date: openedOn } = route.params;
  const attempt = useAttempt(attemptId);
  const [date, setDate] = useState(openedOn);
  const [deleting, setDeleting] = useState(false);

  // Swiping skips the untouched days of a pause.
  const days =
    attempt?.days.filter(
      log => log.done.length > 0 || [openedOn, date].includes(log.date),
    ) ?? [];
  const index = days.findIndex(log => log.date === date);
  const day = days[index];
  if (!attempt || !day) {
    return (
      <Page title="This day is gone" onBack={navigation.goBack}>
        {null}
      </Page>
    );
  }

  const photos = comparablePhotos(attempt);
  return (
    <>
      <PhotoViewer
        title={`Day ${day.dayNumber} · ${dayStatusLook[dayStatus(attempt.rules, day)].label}`}
        subtitle={formatDate(date, 'long')}
        index={index}
        count={days.length}
        onIndexChange={next => setDate(days[next]?.date ?? date)}
        renderPage={page => days[page] && <DayPicture day={days[page]} />}
        onClose={navigation.goBack}
        onDelete={day.photo && (() => setDeleting(true))}
        control={
          photos &&
          day.photo && (
            <CapsuleButton
              look="secondary"
              label="Compare"
              onPress={() =>
                navigation.navigate('Compare', { attemptId, date })
              }
            />
          )
        }
      >
        <DayChecklist mode={attempt.mode} day={day} />
        <Text style={[text.caption, text.centred, styles.whereabouts]}>
          {day.photo ? whereaboutsCopy(day.photo) : ' '}
        </Text>
      </PhotoViewer>
      {deleting && (
        <DeletePhotoSheet
          attempt={attempt}
          day={day}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ whereabouts: { marginTop: 8 } });
