import type { DateKey } from '../../rules/calendar';
import { refusalFor, type Refusal } from '../../rules/checklist';
import { openDay } from '../../rules/days';
import { markDeleted } from '../../rules/lifecycle';
import { daysWithPhotos, removePhoto, setPhoto } from '../../rules/photos';
import type { Moment } from '../../rules/wallClock';
import type {
  PhotoFiles,
  PreparedPhoto,
} from '../../services/photos/photoFiles';
import { attemptById, latestAttempt } from './challengeState';
import type { AttemptRecords } from './attemptRecords';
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
  /** Gives the open day a photo whose file was saved but whose record was not. */
  placeSavedPhoto(): Promise<void>;
  /** Files that no readable record knows, oldest name first. Only the user deletes these. */
  listRecovered(): Promise<string[]>;
}

export function createPhotoActions(
  records: AttemptRecords,
  rollover: Rollover,
  files: PhotoFiles,
  newId: () => string,
): PhotoActions {
  const beingSaved = new Set<string>();

  async function deleteOwedFiles(): Promise<void> {
    const { attempts, deleted } = records.state.getState();
    const owing = attempts.filter(attempt => attempt.filesToDelete.length > 0);
    const owed = [...owing, ...deleted].flatMap(record => record.filesToDelete);
    // A file may go only once the record that dropped it is stored.
    if (!(await records.flush())) return;
    try {
      if (owed.length > 0) await files.remove(owed);
    } catch {
      return;
    }
    await Promise.all([
      ...owing.map(({ id }) =>
        records.update(id, attempt => ({
          ...attempt,
          filesToDelete: attempt.filesToDelete.filter(
            file => !owed.includes(file),
          ),
        })),
      ),
      ...records.state
        .getState()
        .deleted.filter(marker =>
          marker.filesToDelete.some(file => owed.includes(file)),
        )
        .map(marker =>
          records.put({
            ...marker,
            filesToDelete: marker.filesToDelete.filter(
              file => !owed.includes(file),
            ),
          }),
        ),
    ]);
  }

  function openShot(attemptId: string, date: DateKey, moment: Moment): Shot {
    const release = rollover.hold(moment);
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

      const attempt = attemptById(records.state.getState(), attemptId);
      // Only a discarded shot can find its day gone. Its file shows under Recovered.
      if (!attempt || openDay(attempt)?.date !== date) {
        release();
        return 'day_closed';
      }
      const { widthPx, heightPx } = prepared;
      void records.update(attemptId, current =>
        setPhoto(current, {
          file,
          takenAt: moment.now,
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

    async placeSavedPhoto() {
      const latest = latestAttempt(records.state.getState());
      const date = latest && openDay(latest)?.date;
      if (!latest || !date || openDay(latest)?.photo) return;
      // A folder that cannot be listed must not lock the checklist.
      const stored = await files.list().catch(() => []);
      void records.update(latest.id, attempt => {
        const day = openDay(attempt);
        const file = stored.find(
          name =>
            name.startsWith(photoFileName(attempt.id, date, '')) &&
            !beingSaved.has(name) &&
            ![...attempt.deletedPhotos, ...attempt.filesToDelete].includes(
              name,
            ),
        );
        if (!file || day?.date !== date || day.photo) return attempt;
        // Its face check was lost with the record, so it is checked again.
        return setPhoto(attempt, {
          file,
          takenAt: Math.min(rollover.closingMoment().now, day.deadline - 1),
          faceCheck: 'unchecked',
          uploadState: 'pending',
        });
      });
    },

    fireShutter(date) {
      const moment = rollover.catchUp();
      const attempt = latestAttempt(records.state.getState());
      if (!attempt) return 'day_closed';
      return (
        refusalFor(attempt, date, moment) ?? openShot(attempt.id, date, moment)
      );
    },

    async deletePhoto(attemptId, date) {
      rollover.catchUp();
      const stored = records.update(attemptId, attempt =>
        removePhoto(attempt, date),
      );
      await deleteOwedFiles();
      return stored;
    },

    async deleteAttempt(attemptId) {
      // The attempt before it may become the latest.
      await records.loadHistory();
      const attempt = attemptById(records.state.getState(), attemptId);
      if (!attempt) return false;
      const stored = records.put(markDeleted(attempt));
      await deleteOwedFiles();
      return stored;
    },

    async listRecovered() {
      await records.loadHistory();
      const stored = await files.list();
      const { attempts, deleted } = records.state.getState();
      const known = new Set([
        ...beingSaved,
        ...[...attempts, ...deleted].flatMap(record => record.filesToDelete),
        ...attempts.flatMap(daysWithPhotos).map(day => day.photo.file),
      ]);
      return stored.filter(file => !known.has(file)).sort();
    },
  };
}
