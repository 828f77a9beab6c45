import type { PreparedPhoto } from '../src/services/photos/photoFiles';

export const SAMPLE_STAGES = 12;

export function samplePath(stage: number): string {
  return `samples/${stage}.jpg`;
}

/** The drawn figure for a day, a little slimmer each week. */
export function samplePhoto(dayNumber: number): PreparedPhoto {
  const uri = `/${samplePath(Math.min(SAMPLE_STAGES - 1, Math.floor((dayNumber - 1) / 7)))}`;
  return { uri, thumbnailUri: uri, widthPx: 1080, heightPx: 1440 };
}
