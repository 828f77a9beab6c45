import type { ReactElement } from 'react';
import { Page } from '../components/Page';

export function CameraScreen(): ReactElement {
  return <Page title="Camera">{null}</Page>;
}
