import type { ReactElement, ReactNode } from 'react';
import { hues } from '../constants/theme';
import { CapsuleButton } from './CapsuleButton';
import { Explainer } from './Explainer';
import type { SubjectIconName } from './Icon';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  icon: SubjectIconName;
  title: string;
  /** What follows from confirming. */
  lines: readonly string[];
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  busy?: boolean;
  /** A gentler way out, or an error, shown above the buttons. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  icon,
  title,
  lines,
  confirmLabel,
  onConfirm,
  onCancel,
  busy,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      label={title}
      onDismiss={onCancel}
      buttons={
        <>
          {children}
          <CapsuleButton
            look="destructive"
            label={confirmLabel}
            busy={busy}
            onPress={onConfirm}
          />
          <CapsuleButton look="secondary" label="Cancel" onPress={onCancel} />
        </>
      }
    >
      <Explainer icon={icon} hue={hues.red} title={title} lines={lines} />
    </Sheet>
  );
}
