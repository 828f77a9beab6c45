import { blankCanvas, encodeJpeg } from '../photos/canvas';
import { frameWithin } from '../photos/photoFormat';
import type { CameraFault } from './camera';

const CAPTURE_QUALITY = 0.97;

export async function openStream(
  facing: 'front' | 'back',
): Promise<MediaStream> {
  const video = {
    facingMode: facing === 'front' ? 'user' : 'environment',
    // The sensor's own sides: a phone held upright swaps them.
    width: 1920,
    height: 1440,
    resizeMode: 'none',
  };
  return navigator.mediaDevices.getUserMedia({ video });
}

export function faultOf({ name }: Error): CameraFault {
  if (!window.isSecureContext) return 'insecure';
  if (name === 'NotAllowedError' || name === 'SecurityError') return 'denied';
  return name === 'NotReadableError' || name === 'AbortError'
    ? 'busy'
    : 'missing';
}

/** The middle of the video, exactly as the preview crops it. */
export async function grabFrame(video: HTMLVideoElement): Promise<string> {
  const { videoWidth, videoHeight } = video;
  const frame = frameWithin({ width: videoWidth, height: videoHeight });
  const context = blankCanvas(frame);
  context.drawImage(
    video,
    Math.round((frame.width - videoWidth) / 2),
    Math.round((frame.height - videoHeight) / 2),
  );
  return URL.createObjectURL(await encodeJpeg(context, CAPTURE_QUALITY));
}
