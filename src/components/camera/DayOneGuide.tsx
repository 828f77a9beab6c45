import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { usePhotosLocked } from '../../hooks/usePhotoLock';
import { useProfile } from '../../hooks/useProfile';
import { surfaces } from '../../styles/surfaces';
import { ControlIcon } from '../Icon';
import { PhotoImage } from '../PhotoImage';
import { Touchable } from '../Touchable';

/** The Day 1 photo, faint over the preview, and its switch, which also unlocks it. */
export function DayOneGuide({ file }: { file: string }): ReactElement {
  const { profile, lock } = useUser();
  const locked = usePhotosLocked();
  const wanted = useProfile(({ showDayOneGuide }) => showDayOneGuide);
  const shown = wanted && !locked;
  // The front camera previews like a mirror, and saves the right way round.
  const mirrored = useProfile(({ cameraFacing }) => cameraFacing === 'front');
  const ink = shown ? palette.onAccent : palette.text;

  function toggle(): void {
    if (locked) void lock.unlock();
    void profile.update({ showDayOneGuide: !shown });
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      {shown && (
        <PhotoImage
          file={file}
          size="full"
          label="Your Day 1 photo, as a guide"
          style={[
            StyleSheet.absoluteFill,
            styles.faint,
            mirrored && styles.mirrored,
          ]}
        />
      )}
      <Touchable
        role="switch"
        aria-checked={shown}
        aria-label="Day 1 guide"
        onPress={toggle}
        style={[surfaces.row, styles.toggle, shown && styles.on]}
      >
        <ControlIcon name={locked ? 'lock' : 'layers'} size={18} color={ink} />
        <Text style={[styles.label, { color: ink }]}>Day 1</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: 8 },
  faint: { opacity: 0.35 },
  mirrored: { transform: [{ scaleX: -1 }] },
  toggle: {
    gap: 6,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.betweenCards,
    borderRadius: radii.capsule,
    backgroundColor: palette.glassSolid,
  },
  on: { backgroundColor: palette.accent },
  label: { fontSize: 15, fontWeight: '600' },
});
