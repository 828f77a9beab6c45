import { formatDate } from '../../constants/wording';
import type { DateKey } from '../../rules/calendar';
import { dayOn, openDay } from '../../rules/days';
import type { Attempt, Score } from '../../rules/model';
import { removePhoto } from '../../rules/photos';
import { isDone } from '../../rules/scoreOutlook';
import { baselineDay, workingBaseline } from '../../rules/scoreSchedule';
import { isLive } from '../../rules/standing';

function baselineLine(before: Attempt, after: Attempt): string | undefined {
  const next = workingBaseline(after);
  if (next)
    return `Scores from now on are compared with your earlier Day 1 photo, of ${formatDate(next.date, 'short')}.`;
  if (isLive(after) && openDay(after)?.dayNumber === 1)
    return 'Every score is compared with your Day 1 photo. Unless you take another before Day 1 is over, this attempt gets no scores.';
  return workingBaseline(before)
    ? 'Every score is compared with this photo. Deleting it turns scoring off for this attempt.'
    : undefined;
}

function comparedLine({ dayNumber }: Score, after: Attempt): string {
  const name = `The Day ${dayNumber} score`;
  const score = after.scores.find(each => each.dayNumber === dayNumber);
  if (!score) return `${name} goes with it.`;
  if (isDone(score)) return `${name} keeps its result, without this photo.`;
  return score.compared
    ? `${name} uses the photo of ${formatDate(score.compared.date, 'short')} instead.`
    : `${name} is skipped, as there is no other photo for it.`;
}

/** What deleting the photo of `date` does to the scores, found by trying it on a copy. */
export function scoreLinesOnDelete(attempt: Attempt, date: DateKey): string[] {
  const photo = dayOn(attempt, date)?.photo;
  if (!photo) return [];
  const after = removePhoto(attempt, date);
  const isBaseline = baselineDay(attempt)?.date === date;
  const wasUsed = attempt.scores.some(
    score => isDone(score) && score.baseline?.file === photo.file,
  );
  return [
    isBaseline ? baselineLine(attempt, after) : undefined,
    wasUsed ? 'Finished scores keep their results.' : undefined,
    ...attempt.scores
      .filter(score => score.compared?.file === photo.file)
      .map(score => comparedLine(score, after)),
  ].filter(line => line !== undefined);
}
