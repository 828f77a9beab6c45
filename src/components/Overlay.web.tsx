import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useOverlayTurn } from '../hooks/useOverlayQueue';
import type { OverlayProps } from './Overlay';

export { Fragment as OverlayHost } from 'react';

/** In a browser Modal draws above the page by itself, and keeps the keyboard's focus inside. */
export function Overlay({
  label,
  onDismiss,
  fade,
  children,
}: OverlayProps): ReactElement | null {
  // A Modal whose animation changes midway never counts as shown.
  const [animation] = useState<'fade' | 'none'>(fade ? 'fade' : 'none');
  if (!useOverlayTurn(onDismiss)) return null;
  return (
    <Modal
      transparent
      animationType={animation}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
