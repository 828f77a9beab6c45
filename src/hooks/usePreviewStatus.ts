import { useCallback, useEffect, useState } from 'react';
import type { CameraFault } from '../services/camera/cameraTerms';
import type { TakePicture } from '../store/photos/captureFlow';
import { cameraPermission, refreshCameraPermission } from './useCameraAccess';

export type LensState =
  | { name: 'starting' }
  | { name: 'ready'; takePicture: TakePicture }
  | { name: 'fault'; fault: CameraFault };

export const STARTING: LensState = { name: 'starting' };

/** What the viewfinder last reported. Reporting `STARTING` after a fault tries the camera again. */
export function useLens(
  onLost: () => void,
): [LensState, (state: LensState) => void] {
  const [lens, setLens] = useState(STARTING);

  const report = useCallback(
    (state: LensState) => {
      setLens(state);
      if (state.name !== 'ready') onLost();
      // The viewfinder may just have asked the user.
      if (state.name !== 'starting') refreshCameraPermission();
    },
    [onLost],
  );

  const denied = lens.name === 'fault' && lens.fault === 'denied';
  useEffect(
    () =>
      // Only a grant restarts the camera. Restarting on every return would loop on Android's dialog.
      cameraPermission.subscribe(permission => {
        if (denied && permission === 'granted') setLens(STARTING);
      }),
    [denied],
  );

  return [lens, report];
}
