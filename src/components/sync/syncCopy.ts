import { modeCopy } from '../../constants/modeCopy';
import {
  counted,
  formatDate,
  formatDateRange,
  formatTime,
} from '../../constants/wording';
import { latestDay } from '../../rules/days';
import type { Run } from '../../rules/model';
import { daysWithPhotos } from '../../rules/photos';
import { wallClock, type Moment } from '../../rules/wallClock';
import type { SyncState } from '../../store/sync/syncStatus';

export const WHAT_COMES_BACK =
  'A new phone gets your days, notes, scores and settings back, with the photos that were scored: Day 1 and every fifth day. Other photos are only on the phone that took them.';

export function runName({
  mode,
  startDate,
}: Pick<Run, 'mode' | 'startDate'>): string {
  return `${modeCopy[mode].name}, from ${formatDate(startDate, 'short')}`;
}

/** `runs` are newest first. */
export function historyOnPhone(runs: readonly Run[]): string {
  const [last, first] = [runs[0], runs[runs.length - 1]];
  if (!first || !last) return 'This erases every attempt and photo.';
  const photos = counted(runs.flatMap(daysWithPhotos).length, 'photo');
  return `This erases ${counted(runs.length, 'attempt')} and ${photos} (${formatDateRange(first.startDate, latestDay(last).date)}).`;
}

export function accountStatus(
  { unsent, heldBackBy }: Pick<SyncState, 'unsent' | 'heldBackBy'>,
  savedAt: number | undefined,
  moment: Moment,
): { title: string; detail?: string } {
  if (heldBackBy === 'newer_release')
    return {
      title: 'Update Daykeep',
      detail:
        'A newer version saved some of your account, and this one leaves that alone',
    };
  if (unsent && heldBackBy === 'clock')
    return {
      title: 'Changes are waiting',
      detail: 'They go once this phone’s clock is right',
    };
  if (savedAt === undefined)
    return {
      title: unsent ? 'Changes are waiting' : 'Not saved to your account yet',
    };

  const { date } = wallClock({ ...moment, now: savedAt });
  const day =
    date === wallClock(moment).date ? 'today' : formatDate(date, 'short');
  const when = `${day} at ${formatTime(savedAt, moment.zone)}`;
  return unsent
    ? { title: 'Changes are waiting', detail: `Last saved ${when}` }
    : { title: 'Your days are in your account', detail: `Saved ${when}` };
}
