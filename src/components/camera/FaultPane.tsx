import type { ReactElement } from 'react';
import { useUser } from '../../contexts/UserContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import type { CameraFault } from '../../services/camera/camera';
import { CapsuleButton } from '../CapsuleButton';
import { ButtonPair } from './ButtonPair';
import { faultCopy } from './cameraCopy';
import { CameraLayout } from './CameraLayout';
import { CameraMessage } from './CameraMessage';

interface FaultPaneProps {
  fault: CameraFault;
  onRetry(): void;
}

export function FaultPane({ fault, onRetry }: FaultPaneProps): ReactElement {
  const { profile } = useUser();
  const { openSettings } = useCameraAccess();
  const mend =
    fault === 'denied'
      ? openSettings && { label: 'Open settings', onPress: openSettings }
      : fault !== 'insecure' && {
          label: 'Switch camera',
          onPress: switchCamera,
        };

  function switchCamera(): void {
    const front = profile.state.getState().cameraFacing === 'front';
    void profile.update({ cameraFacing: front ? 'back' : 'front' });
    onRetry();
  }

  return (
    <CameraLayout
      controls={
        <ButtonPair>
          {mend && <CapsuleButton look="secondary" {...mend} />}
          <CapsuleButton label="Try again" onPress={onRetry} />
        </ButtonPair>
      }
    >
      <CameraMessage {...faultCopy[fault]} />
    </CameraLayout>
  );
}
