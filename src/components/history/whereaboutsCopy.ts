import type { Photo } from '../../rules/model';

/** Where a photo is, and why it may not be scored. */
export function whereaboutsCopy(photo: Photo): string {
  if (photo.faceCheck === 'face')
    return 'On this phone · a face was found, so it is never sent';
  if (photo.faceCheck === 'unchecked')
    return 'On this phone · not yet checked for a face';
  if (photo.uploadState === 'uploaded')
    return 'On this phone, and sent for scoring';
  return photo.uploadBegun
    ? 'On this phone, and on its way for scoring'
    : 'On this phone';
}
