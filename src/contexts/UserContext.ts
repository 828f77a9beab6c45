import { createContext, useContext } from 'react';
import type { UserData } from '../store/userData';

export const UserContext = createContext<UserData | null>(null);

/** The signed-in user's stores. Only screens behind sign-in may ask. */
export function useUser(): UserData {
  const user = useContext(UserContext);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}
