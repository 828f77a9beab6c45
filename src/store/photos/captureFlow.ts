import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '../../rules/checklist';
import {
  destroyCapture,
  hasRoomToCapture,
  preparePhoto,
} from '../../services/photos/captures';
import { checkForFace } from '../../services/photos/faceCheck';
import type { PreparedPhoto } from '../../services/photos/photoFiles';
import type { Shot } from '../challenge/photoActions';

const SECOND_MS = 1000;

interface Checked {
  photo: PreparedPhoto;
  faceCheck: 'clear' | 'unchecked';
}

export type CaptureStep =
  | { name: 'framing'; failure?: 'capture_failed' | 'disk_full' }
  | { name: 'counting'; secondsLeft: number }
  | { name: 'capturing' }
  | { name: 'checking'; photo: PreparedPhoto }
  | ({ name: 'review' | 'saving' | 'not_saved' | 'saved' } & Checked)
  | { name: 'face' }
  | { name: 'refused'; refusal: Refusal };

/** Resolves to a temporary file, which the flow destroys. */
export type TakePicture = () => Promise<string>;

/** From the shutter to a saved photo. Every other way out frees the day and destroys the capture. */
export interface CaptureFlow {
  step: StoreApi<CaptureStep>;
  shoot(takePicture: TakePicture, timerSeconds: number): void;
  cancelCountdown(): void;
  save(): Promise<void>;
  /** Drops whatever is under way, for a retake or on leaving. A save that has begun finishes. */
  abandon(): void;
}

async function capture(takePicture: TakePicture): Promise<PreparedPhoto> {
  const uri = await takePicture();
  return preparePhoto(uri).finally(() => destroyCapture(uri));
}

function destroy({ uri, thumbnailUri }: PreparedPhoto): void {
  [uri, thumbnailUri].forEach(destroyCapture);
}

export function createCaptureFlow(
  fireShutter: () => Shot | Refusal,
): CaptureFlow {
  const step = createStore<CaptureStep>(() => ({ name: 'framing' }));
  const show = (next: CaptureStep): void => step.setState(next, true);
  let countdown: ReturnType<typeof setTimeout> | undefined;
  // Work that finds another shot here, or none, was abandoned while it waited.
  let current: Shot | undefined;

  function end(next: CaptureStep): void {
    const last = step.getState();
    current?.discard();
    current = undefined;
    show(next);
    if ('photo' in last) destroy(last.photo);
  }

  async function fire(takePicture: TakePicture): Promise<void> {
    const shot = fireShutter();
    if (typeof shot === 'string')
      return show({ name: 'refused', refusal: shot });
    current = shot;
    show({ name: 'capturing' });

    const photo = await capture(takePicture).catch(() => undefined);
    if (current !== shot) return photo && destroy(photo);
    if (!photo) {
      const failure = hasRoomToCapture() ? 'capture_failed' : 'disk_full';
      return end({ name: 'framing', failure });
    }

    show({ name: 'checking', photo });
    const faceCheck = await checkForFace(photo.uri);
    if (current !== shot) return;
    if (faceCheck === 'face') end({ name: 'face' });
    else show({ name: 'review', photo, faceCheck });
  }

  function countDown(takePicture: TakePicture, secondsLeft: number): void {
    if (secondsLeft === 0) return void fire(takePicture);
    show({ name: 'counting', secondsLeft });
    countdown = setTimeout(countDown, SECOND_MS, takePicture, secondsLeft - 1);
  }

  function cancelCountdown(): void {
    clearTimeout(countdown);
    if (step.getState().name === 'counting') show({ name: 'framing' });
  }

  return {
    step,
    cancelCountdown,

    shoot(takePicture, timerSeconds) {
      if (step.getState().name === 'framing')
        countDown(takePicture, timerSeconds);
    },

    async save() {
      const [shot, checked] = [current, step.getState()];
      if (!shot || (checked.name !== 'review' && checked.name !== 'not_saved'))
        return;
      show({ ...checked, name: 'saving' });
      const outcome = await shot.save(checked.photo, checked.faceCheck);
      if (outcome === 'saved') end({ ...checked, name: 'saved' });
      else if (outcome === 'day_closed')
        end({ name: 'refused', refusal: outcome });
      else if (current === shot) show({ ...checked, name: 'not_saved' });
      else end({ name: 'framing', failure: 'disk_full' });
    },

    abandon() {
      cancelCountdown();
      const { name } = step.getState();
      if (name === 'saving') {
        current?.discard();
        current = undefined;
      } else if (name !== 'saved' && name !== 'refused') {
        end({ name: 'framing' });
      }
    },
  };
}
