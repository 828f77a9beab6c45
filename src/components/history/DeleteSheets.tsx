import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { modeCopy } from '../../constants/modeCopy';
import { useUser } from '../../contexts/UserContext';
import { useLockedDelete } from '../../hooks/usePhotoLock';
import { isClosed } from '../../rules/days';
import type { Attempt, DayLog } from '../../rules/model';
import type { UnreadableAttempt } from '../../store/challenge/challengeState';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';
import { attemptDeletionLines, photoDeletionLines } from './historyCopy';

interface Closable {
  onClose(): void;
}

export function DeleteAttemptSheet({
  attempt,
  onClose,
}: Closable & { attempt: Attempt }): ReactElement {
  const { challenge } = useUser();
  const remove = useLockedDelete(() => {
    onClose();
    void challenge.deleteAttempt(attempt.id);
  });
  return (
    <ConfirmSheet
      icon="delete"
      title={`Delete this ${modeCopy[attempt.mode].name} attempt?`}
      lines={attemptDeletionLines(attempt)}
      confirmLabel="Delete attempt"
      onCancel={onClose}
      onConfirm={remove}
    />
  );
}

export function DeletePhotoSheet({
  attempt,
  day,
  onClose,
}: Closable & { attempt: Attempt; day: DayLog }): ReactElement {
  const { challenge } = useUser();
  const navigation = useNavigation();
  const remove = useLockedDelete(() => {
    onClose();
    void challenge.deletePhoto(attempt.id, day.date);
  });
  return (
    <ConfirmSheet
      icon="delete"
      title={`Delete the Day ${day.dayNumber} photo?`}
      lines={photoDeletionLines(attempt, day)}
      confirmLabel="Delete photo"
      onCancel={onClose}
      onConfirm={remove}
    >
      {!isClosed(day) && (
        <CapsuleButton
          label="Retake instead"
          onPress={() => {
            onClose();
            navigation.navigate('Camera', { date: day.date });
          }}
        />
      )}
    </ConfirmSheet>
  );
}

const STILL_READABLE: Record<UnreadableAttempt['cause'], string[]> = {
  damaged: [],
  newer: ['Updating the app would open it.'],
  unreachable: ['Closing the app and opening it again may open it.'],
};

export function DeleteUnreadableSheet({
  record,
  onClose,
}: Closable & { record: UnreadableAttempt }): ReactElement {
  const { challenge } = useUser();
  const remove = useLockedDelete(() => {
    onClose();
    void challenge.deleteUnreadable(record.sequence);
  });
  return (
    <ConfirmSheet
      icon="delete"
      title="Delete the attempt that can’t be opened?"
      lines={[
        ...STILL_READABLE[record.cause],
        'This phone’s record of its days, notes and scores goes for good. Its photos stay under Recovered, and any copy in your account stays too.',
      ]}
      confirmLabel="Delete record"
      onCancel={onClose}
      onConfirm={remove}
    />
  );
}
