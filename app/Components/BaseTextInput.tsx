import { FONT_FAMILIES } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An undecorated input in the theme's font and colours. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps): ReactElement {
  const { colors } = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
