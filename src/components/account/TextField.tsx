import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { palette, radii, sizes, spacing } from '../../constants/theme';
import { text } from '../../styles/text';
import { ErrorText } from './ErrorText';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error: string | null;
};

export function TextField({
  label,
  error,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text aria-hidden style={text.caption}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        style={[text.body, styles.input, error !== null && styles.invalid]}
        {...input}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginBottom: 4 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.destructiveText },
});
