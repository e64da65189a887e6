import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { showToast } from '@Components/Toast/showToast';
import { tryAction } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import type { PermissionKey } from '@Domain/Launcher/permission';
import { useStrictModeGuard } from '@Hooks/Blocker/useStrictModeGuard';
import { STATUS_LABELS, usePermissionStatus } from '@Hooks/Permissions/usePermissionStatus';
import { OPEN_FAILED_MESSAGE, useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

interface PermissionSheetProps {
  permissionKey: PermissionKey;
  onClose(): void;
}

/** Explains one permission, and grants it or opens the system page that changes it. */
export function PermissionSheet({ permissionKey, onClose }: PermissionSheetProps): ReactElement {
  const services = useServices();
  const { permissions } = useStores();
  const requestPermission = useRequestPermission();
  const guardChange = useStrictModeGuard();
  const status = usePermissionStatus(permissionKey);
  const hasDetectionConsent = useStore(permissions, (state) => state.hasDetectionConsent);
  const { title, reason, features, fallback } = PERMISSION_DESCRIPTIONS[permissionKey];

  function allowPermission(): void {
    onClose();
    void requestPermission(permissionKey);
  }

  function openSystemSettings(): void {
    onClose();
    void tryAction(() => services.permissions.openSettings(permissionKey), OPEN_FAILED_MESSAGE);
  }

  async function withdrawConsent(): Promise<void> {
    onClose();
    if (!(await guardChange({ type: 'withdrawConsent' }))) {
      return;
    }
    const failureMessage = 'Couldn’t withdraw consent. Try again.';
    if (await tryAction(() => permissions.setDetectionConsent(false), failureMessage)) {
      showToast('Consent withdrawn. Blocking is off.');
    }
  }

  return (
    <Sheet isVisible title={title} subtitle={STATUS_LABELS[status]} onClose={onClose}>
      <Text>{reason}</Text>
      <SectionHeader title="What it enables" />
      <Card style={styles.features}>
        {features.map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon icon={Check} size={18} tone="accent" />
            <Text style={styles.featureText}>{feature}</Text>
          </View>
        ))}
      </Card>
      <Text variant="detail" tone="secondary" style={styles.fallback}>
        {fallback}
      </Text>
      {status === 'granted' ? (
        <Button variant="secondary" label="Open Android settings" onPress={openSystemSettings} />
      ) : (
        <Button label="Allow" onPress={allowPermission} />
      )}
      {permissionKey === 'accessibility' && hasDetectionConsent && (
        <Button variant="danger" label="Withdraw consent" onPress={withdrawConsent} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  features: { gap: SPACING.md },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flex: 1 },
  fallback: { marginBottom: SPACING.xs },
});
