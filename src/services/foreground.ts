import { AppState, type AppStateStatus } from 'react-native';

export type Unsubscribe = () => void;

function onAppState(wanted: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export function onForeground(listener: () => void): Unsubscribe {
  return onAppState('active', listener);
}

/** Not iOS's `inactive`, which a Face ID prompt or the control centre also causes. */
export function onBackground(listener: () => void): Unsubscribe {
  return onAppState('background', listener);
}
