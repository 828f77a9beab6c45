import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useOverlayQueue } from '../hooks/useOverlayQueue';
import type { RootRoutes } from './routes';

type Navigation = Pick<
  NavigationContainerRef<RootRoutes>,
  'canGoBack' | 'goBack' | 'addListener'
>;

const APP_ENTRY = 'daykeep';
let returning = false;

/**
 * Screens have no addresses, so the app adds one entry to the browser's history
 * and steps forward to it again after each Back. Adding an entry each time would
 * not do: Chromium skips those that a page adds without a tap.
 */
function followBack(navigation: Navigation): () => void {
  const hasSomethingOpen = (): boolean =>
    useOverlayQueue.getState().length > 0 || navigation.canGoBack();

  function addEntry(): void {
    if (history.state !== APP_ENTRY && !returning && hasSomethingOpen())
      history.pushState(APP_ENTRY, '');
  }

  function onMove(): void {
    returning = false;
    if (history.state === APP_ENTRY) return;
    if (!hasSomethingOpen()) return history.back();
    returning = true;
    history.forward();
    const [overlay] = useOverlayQueue.getState();
    // A screen may answer goBack with a question, as the camera does.
    if (overlay) overlay.dismiss();
    else navigation.goBack();
  }

  addEntry();
  addEventListener('popstate', onMove);
  const stops = [
    () => removeEventListener('popstate', onMove),
    useOverlayQueue.subscribe(addEntry),
    navigation.addListener('state', addEntry),
  ];
  return () => stops.forEach(stop => stop());
}

/** Makes a browser's Back do what Android's does: close the sheet, menu or page on top. */
export function useBrowserBack(navigation: Navigation): void {
  useEffect(
    () => (Platform.OS === 'web' ? followBack(navigation) : undefined),
    [navigation],
  );
}
