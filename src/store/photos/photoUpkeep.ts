import { latestDay } from '../../rules/days';
import { amendPhoto, daysWithPhotos } from '../../rules/photos';
import { sweepCaptures } from '../../services/photos/captures';
import {
  checkForFace,
  type FaceVerdict,
} from '../../services/photos/faceCheck';
import type { PhotoFiles } from '../../services/photos/photoFiles';
import type { Services } from '../../services/services';
import type { ChallengeState } from '../challenge/challengeState';
import type { UserData } from '../userData';

async function checkStored(
  files: PhotoFiles,
  file: string,
): Promise<FaceVerdict> {
  const opened = await files.open(file, 'full').catch(() => null);
  if (!opened) return 'unchecked';
  return checkForFace(opened.uri).finally(opened.release);
}

function newestFile({
  attempts: [latest],
}: ChallengeState): string | undefined {
  return latest && latestDay(latest).photo?.file;
}

/** Sweeps leftover captures, and checks unchecked photos again: now, and at each new chance. */
export function startPhotoUpkeep(
  { challenge, photoFiles }: Pick<UserData, 'challenge' | 'photoFiles'>,
  services: Pick<Services, 'network' | 'onForeground'>,
): () => void {
  let stopped = false;
  let wasConnected = true;

  async function checkAgain(): Promise<void> {
    await challenge.loadHistory();
    for (const attempt of challenge.state.getState().attempts) {
      for (const { photo } of daysWithPhotos(attempt)) {
        if (stopped) return;
        if (photo.faceCheck !== 'unchecked') continue;
        const faceCheck = await checkStored(photoFiles, photo.file);
        if (stopped || faceCheck === 'unchecked') continue;
        await challenge.update(attempt.id, current =>
          amendPhoto(current, photo.file, { faceCheck }),
        );
      }
    }
  }

  sweepCaptures();
  let rounds = checkAgain();
  const queueRound = (): void => {
    rounds = rounds.then(checkAgain);
  };
  const stops = [
    services.onForeground(queueRound),
    services.network.watch(connected => {
      // A browser fetches its detector, so being back online is a new chance.
      if (connected && !wasConnected) queueRound();
      wasConnected = connected;
    }),
    // The detector may have arrived while the user looked at the photo.
    challenge.state.subscribe((state, before) => {
      if (newestFile(state) !== newestFile(before)) queueRound();
    }),
  ];
  return () => {
    stopped = true;
    stops.forEach(stop => stop());
  };
}
