import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radii, sizes, spacing, type Hue } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';
import { SubjectIcon, type SubjectIconName } from './Icon';
import { Touchable } from './Touchable';

export interface BannerProps {
  hue: Hue;
  icon: SubjectIconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
  /** Interrupts a screen reader, for something that went wrong. */
  alert?: boolean;
}

export function Banner({
  hue,
  icon,
  title,
  detail,
  action,
  alert,
}: BannerProps): ReactElement {
  useAnnouncement(alert ? [title, detail].filter(Boolean).join('. ') : null);
  return (
    <View
      role={alert ? 'alert' : 'status'}
      style={[surfaces.row, styles.banner, { backgroundColor: hue.tint }]}
    >
      <View style={styles.icon}>
        <SubjectIcon name={icon} color={hue.vivid} size={22} />
      </View>
      <View accessible style={surfaces.rest}>
        <Text style={[styles.title, { color: hue.text }]}>{title}</Text>
        {detail && <Text style={text.caption}>{detail}</Text>}
      </View>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, surfaces.centred]}
        >
          <Text style={[styles.title, text.centred, { color: hue.text }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.tile,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
  },
  icon: { width: 28, alignItems: 'center' },
  title: { fontSize: 15, fontWeight: '600' },
  action: { minHeight: sizes.touch, minWidth: sizes.touch, maxWidth: '35%' },
});
