import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GlassDisc } from '../components/GlassDisc';
import { WholePhoto } from '../components/history/DayPicture';
import { FullScreen } from '../components/history/FullScreen';
import { PhotoPicker, type Side } from '../components/history/PhotoPicker';
import { Page } from '../components/Page';
import { useAnimatedParts } from '../components/useAnimatedParts';
import { counted } from '../constants/wording';
import { useChallenge } from '../hooks/useChallenge';
import { usePhotosLocked } from '../hooks/usePhotoLock';
import type { RootRoutes } from '../navigation/routes';
import { daysBetween, type DateKey } from '../rules/calendar';
import { openingPair, photoOn } from '../rules/comparison';
import { text } from '../styles/text';

export function CompareScreen({
  route,
  navigation,
}: StackScreenProps<RootRoutes, 'Compare'>): ReactElement {
  const { attemptId, date, from } = route.params;
  const attempts = useChallenge(state => state.attempts);
  const gestures = useAnimatedParts();
  const locked = usePhotosLocked();
  const [divided, setDivided] = useState(true);
  const [picks, setPicks] = useState<
    Record<Side, { attemptId: string; date?: DateKey }>
  >({ 0: { attemptId, date: from }, 1: { attemptId } });

  const opening = openingPair(attempts, attemptId, date);
  if (!opening) {
    return (
      <Page title="Compare" onBack={navigation.goBack}>
        <Text style={text.explanation}>
          Comparing takes two photos on this phone.
        </Text>
      </Page>
    );
  }

  const shown = (side: Side): (typeof opening)[Side] =>
    photoOn(attempts, picks[side].attemptId, picks[side].date) ?? opening[side];
  const [left, right] = [shown(0), shown(1)];
  const apart = Math.abs(daysBetween(left.day.date, right.day.date));
  const Pair = divided ? gestures?.PhotosDivided : gestures?.PhotosBeside;

  return (
    <FullScreen
      title="Compare"
      subtitle={apart > 0 ? `${counted(apart, 'day')} apart` : 'The same day'}
      onClose={navigation.goBack}
      accessory={
        <GlassDisc
          icon={divided ? 'columns' : 'code'}
          label={divided ? 'Side by side' : 'Divider'}
          onPress={() => setDivided(!divided)}
        />
      }
      stage={
        // A locked photo's cover needs the tap that the gestures would take.
        Pair && !locked ? (
          <Pair left={left.day} right={right.day} />
        ) : (
          <View style={styles.plain}>
            <WholePhoto day={left.day} />
            <WholePhoto day={right.day} />
          </View>
        )
      }
    >
      <PhotoPicker
        attempts={attempts}
        pair={[left, right]}
        onPick={(side, { attempt, day }) =>
          setPicks({
            ...picks,
            [side]: { attemptId: attempt.id, date: day.date },
          })
        }
      />
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  plain: { flex: 1, flexDirection: 'row', gap: 2 },
});
