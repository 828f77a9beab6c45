import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function DayScreen(): ReactElement {
  return <Page title="Day">{null}</Page>;
}
