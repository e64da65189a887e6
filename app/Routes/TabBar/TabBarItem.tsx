import { Icon, type IconSource } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface TabBarItemProps {
  label: string;
  icon: IconSource;
  isSelected: boolean;
  isCompact: boolean;
  onPress(): void;
}

export function TabBarItem({
  label,
  icon,
  isSelected,
  isCompact,
  onPress,
}: TabBarItemProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? colors.onTabBar : colors.onTabBarSecondary;

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      {isSelected && <View style={[styles.indicator, { backgroundColor: color }]} />}
      <View style={isCompact ? styles.compactContent : styles.content}>
        <Icon icon={icon} size={22} color={color} />
        <Text
          variant="caption"
          weight={isSelected ? 'medium' : 'regular'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center' },
  content: { alignItems: 'center', gap: 3, paddingTop: SPACING.xs },
  compactContent: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  indicator: { position: 'absolute', top: 0, width: 32, height: 3, borderRadius: RADIUS.full },
});
