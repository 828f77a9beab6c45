import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function RecoveredScreen(): ReactElement {
  return <Page title="Recovered">{null}</Page>;
}
