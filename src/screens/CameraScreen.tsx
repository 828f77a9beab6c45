import type { StackScreenProps } from '@react-navigation/stack';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { discardLines, refusedCopy } from '../components/camera/cameraCopy';
import { CameraHeader } from '../components/camera/CameraHeader';
import { CameraLayout } from '../components/camera/CameraLayout';
import { CameraMessage } from '../components/camera/CameraMessage';
import { FramingPane } from '../components/camera/FramingPane';
import { LeaveGuard } from '../components/camera/LeaveGuard';
import { ReviewPane } from '../components/camera/ReviewPane';
import { CapsuleButton } from '../components/CapsuleButton';
import { spacing } from '../constants/theme';
import { useCaptureFlow } from '../hooks/useCaptureFlow';
import { useChallenge } from '../hooks/useChallenge';
import { usePageInsets } from '../hooks/usePageInsets';
import type { RootRoutes } from '../navigation/routes';
import { refusalFor } from '../rules/checklist';
import { dayOn } from '../rules/days';
import { baselineDay } from '../rules/scoreSchedule';
import { latestAttempt } from '../store/challenge/challengeState';
import { surfaces } from '../styles/surfaces';

export function CameraScreen({
  navigation,
  route,
}: StackScreenProps<RootRoutes, 'Camera'>): ReactElement {
  const { date } = route.params;
  const insets = usePageInsets();
  const attempt = useChallenge(latestAttempt);
  const day = attempt && dayOn(attempt, date);
  const dayOne = attempt && baselineDay(attempt)?.photo;
  const [replaces] = useState(!!day?.photo);
  const refusalNow = useChallenge(({ moment }) =>
    attempt ? refusalFor(attempt, date, moment) : 'day_closed',
  );
  const overdue = refusalNow === 'day_closed';
  const flow = useCaptureFlow(date);
  const step = useStore(flow.step);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const saved = step.name === 'saved';
  const unsaved = step.name === 'capturing' || ('photo' in step && !saved);
  // Once the shutter has fired the day is held open, so only an idle camera follows the clock.
  const idle = step.name === 'framing' || step.name === 'counting';
  const refusal = step.name === 'refused' ? step.refusal : idle && refusalNow;
  useEffect(() => {
    if (saved && navigation.isFocused()) navigation.goBack();
  }, [saved, navigation]);

  return (
    <View
      style={[
        surfaces.page,
        surfaces.column,
        styles.screen,
        { paddingTop: insets.top + 8, paddingBottom: insets.bottom },
      ]}
    >
      <CameraHeader
        date={date}
        dayNumber={day?.dayNumber}
        saving={saved || step.name === 'saving'}
        onClose={navigation.goBack}
      />
      {refusal ? (
        <CameraLayout
          controls={
            <CapsuleButton label="Back to Today" onPress={navigation.goBack} />
          }
        >
          <CameraMessage {...refusedCopy[refusal]} />
        </CameraLayout>
      ) : 'photo' in step || step.name === 'blocked' ? (
        <ReviewPane
          flow={flow}
          step={step}
          replaces={replaces}
          overdue={overdue}
        />
      ) : (
        <FramingPane
          flow={flow}
          step={step}
          dayOneFile={dayOne?.elsewhere ? undefined : dayOne?.file}
        />
      )}
      {unsaved && attempt && (
        <LeaveGuard
          flow={flow}
          step={step}
          lines={discardLines(attempt, { replaces, overdue })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { paddingHorizontal: spacing.gutter },
});
