import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactElement } from 'react';
import { HistoryScreen } from '../screens/HistoryScreen';

const PREPARE_AFTER_MS = 800;

/** History's first screenful, built out of view once Today is up. As a transition, it gives way to any tap. */
export function PreparedHistory(): ReactElement | null {
  const focused = useIsFocused();
  const [prepared, setPrepared] = useState(false);
  if (focused && !prepared) setPrepared(true);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setPrepared(true)),
      PREPARE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return prepared ? <HistoryScreen /> : null;
}
