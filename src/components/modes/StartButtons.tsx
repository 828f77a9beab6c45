import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import { modeCopy } from '../../constants/modeCopy';
import { modeHues } from '../../constants/theme';
import { useOpenDay } from '../../hooks/useOpenDay';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import { latestDay } from '../../rules/days';
import type { Mode } from '../../rules/modes';
import { isLive } from '../../rules/standing';
import { text } from '../../styles/text';
import { CapsuleButton } from '../CapsuleButton';
import { ConfirmSheet } from '../ConfirmSheet';

export function StartButtons({
  mode,
  isLate,
}: {
  mode: Mode;
  isLate: boolean;
}): ReactElement {
  const live = useOpenDay((_, attempt) =>
    isLive(attempt) ? attempt : undefined,
  );
  const { start } = useStartAttempt();
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const [started, setStarted] = useState(false);

  function startNow(): void {
    setStarted(true);
    start(mode);
  }

  return (
    <>
      <Text style={[text.caption, text.centred]}>
        Your days and photos live on this phone only, with no backup.
      </Text>
      <CapsuleButton
        hue={modeHues[mode]}
        label={isLate ? 'Start anyway' : 'Start'}
        disabled={started}
        onPress={live ? () => setConfirming(true) : startNow}
      />
      {isLate && (
        <CapsuleButton
          look="secondary"
          label="Wait for a full day"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'TodayTab' }, { pop: true })
          }
        />
      )}
      {live && confirming && !started && (
        <ConfirmSheet
          icon="flag-outline"
          title={`End your ${modeCopy[live.mode].name} run?`}
          lines={[
            `You are on Day ${latestDay(live).dayNumber}. Starting again ends that attempt for good, and you begin at Day 1.`,
            'Its days and photos stay in History.',
          ]}
          confirmLabel={`End it and start ${modeCopy[mode].name}`}
          onConfirm={startNow}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
