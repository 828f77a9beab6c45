import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { BODY_AREAS, type AreaChange } from '../../../contract/scoreTerms';
import { hues, spacing } from '../../constants/theme';
import type { Attempt, Figures } from '../../rules/model';
import {
  isReliable,
  trustedFigures,
  type DoneScore,
} from '../../rules/scoreOutlook';
import { text } from '../../styles/text';
import { GroupedRows } from '../GroupedRows';
import { SectionTitle } from '../SectionTitle';
import { ComparedPhotos } from './ComparedPhotos';
import { Meter } from './Meter';
import {
  capitalised,
  adviceFor,
  rangeText,
  spokenRange,
  WHAT_IT_MEASURES,
} from './scoreCopy';
import { ScoreHeadline } from './ScoreHeadline';
import { ScoreActions } from './ScoreRow';

const CHANGE_NAMES: Record<AreaChange, string> = {
  narrower: 'Narrower',
  wider: 'Wider',
  unclear: 'No clear change',
  unmeasured: 'Not measured',
};

/** Only a change that was found gets a bar: the range of the others is noise. */
function AreaRow({
  row,
  reliable,
}: {
  row: Figures['areas'][number];
  reliable: boolean;
}): ReactElement {
  const { area, change, low, high } = row;
  const measured = change !== 'unmeasured';
  const changed = measured && change !== 'unclear';
  const finding = reliable || !measured ? CHANGE_NAMES[change] : 'Cannot tell';
  const spoken = [capitalised(area), finding, measured && spokenRange(row)];
  return (
    <View
      accessible
      role="group"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={styles.area}
    >
      <View style={styles.words}>
        <Text style={[text.body, styles.name]}>{capitalised(area)}</Text>
        <Text style={changed ? [text.row, styles.changed] : text.explanation}>
          {measured ? `${finding} · ${rangeText(row)}` : finding}
        </Text>
      </View>
      {changed && (
        <Meter share={low / 100} reach={high / 100} color={hues.purple.vivid} />
      )}
    </View>
  );
}

export function ScoreReport({
  attempt,
  score,
}: {
  attempt: Attempt;
  score: DoneScore;
}): ReactElement {
  const figures = trustedFigures(score.figures);
  const shouldersFirst = BODY_AREAS.flatMap(area =>
    figures.areas.filter(row => row.area === area),
  );
  const advice = adviceFor(figures);
  return (
    <>
      <ComparedPhotos attempt={attempt} score={score} />
      <ScoreHeadline score={score} />
      {advice && <Text style={text.explanationBright}>{advice}</Text>}
      <ScoreActions attempt={attempt} score={score} />
      <SectionTitle>By area</SectionTitle>
      <GroupedRows>
        {shouldersFirst.map(row => (
          <AreaRow key={row.area} row={row} reliable={isReliable(score)} />
        ))}
      </GroupedRows>
      <Text style={text.explanation}>{WHAT_IT_MEASURES}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  area: { paddingVertical: spacing.betweenCards, gap: 8 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  name: { flexGrow: 1 },
  changed: { fontSize: 15, color: hues.purple.text },
});
