import type { PreparedPhoto } from './photoFiles';

/** Pictures in temporary files, between the shutter and the photo store. */
export interface Captures {
  /** Makes an upright, resized copy and a thumbnail. Encoding afresh leaves all metadata behind. */
  prepare(uri: string): Promise<PreparedPhoto>;
  /** The mean of the picture's red, green and blue, from 0 to 255. */
  brightnessOf(uri: string): Promise<number>;
  destroy(uri: string): void;
  /** Deletes what a crash left behind. Not for use while the camera is open. */
  sweep(): void;
  hasRoom(): boolean;
  /** Drops every copy outside the photo store, so that the phone's next user can meet none. */
  clearCaches(): Promise<void>;
}
