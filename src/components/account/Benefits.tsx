import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import { closingHour } from '../../constants/wording';
import { GroupedRows } from '../GroupedRows';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';

const benefits = () =>
  [
    {
      icon: 'check-bold',
      hue: hues.lime,
      title: 'A checklist with rules',
      detail: `Four modes. Each day closes at ${closingHour()}.`,
    },
    {
      icon: 'camera',
      hue: hues.purple,
      title: 'A private photo a day',
      detail: 'Neck down, and never retouched.',
    },
    {
      icon: 'chart-line',
      hue: hues.blue,
      title: 'You against your Day 1',
      detail: 'A score every five days, yours alone.',
    },
  ] as const;

export function Benefits(): ReactElement {
  return (
    <GroupedRows>
      {benefits().map(({ icon, hue, ...words }) => (
        <ListRow
          key={icon}
          leading={<IconDisc icon={icon} hue={hue} size={40} />}
          {...words}
        />
      ))}
    </GroupedRows>
  );
}
