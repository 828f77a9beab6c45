import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette, sizes } from '../constants/theme';
import { surfaces } from '../styles/surfaces';
import { text } from '../styles/text';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = Omit<
  TouchableProps,
  'style' | 'children' | 'destructive'
> & {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A value as text, or anything else for the row's end. */
  trailing?: ReactNode;
  /** Red text, for a row that leads to a confirmation. */
  destructive?: boolean;
};

/** A row of `GroupedRows` or a menu. It is a button when it has `onPress`. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  destructive,
  ...press
}: ListRowProps): ReactElement {
  const style = [surfaces.row, styles.row];
  const content = (
    <>
      {leading}
      <View style={surfaces.rest}>
        <Text style={[text.body, destructive && styles.destructive]}>
          {title}
        </Text>
        {detail && <Text style={text.caption}>{detail}</Text>}
      </View>
      {typeof trailing === 'string' ? (
        <Text style={[text.explanation, styles.value]}>{trailing}</Text>
      ) : (
        trailing
      )}
    </>
  );
  return press.onPress ? (
    <Touchable style={style} {...press}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: 8 },
  destructive: { color: palette.destructiveText },
  value: { maxWidth: '50%', textAlign: 'right' },
});
