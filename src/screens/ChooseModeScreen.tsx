import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function ChooseModeScreen(): ReactElement {
  return <Page title="ChooseMode">{null}</Page>;
}
