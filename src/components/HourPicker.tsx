import type { ReactElement } from 'react';
import { formatHour } from '../constants/wording';
import { ROLLOVER_HOUR } from '../rules/wallClock';
import { ChoiceWheel } from './ChoiceWheel';

// In the order of the challenge day, so the hours after midnight come last.
const hourAt = (index: number): number => (index + ROLLOVER_HOUR) % 24;
const HOURS = Array.from({ length: 24 }, (_, index) => hourAt(index));

interface HourPickerProps {
  hour: number;
  onChange(hour: number): void;
}

export function HourPicker({ hour, onChange }: HourPickerProps): ReactElement {
  return (
    <ChoiceWheel
      title="Daily reminder"
      detail="When you are most likely to skip"
      label="Reminder hour"
      choices={HOURS.map(each => formatHour(each))}
      chosen={HOURS.indexOf(hour)}
      onChoose={index => onChange(hourAt(index))}
    />
  );
}
