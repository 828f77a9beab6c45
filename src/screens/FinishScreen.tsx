import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function FinishScreen(): ReactElement {
  return <Page title="Finish">{null}</Page>;
}
