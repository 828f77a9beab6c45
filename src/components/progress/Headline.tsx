import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Hue } from '../../constants/theme';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import type { SubjectIconName } from '../Icon';
import { IconDisc } from '../IconDisc';

export interface HeadlineProps {
  icon: SubjectIconName;
  hue: Hue;
  sentence: string;
  /** Grey lines under the sentence. */
  lines?: (string | undefined)[];
  /** For the one headline that leads its page. */
  hero?: boolean;
}

/** A finding in one coloured sentence, beside its disc. */
export function Headline({
  icon,
  hue,
  sentence,
  lines = [],
  hero,
}: HeadlineProps): ReactElement {
  return (
    <View style={surfaces.row}>
      <IconDisc icon={icon} hue={hue} size={hero ? 56 : 44} />
      <View accessible style={[surfaces.rest, styles.words]}>
        <Text
          style={[
            hero ? [text.section, styles.hero] : text.row,
            { color: hue.text },
          ]}
        >
          {sentence}
        </Text>
        {lines.filter(Boolean).map(line => (
          <Text key={line} style={text.explanationBright}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  hero: { fontSize: 22 },
});
