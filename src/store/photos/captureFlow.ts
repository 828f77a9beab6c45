import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Refusal } from '../../rules/checklist';
import type { PreparedPhoto } from '../../services/photos/photoFiles';
import type { Services } from '../../services/services';
import type { Shot } from '../challenge/photoActions';

const SECOND_MS = 1000;
/** Of 255. A covered camera or an unlit room comes under it, and a dim room does not. */
const DARKEST_PHOTO = 12;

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
  | { name: 'blocked'; by: 'face' | 'darkness' }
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

export function createCaptureFlow(
  fireShutter: () => Shot | Refusal,
  { captures, faceCheck }: Pick<Services, 'captures' | 'faceCheck'>,
): CaptureFlow {
  const step = createStore<CaptureStep>(() => ({ name: 'framing' }));
  const show = (next: CaptureStep): void => step.setState(next, true);
  let countdown: ReturnType<typeof setTimeout> | undefined;
  // After each wait, work goes on only if its shot is still this one.
  let current: Shot | undefined;

  async function capture(takePicture: TakePicture): Promise<PreparedPhoto> {
    const uri = await takePicture();
    return captures.prepare(uri).finally(() => captures.destroy(uri));
  }

  function destroy({ uri, thumbnailUri }: PreparedPhoto): void {
    [uri, thumbnailUri].forEach(captures.destroy);
  }

  /** A failed measurement must not cost the day its photo. */
  function isTooDark({ thumbnailUri }: PreparedPhoto): Promise<boolean> {
    return captures.brightnessOf(thumbnailUri).then(
      brightness => brightness < DARKEST_PHOTO,
      () => false,
    );
  }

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
      const failure = captures.hasRoom() ? 'capture_failed' : 'disk_full';
      return end({ name: 'framing', failure });
    }

    show({ name: 'checking', photo });
    const verdict = (await isTooDark(photo))
      ? 'darkness'
      : await faceCheck.check(photo.uri);
    if (current !== shot) return;
    if (verdict === 'face' || verdict === 'darkness')
      end({ name: 'blocked', by: verdict });
    else show({ name: 'review', photo, faceCheck: verdict });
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
