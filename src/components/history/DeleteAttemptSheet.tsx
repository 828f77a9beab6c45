import type { ReactElement } from 'react';
import { modeCopy } from '../../constants/modeCopy';
import { useUser } from '../../contexts/UserContext';
import type { Attempt } from '../../rules/model';
import { ConfirmSheet } from '../ConfirmSheet';
import { attemptDeletionLines } from './deleteCopy';

export function DeleteAttemptSheet({
  attempt,
  onClose,
}: {
  attempt: Attempt;
  onClose(): void;
}): ReactElement {
  const { challenge } = useUser();
  return (
    <ConfirmSheet
      icon="delete"
      title={`Delete this ${modeCopy[attempt.mode].name} attempt?`}
      lines={attemptDeletionLines(attempt)}
      confirmLabel="Delete attempt"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void challenge.deleteAttempt(attempt.id);
      }}
    />
  );
}
