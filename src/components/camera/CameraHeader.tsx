import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { DateKey } from '../../rules/calendar';
import { formatDate } from '../../constants/wording';
import { surfaces } from '../../styles/surfaces';
import { text } from '../../styles/text';
import { GlassDisc } from '../GlassDisc';

// The header does not scroll, so it must leave the preview some room.
const LARGEST_TEXT = 1.4;

interface CameraHeaderProps {
  date: DateKey;
  dayNumber?: number;
  saving: boolean;
  onClose(): void;
}

export function CameraHeader({
  date,
  dayNumber,
  saving,
  onClose,
}: CameraHeaderProps): ReactElement {
  return (
    <View style={surfaces.row}>
      <View style={surfaces.rest}>
        <Text maxFontSizeMultiplier={LARGEST_TEXT} style={text.eyebrow}>
          {formatDate(date, 'long')}
        </Text>
        <Text
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={text.title}
        >
          {dayNumber ? `Day ${dayNumber} photo` : 'Progress photo'}
        </Text>
      </View>
      <GlassDisc
        icon="x"
        label="Close camera"
        disabled={saving}
        onPress={onClose}
      />
    </View>
  );
}
