import { useEffect, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { hues, radii, sizes, spacing } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useChallenge } from '../../hooks/useChallenge';
import { latestDay } from '../../rules/days';
import { latestAttempt } from '../../store/challenge/challengeState';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { ControlIcon } from '../Icon';
import { Touchable } from '../Touchable';

/** One slim row that offers the photo lock after the first photo, and is otherwise nothing. */
export function LockOffer(): ReactElement | null {
  const { lock } = useUser();
  const offering = useStore(lock.state, state => state.offering);
  const hasPhoto = useChallenge(state => {
    const attempt = latestAttempt(state);
    return !!attempt && !!latestDay(attempt).photo;
  });
  useEffect(() => {
    if (hasPhoto) void lock.offer();
  }, [hasPhoto, lock]);

  if (!offering) return null;
  return (
    <View style={[surfaces.row, styles.offer]}>
      <ControlIcon name="lock" size={18} color={hues.purple.text} />
      <Text style={[text.body, surfaces.rest]}>Lock your photos?</Text>
      <Touchable
        aria-label="Turn on the photo lock"
        onPress={() => void lock.turn(true)}
        style={[surfaces.centred, styles.button]}
      >
        <Text style={[text.row, styles.accept]}>Turn on</Text>
      </Touchable>
      <Touchable
        aria-label="Not now"
        onPress={lock.declineOffer}
        style={[surfaces.centred, styles.button]}
      >
        <ControlIcon name="x" size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    paddingLeft: spacing.gutter,
    borderRadius: radii.tile,
    backgroundColor: hues.purple.tint,
  },
  button: { minWidth: sizes.touch, minHeight: sizes.touch },
  accept: { color: hues.purple.text },
});
