import type { AttemptList, RecordRequest } from '../../../contract/records';
import { Refusal } from '../refusals';

// The real server and the stand-in both decide with these functions.

/** A record's revision; null once deleted; undefined if it was never sent. */
export type StoredRevision = string | null | undefined;

export function listEntry(
  id: string,
  revision: string | null,
): AttemptList['attempts'][number] {
  return revision === null ? { id, revision, deleted: true } : { id, revision };
}

/** False for the repeat of a save that already went through. */
export function needsSaving(
  stored: StoredRevision,
  { baseRevision, revision }: RecordRequest,
): boolean {
  if (stored === null) throw new Refusal('attempt_deleted');
  if (stored === revision) return false;
  if ((stored ?? null) !== baseRevision) throw new Refusal('revision_conflict');
  return true;
}

export function checkDeletion(
  stored: StoredRevision,
  baseRevision: string | undefined,
): void {
  if (stored && baseRevision !== undefined && baseRevision !== stored) {
    throw new Refusal('revision_conflict');
  }
}
