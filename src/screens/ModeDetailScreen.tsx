import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function ModeDetailScreen(): ReactElement {
  return <Page title="ModeDetail">{null}</Page>;
}
