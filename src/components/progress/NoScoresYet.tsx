import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hues, spacing } from '../../constants/theme';
import type { ScoreOutlook } from '../../rules/scoreOutlook';
import { surfaces } from '../../styles/surfaces';
import { CapsuleButton } from '../CapsuleButton';
import { Explainer } from '../Explainer';
import { HOW_SCORING_WORKS, outlookCopy } from './outlookCopy';

const NO_ATTEMPT = {
  icon: 'chart-line',
  title: 'No scores yet',
  detail: 'Start a challenge from Today.',
} as const;

export function NoScoresYet({
  outlook,
}: {
  outlook?: ScoreOutlook;
}): ReactElement {
  const navigation = useNavigation();
  const { icon, title, detail } = outlook
    ? outlookCopy(outlook, true)
    : NO_ATTEMPT;
  const lines =
    outlook?.next === 'nothing' ? [detail] : [detail, HOW_SCORING_WORKS];
  return (
    <View style={[surfaces.middle, styles.empty]}>
      <Explainer icon={icon} hue={hues.purple} title={title} lines={lines} />
      {outlook?.next === 'baseline' && (
        <CapsuleButton
          label="Take Day 1 photo"
          onPress={() => navigation.navigate('Camera', { date: outlook.date })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ empty: { gap: spacing.gutter } });
