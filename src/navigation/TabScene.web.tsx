import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

/** In a browser a tab out of view only lies beneath the others, where the keyboard would still reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return (
    <div
      style={{
        display: 'flex',
        flex: 1,
        minHeight: 0,
        visibility: focused ? 'visible' : 'hidden',
      }}
    >
      {children}
    </div>
  );
}
