import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { GroupedRows } from '../GroupedRows';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';

const BENEFITS = [
  {
    icon: 'check-bold',
    hue: hues.lime,
    title: 'A checklist that knows the rules',
    detail: 'Hard, Medium, Soft or Winter. Days close at 03:00.',
  },
  {
    icon: 'camera',
    hue: hues.purple,
    title: 'A private photo a day',
    detail: 'Neck down, never retouched, kept on your phone.',
  },
  {
    icon: 'chart-line',
    hue: hues.blue,
    title: 'You against your Day 1',
    detail: 'A score every five days. Never against anyone else.',
  },
] as const;

export function Benefits(): ReactElement {
  return (
    <GroupedRows>
      {BENEFITS.map(({ icon, hue, ...words }) => (
        <ListRow
          key={icon}
          leading={<IconDisc icon={icon} hue={hue} size={40} />}
          {...words}
        />
      ))}
    </GroupedRows>
  );
}
