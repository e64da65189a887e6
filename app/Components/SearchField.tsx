import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<BaseTextInputProps, 'style'> {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }, style]}>
      <Icon icon={Search} tone="secondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clear}
        >
          <Icon icon={X} tone="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
  clear: { alignItems: 'center' },
});
