import { createContext, useContext } from 'react';
import type { Session } from '../store/account/session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('SessionContext has no provider.');
  return session;
}
