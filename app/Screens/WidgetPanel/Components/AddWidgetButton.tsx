import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function AddWidgetButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable onPress={() => onPress()} style={[styles.button, { borderColor: colors.border }]}>
      <Icon icon={Plus} tone="accent" />
      <Text weight="semibold" tone="accent">
        Add a widget
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.card,
  },
});
