import type { ReactElement } from 'react';
import { hues } from '../../constants/theme';
import {
  isReliable,
  trustedFigures,
  type DoneScore,
} from '../../rules/scoreOutlook';
import type { SubjectIconName } from '../Icon';
import { Headline } from './Headline';
import {
  confidenceNames,
  rangeText,
  scoreSentence,
  unmeasuredNote,
} from './scoreCopy';

function iconOf(score: DoneScore): SubjectIconName {
  if (!isReliable(score)) return 'help';
  const has = (change: string): boolean =>
    score.figures.areas.some(row => row.change === change);
  if (has('narrower') === has('wider'))
    return has('wider') ? 'human' : 'approximately-equal';
  return has('wider') ? 'arrow-expand-horizontal' : 'arrow-collapse-horizontal';
}

export function ScoreHeadline({ score }: { score: DoneScore }): ReactElement {
  const figures = trustedFigures(score.figures);
  const reliable = isReliable(score);
  return (
    <Headline
      hero
      icon={iconOf(score)}
      hue={reliable ? hues.purple : hues.grey}
      sentence={scoreSentence(figures)}
      lines={[
        `${rangeText(figures)} of 100 · ${confidenceNames[figures.confidence]}`,
        reliable ? unmeasuredNote(figures) : undefined,
      ]}
    />
  );
}
