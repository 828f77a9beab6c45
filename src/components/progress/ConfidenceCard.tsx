import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ScoreFigures } from '../../../contract/scores';
import type { Confidence } from '../../../contract/scoreTerms';
import { hues, type Hue } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { SubjectIcon, type SubjectIconName } from '../Icon';
import { confidenceNames, reasonCopy } from './scoreCopy';

const LOOKS: Record<Confidence, { hue: Hue; icon: SubjectIconName }> = {
  low: { hue: hues.orange, icon: 'signal-cellular-1' },
  medium: { hue: hues.yellow, icon: 'signal-cellular-2' },
  high: { hue: hues.lime, icon: 'signal-cellular-3' },
};

export function ConfidenceCard({
  figures: { confidence, reason },
}: {
  figures: ScoreFigures;
}): ReactElement {
  const { hue, icon } = LOOKS[confidence];
  const { why, tip } = reasonCopy[reason ?? 'unstated'];
  return (
    <View accessible style={[surfaces.card, styles.card]}>
      <View style={surfaces.row}>
        <SubjectIcon name={icon} color={hue.vivid} size={22} />
        <Text style={[text.row, surfaces.rest, { color: hue.text }]}>
          {confidenceNames[confidence]}
        </Text>
      </View>
      <Text style={text.explanationBright}>{why}</Text>
      <Text style={[text.body, styles.tip]}>Tip: {tip}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, tip: { fontSize: 15 } });
