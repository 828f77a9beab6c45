import {
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { STARTING } from '../../hooks/usePreviewStatus';
import {
  faultOf,
  grabFrame,
  openStream,
} from '../../services/camera/browserCamera';
import type { ViewfinderProps } from './Viewfinder';

/** expo-camera's web view is fixed at 640×480, and reports ready before there is a picture. */
export function Viewfinder({
  facing,
  onChange,
}: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    let shown = true;
    onChange(STARTING);
    const opening = openStream(facing).then(
      stream => {
        if (shown && video.current) video.current.srcObject = stream;
        return stream.getTracks();
      },
      (error: Error) => {
        if (shown) onChange({ name: 'fault', fault: faultOf(error) });
        return [];
      },
    );
    // A track ends by itself when its camera is unplugged or taken away.
    void opening.then(tracks => {
      for (const track of tracks) {
        track.onended = () => onChange({ name: 'fault', fault: 'busy' });
      }
    });
    return () => {
      shown = false;
      void opening.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [facing, onChange]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      onPlaying={({ currentTarget }) =>
        onChange({ name: 'ready', takePicture: () => grabFrame(currentTarget) })
      }
      style={{ ...FILL, transform: facing === 'front' ? 'scaleX(-1)' : 'none' }}
    />
  );
}

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
