import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { QUESTION_KEYS } from '../../rules/questions';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GlassDisc } from '../GlassDisc';

interface QuestionHeaderProps {
  number: number;
  prompt: string;
  onBack(): void;
}

export function QuestionHeader({
  number,
  prompt,
  onBack,
}: QuestionHeaderProps): ReactElement {
  const live = useAnnouncement(prompt);
  return (
    <View style={styles.header}>
      <View style={surfaces.row}>
        <GlassDisc icon="chevron-left" label="Back" onPress={onBack} />
        <View style={[surfaces.rest, styles.progress]}>
          <Text style={text.eyebrow}>
            Question {number} of {QUESTION_KEYS.length}
          </Text>
          <View style={styles.steps}>
            {QUESTION_KEYS.map((key, index) => (
              <View
                key={key}
                style={[styles.step, index < number && styles.reached]}
              />
            ))}
          </View>
        </View>
      </View>
      <Text role="heading" aria-level={1} {...live} style={text.title}>
        {prompt}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.betweenSections, marginBottom: 4 },
  progress: { gap: 6 },
  steps: { flexDirection: 'row', gap: 4 },
  step: {
    flex: 1,
    height: 6,
    borderRadius: radii.capsule,
    backgroundColor: palette.raised,
  },
  reached: { backgroundColor: palette.accent },
});
