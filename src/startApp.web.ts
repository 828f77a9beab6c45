import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { flushSync } from 'react-dom';
import { keepOfflineCopy } from './services/offlineCopy';

export function startApp(root: ComponentType): void {
  // The browser's code cache keeps only what ran with the script, so the first render runs now.
  flushSync(() => registerRootComponent(root));
  // The development server has no service worker.
  if (!__DEV__) addEventListener('load', keepOfflineCopy);
}
