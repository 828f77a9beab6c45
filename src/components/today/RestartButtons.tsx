import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../../contexts/UserContext';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { Mode } from '../../rules/modes';
import { CapsuleButton } from '../CapsuleButton';

interface RestartButtonsProps {
  mode: Mode;
  /** Plays starting down, for a run that may yet come back. */
  quiet?: boolean;
}

/** The ways on from an ended attempt. Either one answers a waiting missed-day sheet. */
export function RestartButtons({
  mode,
  quiet,
}: RestartButtonsProps): ReactElement {
  const { challenge } = useUser();
  const { startAgain } = useStartAttempt();
  const navigation = useNavigation();
  return (
    <>
      <CapsuleButton
        look={quiet ? 'quiet' : 'primary'}
        label="Start again"
        onPress={() => startAgain(mode)}
      />
      {!quiet && (
        <CapsuleButton
          look="secondary"
          label="Choose another mode"
          onPress={() => {
            challenge.answerMisses();
            navigation.navigate('ChooseMode');
          }}
        />
      )}
    </>
  );
}
