import { sweepCaptures } from './captures';

/** A browser keeps no copy of a picture once its object URL is revoked. */
export async function clearPhotoCaches(): Promise<void> {
  sweepCaptures();
}
