import type { DateKey } from '../../rules/calendar';

/** The name holds the attempt and date, so a file that outlives its record can still be placed. */
export function photoFileName(
  attemptId: string,
  date: DateKey,
  nonce: string,
): string {
  return `${attemptId}_${date}_${nonce.slice(-8)}`;
}

export function dateOfPhotoFile(file: string): DateKey | undefined {
  return /_(\d{4}-\d{2}-\d{2})_/.exec(file)?.[1];
}
