import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../../contexts/UserContext';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { Mode } from '../../rules/modes';
import { CapsuleButton } from '../CapsuleButton';

/** The ways on from an ended attempt. Either one answers a waiting missed-day sheet. */
export function RestartButtons({ mode, quiet }: { mode: Mode;
 /** Starting is not what the user should do next. */
 quiet?: boolean }): ReactElement {
  const { challenge } = useUser();
  const { startAgain } = useStartAttempt();
  const navigation = useNavigation();
  const answering = (act: () => void) => (): void => {
    challenge.answerMisses();
    act();
  };
  return (
    <>
      <CapsuleButton
        look={quiet ? 'quiet' : 'primary'}
        label="Start again"
        onPress={answering(() => startAgain(mode))}
      />
      {!quiet && <CapsuleButton
        look="secondary"
        label="Choose another mode"
        onPress={answering(() => navigation.navigate('ChooseMode'))}
      />}
    </>
  );
}
