import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { dayOn } from '../../rules/days';
import type { Attempt, Score } from '../../rules/model';
import { photosOfScore } from '../../rules/scoreQueue';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { SubjectIcon } from '../Icon';
import { LabelledPhoto } from '../LabelledPhoto';

function DeletedPhoto({ dayNumber }: { dayNumber: number }): ReactElement {
  return (
    <View accessible style={surfaces.rest}>
      <View style={[surfaces.centred, styles.placeholder]}>
        <SubjectIcon
          name="image-off-outline"
          size={44}
          color={palette.secondaryBright}
        />
      </View>
      <Text style={[text.row, text.centred]}>Day {dayNumber}</Text>
      <Text style={[text.caption, text.centred]}>Photo deleted</Text>
    </View>
  );
}

export function ComparedPhotos({
  attempt,
  score,
}: {
  attempt: Attempt;
  score: Score;
}): ReactElement {
  const { baseline, compared } = photosOfScore(attempt, score);
  const { dayNumber } =
    (score.compared && dayOn(attempt, score.compared.date)) ?? score;
  return (
    <>
      <View style={styles.pair}>
        {baseline ? (
          <LabelledPhoto day={baseline} />
        ) : (
          <DeletedPhoto dayNumber={1} />
        )}
        {compared ? (
          <LabelledPhoto day={compared} />
        ) : (
          <DeletedPhoto dayNumber={dayNumber} />
        )}
      </View>
      {dayNumber !== score.dayNumber && (
        <Text style={text.explanation}>
          There is no Day {score.dayNumber} photo, so Day {dayNumber} stands in.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.grid },
  placeholder: {
    width: '100%',
    aspectRatio: 3 / 4,
    marginBottom: 6,
    borderRadius: radii.tile,
    backgroundColor: palette.raised,
  },
});
