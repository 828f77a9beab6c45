import { latestDay } from '../../rules/days';
import { amendPhoto, daysWithPhotos } from '../../rules/photos';
import type { Services } from '../../services/services';
import type { ChallengeState } from '../challenge/challengeState';
import type { UserData } from '../userData';

const RETRY_MS = 30_000;

function newestFile({
  attempts: [latest],
}: ChallengeState): string | undefined {
  return latest && latestDay(latest).photo?.file;
}

/** Sweeps leftover captures, and checks each unchecked photo again until the detector answers. */
export function startPhotoUpkeep(
  { challenge, photoFiles }: Pick<UserData, 'challenge' | 'photoFiles'>,
  services: Pick<
    Services,
    'captures' | 'faceCheck' | 'network' | 'onForeground'
  >,
): () => void {
  let stopped = false;
  let wasConnected = true;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function checkAgain(): Promise<void> {
    clearTimeout(retry);
    let unanswered = false;
    await challenge.loadHistory();
    for (const attempt of challenge.state.getState().attempts) {
      for (const { photo } of daysWithPhotos(attempt)) {
        if (photo.faceCheck !== 'unchecked' || photo.elsewhere) continue;
        if (stopped) return;
        const opened = await photoFiles
          .open(photo.file, 'full')
          .catch(() => null);
        if (!opened) continue;
        const faceCheck = await services.faceCheck
          .check(opened.uri)
          .finally(opened.release);
        if (stopped) return;
        if (faceCheck === 'unchecked') {
          unanswered = true;
          continue;
        }
        await challenge.update(attempt.id, current =>
          amendPhoto(current, photo.file, { faceCheck }),
        );
      }
    }
    // Nothing announces that a detector has recovered.
    if (unanswered && !stopped) retry = setTimeout(queueRound, RETRY_MS);
  }

  function queueRound(): void {
    rounds = rounds.then(checkAgain);
  }

  services.captures.sweep();
  let rounds = checkAgain();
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
    clearTimeout(retry);
    stops.forEach(stop => stop());
  };
}
