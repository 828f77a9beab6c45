import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, radii } from '../../constants/theme';
import { useUser } from '../../contexts/UserContext';
import { useProfile } from '../../hooks/useProfile';
import type { PreviewStatus } from '../../hooks/usePreviewStatus';
import type { CaptureFlow, CaptureStep } from '../../store/photos/captureFlow';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GlassDisc } from '../GlassDisc';
import { Touchable } from '../Touchable';

const NEXT_TIMER = { 0: 3, 3: 10, 10: 0 } as const;
const OTHER_CAMERA = { front: 'back', back: 'front' } as const;

interface ShutterControlsProps {
  flow: CaptureFlow;
  step: CaptureStep;
  preview: PreviewStatus;
}

/** The shutter between the self-timer and the choice of camera. */
export function ShutterControls({
  flow,
  step,
  preview,
}: ShutterControlsProps): ReactElement {
  const { profile } = useUser();
  const timer = useProfile(({ timerSeconds }) => timerSeconds);
  const facing = useProfile(({ cameraFacing }) => cameraFacing);
  const counting = step.name === 'counting';
  const underWay = step.name !== 'framing';

  function press(): void {
    if (counting) flow.cancelCountdown();
    else if (preview.name === 'ready') flow.shoot(preview.takePicture, timer);
  }

  return (
    <View style={surfaces.row}>
      <View style={styles.side}>
        <GlassDisc
          icon="clock"
          label={`Self-timer: ${timer ? `${timer} seconds` : 'off'}`}
          color={timer ? palette.accent : palette.text}
          disabled={underWay}
          repeatable
          onPress={() =>
            void profile.update({ timerSeconds: NEXT_TIMER[timer] })
          }
        />
        <Caption>{timer ? `${timer} s` : 'Timer off'}</Caption>
      </View>
      <Touchable
        aria-label={counting ? 'Cancel countdown' : 'Take photo'}
        disabled={preview.name !== 'ready' || step.name === 'capturing'}
        onPress={press}
        style={[styles.shutter, surfaces.centred]}
      >
        <View style={counting ? styles.stop : styles.release} />
      </Touchable>
      <View style={styles.side}>
        <GlassDisc
          icon="refresh-cw"
          label={`Switch to the ${OTHER_CAMERA[facing]} camera`}
          disabled={underWay}
          onPress={() =>
            void profile.update({ cameraFacing: OTHER_CAMERA[facing] })
          }
        />
        <Caption>{facing === 'front' ? 'Front' : 'Back'}</Caption>
      </View>
    </View>
  );
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text
      aria-hidden
      maxFontSizeMultiplier={1.4}
      style={[text.caption, text.centred]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center', gap: 4 },
  shutter: {
    width: 76,
    height: 76,
    borderRadius: radii.capsule,
    borderWidth: 4,
    borderColor: palette.text,
  },
  release: {
    width: 60,
    height: 60,
    borderRadius: radii.capsule,
    backgroundColor: palette.accent,
  },
  stop: {
    width: 30,
    height: 30,
    borderRadius: 7,
    backgroundColor: palette.destructive,
  },
});
