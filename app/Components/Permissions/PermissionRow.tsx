import { Button } from '@Components/Button';
import { Icon } from '@Components/Icon';
import { ListRow } from '@Components/ListRow';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import type { PermissionKey } from '@Domain/Launcher/permission';
import { STATUS_LABELS, usePermissionStatus } from '@Hooks/Permissions/usePermissionStatus';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

/** Keeps room for the title beside the status at large font scales. */
const MAX_STATUS_FONT_SCALE = 1.2;

interface PermissionRowProps {
  permissionKey: PermissionKey;
  onPress(): void;
}

export function PermissionRow({ permissionKey, onPress }: PermissionRowProps): ReactElement {
  const requestPermission = useRequestPermission();
  const status = usePermissionStatus(permissionKey);
  const { title, summary, icon } = PERMISSION_DESCRIPTIONS[permissionKey];
  const statusLabel = STATUS_LABELS[status];
  const rowProps = {
    title,
    subtitle: summary,
    icon,
    'aria-label': `${title}, ${statusLabel}. ${summary}`,
    onPress,
  };

  if (status === 'missing' || status === 'revoked') {
    const control = (
      <View style={styles.control}>
        <Button
          size="small"
          label="Allow"
          accessibilityLabel={`Allow ${title}`}
          onPress={() => requestPermission(permissionKey)}
        />
        <Text
          aria-hidden
          variant="caption"
          tone={status === 'revoked' ? 'danger' : 'secondary'}
          style={styles.controlStatus}
        >
          {statusLabel}
        </Text>
      </View>
    );
    return <ListRow {...rowProps} control={control} />;
  }

  const isGranted = status === 'granted';
  const trailing = (
    <View style={styles.status}>
      {isGranted && <Icon icon={Check} size={16} tone="success" />}
      <Text
        variant="detail"
        tone={isGranted ? 'success' : 'secondary'}
        align="right"
        maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
        style={styles.statusLabel}
      >
        {statusLabel}
      </Text>
    </View>
  );
  return <ListRow {...rowProps} trailing={trailing} />;
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', paddingBottom: SPACING.xs },
  // The button's touch target extends below its pill.
  controlStatus: { marginTop: -SPACING.xs, pointerEvents: 'none' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusLabel: { maxWidth: 80 },
});
