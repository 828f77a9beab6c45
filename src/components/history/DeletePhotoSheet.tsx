import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../../contexts/UserContext';
import { isClosed } from '../../rules/days';
import type { Attempt, DayLog } from '../../rules/model';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';
import { photoDeletionLines } from './deleteCopy';

interface DeletePhotoSheetProps {
  attempt: Attempt;
  day: DayLog;
  onClose(): void;
}

export function DeletePhotoSheet({
  attempt,
  day,
  onClose,
}: DeletePhotoSheetProps): ReactElement {
  const { challenge } = useUser();
  const navigation = useNavigation();
  return (
    <ConfirmSheet
      icon="delete"
      title={`Delete the Day ${day.dayNumber} photo?`}
      lines={photoDeletionLines(attempt, day)}
      confirmLabel="Delete photo"
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        void challenge.deletePhoto(attempt.id, day.date);
      }}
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
