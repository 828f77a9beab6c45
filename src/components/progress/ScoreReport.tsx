import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { BODY_AREAS } from '../../../contract/scoreTerms';
import type { Attempt } from '../../rules/model';
import type { DoneScore } from '../../rules/scoreOutlook';
import { text } from '../../styles/text';
import { GroupedRows } from '../GroupedRows';
import { SectionTitle } from '../SectionTitle';
import { AreaRow } from './AreaRow';
import { ComparedPhotos } from './ComparedPhotos';
import { ConfidenceCard } from './ConfidenceCard';
import { WHAT_IT_MEASURES } from './scoreCopy';
import { ScoreHeadline } from './ScoreHeadline';

export function ScoreReport({
  attempt,
  score,
}: {
  attempt: Attempt;
  score: DoneScore;
}): ReactElement {
  const { figures } = score;
  const shouldersFirst = BODY_AREAS.flatMap(area =>
    figures.areas.filter(row => row.area === area),
  );
  return (
    <>
      <ScoreHeadline label="Transformation Score" figures={figures} />
      <Text style={text.explanation}>{WHAT_IT_MEASURES}</Text>
      <ConfidenceCard figures={figures} />
      <SectionTitle>By area</SectionTitle>
      <GroupedRows>
        {shouldersFirst.map(row => (
          <AreaRow key={row.area} score={row} />
        ))}
      </GroupedRows>
      {figures.areas.some(row => row.change === 'unmeasured') && (
        <Text style={text.explanation}>
          An area that is not clear in both photos is left out of the score.
        </Text>
      )}
      <SectionTitle>The two photos</SectionTitle>
      <ComparedPhotos attempt={attempt} score={score} />
    </>
  );
}
