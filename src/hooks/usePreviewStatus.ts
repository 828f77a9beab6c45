import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { CameraFault } from '../services/camera/camera';
import type { TakePicture } from '../store/photos/captureFlow';
import { cameraPermission, refreshCameraPermission } from './useCameraAccess';

export type PreviewStatus =
  | { name: 'starting' }
  | { name: 'ready'; takePicture: TakePicture }
  | { name: 'fault'; fault: CameraFault };

export const STARTING: PreviewStatus = { name: 'starting' };

/** What the viewfinder last reported. Reporting `STARTING` after a fault tries the camera again. */
export function usePreviewStatus(
  onLost: () => void,
): [PreviewStatus, (state: PreviewStatus) => void] {
  const { camera } = useServices();
  const [preview, setPreview] = useState(STARTING);

  const report = useCallback(
    (state: PreviewStatus) => {
      setPreview(state);
      if (state.name !== 'ready') onLost();
      // The viewfinder may just have asked the user.
      if (state.name !== 'starting') refreshCameraPermission(camera);
    },
    [camera, onLost],
  );

  const denied = preview.name === 'fault' && preview.fault === 'denied';
  useEffect(
    () =>
      // Only a grant restarts the camera. Restarting on every return would loop on Android's dialog.
      cameraPermission.subscribe(permission => {
        if (denied && permission === 'granted') setPreview(STARTING);
      }),
    [denied],
  );

  return [preview, report];
}
