import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/layout';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Show options' }];

interface AppRowProps {
  app: LauncherApp;
  mark: string | null;
  isBlocked: boolean;
  onPress(app: LauncherApp): void;
  onLongPress(app: LauncherApp): void;
}

export const AppRow = memo(function AppRow({
  app,
  mark,
  isBlocked,
  onPress,
  onLongPress,
}: AppRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[app.displayLabel, app.isWorkProfile && 'Work', mark].filter(Boolean).join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onLongPress(app)}
      onPress={() => onPress(app)}
      onLongPress={() => onLongPress(app)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text
          variant="appRow"
          tone={isBlocked ? 'secondary' : 'primary'}
          numberOfLines={1}
          style={styles.label}
        >
          {app.displayLabel}
        </Text>
        {app.isWorkProfile && (
          <Text variant="detail" tone="secondary" style={styles.profile}>
            · Work
          </Text>
        )}
      </View>
      {isBlocked && <Icon icon={Lock} size={14} tone="secondary" />}
      {mark !== null && (
        <Text variant="detail" tone="secondary" maxFontSizeMultiplier={1.3}>
          {mark}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    paddingRight: SPACING.sm,
  },
  label: { flexShrink: 1 },
  profile: { flexShrink: 0 },
});
