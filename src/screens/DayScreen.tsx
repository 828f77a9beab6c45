import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { CapsuleButton } from '../components/CapsuleButton';
import { dayStatusLook } from '../components/dayStatusLook';
import { DayDetails } from '../components/history/DayDetails';
import { DayPicture } from '../components/history/DayPicture';
import { DeletePhotoSheet } from '../components/history/DeleteSheets';
import { PhotoViewer } from '../components/history/PhotoViewer';
import { Page } from '../components/Page';
import { formatDate } from '../constants/wording';
import { useAttempt } from '../hooks/useAttempt';
import { useChallenge } from '../hooks/useChallenge';
import type { RootRoutes } from '../navigation/routes';
import { canCompare } from '../rules/comparison';
import { dayStatus, isEmpty } from '../rules/days';

export function DayScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Day'>): ReactElement {
  const { attemptId, date: openedOn } = route.params;
  const attempt = useAttempt(attemptId);
  const comparable = useChallenge(state => canCompare(state.attempts));
  const [date, setDate] = useState(openedOn);
  const [deleting, setDeleting] = useState(false);

  // Swiping skips the untouched days of a pause.
  const days =
    attempt?.days.filter(
      log => !isEmpty(log) || [openedOn, date].includes(log.date),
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

  return (
    <>
      <PhotoViewer
        title={`Day ${day.dayNumber} · ${dayStatusLook[dayStatus(attempt.rules, day)].label}`}
        subtitle={formatDate(date, 'long')}
        index={index}
        count={days.length}
        onIndexChange={next => setDate(days[next]?.date ?? date)}
        renderPage={page =>
          days[page] && <DayPicture attempt={attempt} day={days[page]} />
        }
        onClose={navigation.goBack}
        onDelete={day.photo && (() => setDeleting(true))}
        control={
          comparable &&
          day.photo &&
          !day.photo.elsewhere && (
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
        <DayDetails attempt={attempt} day={day} />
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
