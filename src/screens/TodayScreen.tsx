import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function TodayScreen(): ReactElement {
  return <Page title="Today">{null}</Page>;
}
