import { useEffect, useState } from 'react';
import { useSync } from './useSync';

/** True while the account is being read, for at most `longestMs` from when it starts to be `wanted`. */
export function useWaitForAccount(wanted: boolean, longestMs: number): boolean {
  const reading = useSync(state => wanted && state.reading);
  const [over, setOver] = useState(false);
  // A later read, as on returning to the app, must not take back what already shows.
  if (wanted && !reading && !over) setOver(true);
  if (!wanted && over) setOver(false);

  useEffect(() => {
    if (!wanted) return undefined;
    const timer = setTimeout(setOver, longestMs, true);
    return () => clearTimeout(timer);
  }, [wanted, longestMs]);
  return reading && !over;
}
