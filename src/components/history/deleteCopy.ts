import { missCostCopy } from '../../constants/missCostCopy';
import { isClosed, latestDay } from '../../rules/days';
import type { Attempt, DayLog } from '../../rules/model';
import { daysWithPhotos } from '../../rules/photos';
import { baselineDay } from '../../rules/scoreSchedule';
import { isLive } from '../../rules/standing';
import { counted } from '../../constants/wording';

export const ONLY_COPY = 'There is no backup, so this cannot be undone.';

export function photoDeletionLines(attempt: Attempt, day: DayLog): string[] {
  if (!isClosed(day)) {
    return [
      `Today’s photo task opens again until you take another. ${missCostCopy(attempt)}`,
      ONLY_COPY,
    ];
  }
  return [
    baselineDay(attempt)?.date === day.date
      ? 'This is your Day 1 baseline. Deleting it turns scoring off for this attempt. Finished scores stay.'
      : 'The day keeps its result, and your streak does not change.',
    ONLY_COPY,
  ];
}

export function attemptDeletionLines(attempt: Attempt): string[] {
  const contents = `${counted(attempt.days.length, 'logged day')}, ${counted(daysWithPhotos(attempt).length, 'photo')}`;
  return [
    ...(isLive(attempt)
      ? [
          `This is your live run, on Day ${latestDay(attempt).dayNumber}. Deleting it ends it.`,
        ]
      : []),
    `Its ${contents} and scores go from this phone and from the server.`,
    ONLY_COPY,
  ];
}
