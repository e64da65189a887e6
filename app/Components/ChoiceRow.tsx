import { useTheme } from '@Contexts/ThemeContext';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RadioButton } from 'react-native-paper';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'value' | 'icon' | 'iconColor' | 'leading' | 'isDisabled'
> {
  isChecked: boolean;
  onPress(): void;
}

export function CheckboxRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.textSecondary };

  // react-native-paper's Checkbox needs an icon font, which the app does not bundle.
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={
        <View style={[styles.box, boxColors]}>
          {isChecked && <Icon icon={Check} size={16} tone="onAccent" />}
        </View>
      }
    />
  );
}

export function RadioRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      trailing={
        <View aria-hidden style={styles.radio}>
          <RadioButton.Android
            value={rowProps.title}
            status={isChecked ? 'checked' : 'unchecked'}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
  // The margin cancels the padding of the radio button's own touch target.
  radio: { margin: -8, pointerEvents: 'none' },
});
