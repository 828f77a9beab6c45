import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function ProgressScreen(): ReactElement {
  return <Page title="Progress">{null}</Page>;
}
