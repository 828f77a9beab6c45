import type { DateKey } from '../../rules/calendar';
import { refusalFor, type Refusal } from '../../rules/checklist';
import { openDay } from '../../rules/days';
import { daysWithPhotos, removePhoto, setPhoto } from '../../rules/photos';
import type {
  PhotoFiles,
  PreparedPhoto,
} from '../../services/photos/photoFiles';
import { attemptById, latestAttempt } from './challengeState';
import type { Ledger } from './ledger';
import { photoFileName } from './photoFileName';
import type { Rollover } from './rollover';

/** One press of the shutter. Its day stays open until it is saved or discarded. */
export interface Shot {
  /**
   * `file_not_written` changes nothing, and can be tried again. After `saved`
   * the file is stored; if its record is not yet, the writer shows that and retries.
   */
  save(
    photo: PreparedPhoto,
    faceCheck: 'clear' | 'unchecked',
  ): Promise<'saved' | 'file_not_written' | 'day_closed'>;
  discard(): void;
}

export interface PhotoActions {
  fireShutter(date: DateKey): Shot | Refusal;
  /** Both deletes show at once, and resolve to whether they are stored. */
  deletePhoto(attemptId: string, date: DateKey): Promise<boolean>;
  deleteAttempt(attemptId: string): Promise<boolean>;
  /** Deletes the files that stored records no longer use. What fails stays owed. */
  deleteOwedFiles(): Promise<void>;
  /** Files that no readable record knows, oldest name first. Only the user deletes these. */
  listRecovered(): Promise<string[]>;
}

export function createPhotoActions(
  ledger: Ledger,
  rollover: Rollover,
  files: PhotoFiles,
  newId: () => string,
): PhotoActions {
  const beingSaved = new Set<string>();

  async function deleteOwedFiles(): Promise<void> {
    const { attempts, deleted } = ledger.state.getState();
    const owing = attempts.filter(attempt => attempt.filesToDelete.length > 0);
    const owed = [...owing, ...deleted].flatMap(record => record.filesToDelete);
    // A file may go only once the record that dropped it is stored.
    if (!(await ledger.flush())) return;
    try {
      if (owed.length > 0) await files.remove(owed);
    } catch {
      return;
    }
    await Promise.all([
      ...owing.map(({ id }) =>
        ledger.update(id, attempt => ({
          ...attempt,
          filesToDelete: attempt.filesToDelete.filter(
            file => !owed.includes(file),
          ),
        })),
      ),
      ...deleted
        .filter(
          marker => marker.filesToDelete.length > 0 || !marker.serverDeleteOwed,
        )
        .map(({ id }) => ledger.settleDeleted(id, { filesToDelete: [] })),
    ]);
  }

  function openShot(attemptId: string, date: DateKey, takenAt: number): Shot {
    const release = rollover.hold();
    let saving: ReturnType<Shot['save']> | undefined;

    const save: Shot['save'] = async (prepared, faceCheck) => {
      const file = photoFileName(attemptId, date, newId());
      beingSaved.add(file);
      try {
        await files.save(file, prepared);
      } catch {
        saving = undefined;
        return 'file_not_written';
      } finally {
        beingSaved.delete(file);
      }

      const attempt = attemptById(ledger.state.getState(), attemptId);
      // Only a discarded shot can find its day gone. Its file shows under Recovered.
      if (!attempt || openDay(attempt)?.date !== date) {
        release();
        return 'day_closed';
      }
      const { widthPx, heightPx } = prepared;
      void ledger.update(attemptId, current =>
        setPhoto(current, {
          file,
          takenAt,
          widthPx,
          heightPx,
          faceCheck,
          uploadState: 'pending',
        }),
      );
      release();
      await deleteOwedFiles();
      return 'saved';
    };

    return {
      save: (prepared, faceCheck) => (saving ??= save(prepared, faceCheck)),
      discard() {
        if (saving) void saving.then(release);
        else release();
      },
    };
  }

  return {
    deleteOwedFiles,

    fireShutter(date) {
      const moment = rollover.catchUp();
      const attempt = latestAttempt(ledger.state.getState());
      if (!attempt) return 'day_closed';
      return (
        refusalFor(attempt, date, moment) ??
        openShot(attempt.id, date, moment.now)
      );
    },

    async deletePhoto(attemptId, date) {
      rollover.catchUp();
      const stored = ledger.update(attemptId, attempt =>
        removePhoto(attempt, date),
      );
      await deleteOwedFiles();
      return stored;
    },

    async deleteAttempt(attemptId) {
      // The attempt before it may become the latest.
      await ledger.loadHistory();
      const stored = ledger.remove(attemptId);
      await deleteOwedFiles();
      return stored;
    },

    async listRecovered() {
      await ledger.loadHistory();
      const stored = await files.list();
      const { attempts, deleted } = ledger.state.getState();
      const known = new Set([
        ...beingSaved,
        ...[...attempts, ...deleted].flatMap(record => record.filesToDelete),
        ...attempts.flatMap(daysWithPhotos).map(day => day.photo.file),
      ]);
      return stored.filter(file => !known.has(file)).sort();
    },
  };
}
