import { useState, type ReactElement } from 'react';
import { modeCopy } from '../../constants/modeCopy';
import { palette, taskHues } from '../../constants/theme';
import { formatDate } from '../../constants/wording';
import type { Attempt } from '../../rules/model';
import { endedBy } from '../../rules/taskRates';
import { GroupedRows } from '../GroupedRows';
import { SubjectIcon } from '../Icon';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { taskIcons } from '../subjectIcons';
import { taskNames } from './checklistCopy';

const SHOWN_AT_FIRST = 5;

/** The task that ended each attempt that was reset, newest first. */
export function Endings({
  attempts,
}: {
  attempts: readonly Attempt[];
}): ReactElement | null {
  const [showAll, setShowAll] = useState(false);
  const endings = attempts.flatMap(attempt => {
    const ending = endedBy(attempt);
    return ending ? [{ attempt, ...ending }] : [];
  });
  if (endings.length === 0) return null;
  const shown = showAll ? endings : endings.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle>What ended each attempt</SectionTitle>
      <GroupedRows>
        {shown.map(({ attempt, day, tasks }) => (
          <ListRow
            key={attempt.id}
            leading={
              <SubjectIcon
                name={tasks[0] ? taskIcons[tasks[0]] : 'calendar-blank'}
                color={tasks[0] ? taskHues[tasks[0]].vivid : palette.secondary}
                size={22}
              />
            }
            title={taskNames(tasks) || 'Nothing logged'}
            detail={`${modeCopy[attempt.mode].name} · ${formatDate(day.date, 'short')}`}
            trailing={`Day ${day.dayNumber}`}
          />
        ))}
        {shown.length < endings.length && (
          <ListRow
            title={`Show all ${endings.length}`}
            onPress={() => setShowAll(true)}
          />
        )}
      </GroupedRows>
    </>
  );
}
