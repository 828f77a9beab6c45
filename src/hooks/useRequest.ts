import { useRef, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { ApiError } from '../services/api/api';

export interface Requester<Name extends string> {
  /** The one under way. */
  busy: Name | null;
  error: string | null;
  setError(message: string | null): void;
  /** Does nothing while another is under way, as on a double tap. */
  run(name: Name, work: () => Promise<unknown>): Promise<void>;
}

/** The waiting and the failure of what a screen's buttons ask for. */
export function useRequest<Name extends string>(): Requester<Name> {
  const { reportError } = useServices();
  const running = useRef(false);
  const [busy, setBusy] = useState<Name | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function run(name: Name, work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(name);
    setError(null);
    try {
      await work();
    } catch (failure) {
      if (failure instanceof ApiError) {
        setError(failure.message);
      } else {
        reportError(failure);
        setError('Something went wrong on this phone. Try again.');
      }
    }
    running.current = false;
    setBusy(null);
  }

  return { busy, error, setError, run };
}
