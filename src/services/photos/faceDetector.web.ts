import type { FaceDetector } from './faceCheck';

/** The runtime and its model are fetched only when a photo needs them. */
export async function loadFaceDetector(): Promise<FaceDetector> {
  const { loadBlazeFace } = await import('./browserFaces/blazeFace');
  return loadBlazeFace();
}
