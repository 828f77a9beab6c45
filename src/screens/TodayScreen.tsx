import { useEffect, type ReactElement } from 'react';
import { NoOpenDayPage } from '../components/today/NoOpenDayPage';
import { OpenDayPage } from '../components/today/OpenDayPage';
import { Snackbar } from '../components/today/Snackbar';
import { loadAnimatedParts } from '../components/useAnimatedParts';
import { useChecklist } from '../hooks/useChecklist';
import { useOpenDay } from '../hooks/useOpenDay';

const SETTLE_MS = 1500;

export function TodayScreen(): ReactElement {
  const date = useOpenDay(day => day.date);
  const mode = useOpenDay((_, attempt) => attempt.mode);
  const checklist = useChecklist();

  useEffect(() => {
    const timer = setTimeout(loadAnimatedParts, SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {date && mode ? (
        <OpenDayPage mode={mode} date={date} checklist={checklist} />
      ) : (
        <NoOpenDayPage />
      )}
      <Snackbar checklist={checklist} />
    </>
  );
}
