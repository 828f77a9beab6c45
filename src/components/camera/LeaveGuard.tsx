import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { CaptureFlow, CaptureStep } from '../../store/photos/captureFlow';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';

interface LeaveGuardProps {
  flow: CaptureFlow;
  step: CaptureStep;
  /** What discarding the photo would mean. */
  lines: readonly string[];
}

/** Rendered while there is an unsaved photo, it makes every way out of the screen ask first. */
export function LeaveGuard({
  flow,
  step,
  lines,
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [wayOut, setWayOut] = useState<NavigationAction>();
  const stay = (): void => setWayOut(undefined);

  // A save that is under way closes the screen by itself.
  usePreventRemove(true, ({ data }) => {
    if (step.name !== 'saving') setWayOut(data.action);
  });

  useEffect(() => {
    // iOS's swipe would slide the screen away before it could ask.
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    // Closing or reloading the tab gets the browser's own question.
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, []);

  if (!wayOut) return null;
  return (
    <ConfirmSheet
      icon="image-remove"
      title="Discard this photo?"
      lines={lines}
      confirmLabel="Discard"
      onConfirm={() => {
        stay();
        navigation.dispatch(wayOut);
      }}
      onCancel={stay}
    >
      <CapsuleButton
        label="Save photo"
        busy={step.name === 'capturing' || step.name === 'checking'}
        onPress={() => {
          stay();
          void flow.save();
        }}
      />
    </ConfirmSheet>
  );
}
