import { memo, type ReactElement, type ReactNode } from 'react';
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
  /** The checklist's size, at which six rows fit on one screen. */
  compact?: boolean;
};

type SubjectProps = Pick<
  TintedRowProps,
  'hue' | 'icon' | 'title' | 'detail' | 'children'
>;

// Apart, so that a tick redraws only the row's end.
const Subject = memo(function Subject({
  hue,
  icon,
  title,
  detail,
  children,
}: SubjectProps): ReactElement {
  return (
    <>
      <View style={styles.icon}>
        <SubjectIcon name={icon} color={hue.vivid} />
      </View>
      <View style={surfaces.rest}>
        <Text style={text.row}>{title}</Text>
        <Text style={[styles.detail, { color: hue.text }]}>{detail}</Text>
        {children}
      </View>
    </>
  );
});

export function TintedRow({
  hue,
  icon,
  title,
  detail,
  children,
  trailing,
  compact,
  ...press
}: TintedRowProps): ReactElement {
  return (
    <Touchable
      {...press}
      style={[
        surfaces.row,
        styles.row,
        compact && styles.compact,
        { backgroundColor: hue.tint },
      ]}
    >
      <Subject hue={hue} icon={icon} title={title} detail={detail}>
        {children}
      </Subject>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.listCard, padding: spacing.gutter },
  compact: {
    borderRadius: radii.wideCard,
    paddingVertical: 6,
    paddingRight: 8,
  },
  icon: { width: 28, alignItems: 'center' },
  detail: { fontSize: 14, fontWeight: '500' },
});
