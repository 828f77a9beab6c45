import { AppState } from 'react-native';

export type Unsubscribe = () => void;

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
