import { useState, type ReactElement } from 'react';
import { NoteSheet } from '../components/today/DayNote';
import { NoOpenDayPage } from '../components/today/NoOpenDayPage';
import { OpenDayPage } from '../components/today/OpenDayPage';
import { useChecklist } from '../hooks/useChecklist';
import { useOpenDay } from '../hooks/useOpenDay';
import type { DateKey } from '../rules/calendar';

export function TodayScreen(): ReactElement {
  const open = useOpenDay(({ date }, { mode, rules }) => ({
    date,
    mode,
    rules,
  }));
  const checklist = useChecklist();
  // Held here, so that the sheet outlasts a day or a run that closes while the user types.
  const [noteDate, setNoteDate] = useState<DateKey>();

  return (
    <>
      {open ? (
        <OpenDayPage
          {...open}
          checklist={checklist}
          onOpenNote={() => setNoteDate(open.date)}
        />
      ) : (
        <NoOpenDayPage checklist={checklist} />
      )}
      {noteDate && (
        <NoteSheet date={noteDate} onClose={() => setNoteDate(undefined)} />
      )}
    </>
  );
}
