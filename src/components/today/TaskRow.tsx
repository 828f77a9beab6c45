import type { ReactElement } from 'react';
import { taskHues } from '../../constants/theme';
import type { Checklist } from '../../hooks/useChecklist';
import { useOpenDay } from '../../hooks/useOpenDay';
import type { DateKey } from '../../rules/calendar';
import { TASKS, type ToggleKey } from '../../rules/modes';
import { taskIcons } from '../subjectIcons';
import { TintedRow } from '../TintedRow';
import { CheckDisc } from './CheckDisc';

interface TaskRowProps {
  date: DateKey;
  task: ToggleKey;
  compact: boolean;
  checklist: Checklist;
}

export function TaskRow({
  date,
  task,
  compact,
  checklist,
}: TaskRowProps): ReactElement {
  const done = useOpenDay(day => day.done.includes(task)) ?? false;
  const { label, target } = TASKS[task];
  return (
    <TintedRow
      compact={compact}
      role="checkbox"
      aria-checked={done}
      hue={taskHues[task]}
      icon={taskIcons[task]}
      title={label}
      detail={target}
      onPress={() => checklist.toggle(date, task, done)}
      trailing={<CheckDisc hue={taskHues[task]} done={done} />}
    />
  );
}
