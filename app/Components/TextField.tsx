import { RADIUS, SPACING } from '@Constants/layout';
import { FONT_FAMILIES } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View, type ViewStyle } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Text } from './Text';

interface TextFieldProps extends Omit<
  BaseTextInputProps,
  'style' | 'selectionColor' | 'cursorColor' | 'placeholderTextColor'
> {
  label: string;
  /** Keeps `label` for screen readers only, for a field that its placeholder explains. */
  isLabelHidden?: boolean;
  /** `large` is for the main field of an editor. */
  size?: 'regular' | 'large';
  /** The colour of the focus outline and the cursor. */
  color?: string;
  /** Shown below the field, in place of `hint`. */
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  size = 'regular',
  color,
  error,
  hint,
  style,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const message = error || hint;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="detail" weight="medium" tone="secondary">
          {label}
        </Text>
      )}
      <PaperTextInput
        {...inputProps}
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        textColor={colors.text}
        placeholderTextColor={colors.textSecondary}
        outlineColor="transparent"
        activeOutlineColor={color ?? colors.accentText}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        contentStyle={[
          size === 'large' && styles.large,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        render={(renderProps) => <BaseTextInput {...renderProps} />}
      />
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="detail"
          tone={error ? 'danger' : 'secondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  outline: { borderRadius: RADIUS.card, borderWidth: 1.5 },
  large: { fontFamily: FONT_FAMILIES.medium, fontSize: 20 },
  multiline: {
    minHeight: 88,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    textAlignVertical: 'top',
  },
});
