import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { palette } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import type { PhotoSize } from '../../services/photos/photoFiles';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { ControlIcon } from '../Icon';
import { Touchable } from '../Touchable';

/** Fills a photo's place while the lock hides it. */
export function LockedPhoto({ size }: { size: PhotoSize }): ReactElement {
  const { lock } = useUser();
  return (
    <Touchable
      aria-label="Unlock photos"
      onPress={() => void lock.unlock()}
      style={[StyleSheet.absoluteFill, surfaces.centred, styles.cover]}
    >
      <ControlIcon
        name="lock"
        color={palette.secondaryBright}
        size={size === 'full' ? 36 : 18}
      />
      {size === 'full' && (
        <Text style={[text.explanationBright, text.centred]}>
          Tap to unlock
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { gap: 8, backgroundColor: palette.raised },
});
