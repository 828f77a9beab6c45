import { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { STARTING, type PreviewStatus } from '../../hooks/usePreviewStatus';
import type { CameraFault } from '../../services/camera/camera';
import type { Profile } from '../../store/profile';

export interface ViewfinderProps {
  /** Also give it as the `key`: each camera starts afresh. */
  facing: Profile['cameraFacing'];
  onChange(state: PreviewStatus): void;
}

/** Android waits in silence for a camera that another app holds. */
const START_LIMIT_MS = 8000;
/** expo-camera has one event for every fault, and passes on CameraX's words. */
const NO_CAMERA = /no available camera|unable to resolve a camera/i;

const faulty = (fault: CameraFault): PreviewStatus => ({
  name: 'fault',
  fault,
});

/** Asks for the camera if it must, and shows its whole frame. */
export function Viewfinder({
  facing,
  onChange,
}: ViewfinderProps): ReactElement | null {
  const { ask } = useServices().camera;
  const camera = useRef<CameraView>(null);
  const [stage, setStage] = useState<'asking' | 'starting' | 'running'>(
    'asking',
  );

  useEffect(() => {
    let shown = true;
    onChange(STARTING);
    ask().then(
      granted => {
        if (granted) setStage('starting');
        else if (shown) onChange(faulty('denied'));
      },
      () => shown && onChange(faulty('busy')),
    );
    return () => {
      shown = false;
    };
  }, [ask, onChange]);

  useEffect(() => {
    if (stage !== 'starting') return;
    const timer = setTimeout(onChange, START_LIMIT_MS, faulty('busy'));
    return () => clearTimeout(timer);
  }, [stage, onChange]);

  async function takePicture(): Promise<string> {
    const picture = await camera.current?.takePictureAsync({ quality: 0.95 });
    if (!picture) throw new Error('The camera gave no picture.');
    return picture.uri;
  }

  if (stage === 'asking') return null;
  return (
    <CameraView
      ref={camera}
      facing={facing}
      ratio="4:3"
      style={StyleSheet.absoluteFill}
      onCameraReady={() => {
        setStage('running');
        onChange({ name: 'ready', takePicture });
      }}
      onMountError={({ message }) =>
        onChange(faulty(NO_CAMERA.test(message) ? 'missing' : 'busy'))
      }
    />
  );
}
