import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radii, spacing, type Hue } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';
import { SubjectIcon, type SubjectIconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type TintedRowProps = Omit<TouchableProps, 'style' | 'children'> & {
  hue: Hue;
  icon: SubjectIconName;
  title: string;
  detail: string;
  /** Under the detail. */
  children?: ReactNode;
  trailing?: ReactNode;
};

export function TintedRow({
  hue,
  icon,
  title,
  detail,
  children,
  trailing,
  ...press
}: TintedRowProps): ReactElement {
  return (
    <Touchable
      {...press}
      style={[surfaces.row, styles.row, { backgroundColor: hue.tint }]}
    >
      <View style={styles.icon}>
        <SubjectIcon name={icon} color={hue.vivid} />
      </View>
      <View style={surfaces.rest}>
        <Text style={text.row}>{title}</Text>
        <Text style={[styles.detail, { color: hue.text }]}>{detail}</Text>
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.listCard, padding: spacing.gutter },
  icon: { width: 28, alignItems: 'center' },
  detail: { fontSize: 14, fontWeight: '500' },
});
