import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { LoadingState } from '@Components/LoadingState';
import { ProgressBar } from '@Components/ProgressBar';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { countGrantedPermissions } from '@Domain/Launcher/countGrantedPermissions';
import type { PermissionKey } from '@Domain/Launcher/permission';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PermissionRow } from './PermissionRow';
import { PermissionSheet } from './PermissionSheet';
import { RestrictedSettingsSheet } from './RestrictedSettingsSheet';

/** A progress summary and one row for each of `keys`. The parent scrolls and has a 12 dp gap. */
export function PermissionChecklist({ keys }: { keys: readonly PermissionKey[] }): ReactElement {
  const states = useStore(useStores().permissions, (state) => state.states);
  const [selectedKey, setSelectedKey] = useState<PermissionKey | null>(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  if (states === null) {
    return <LoadingState label="Checking permissions" />;
  }
  const grantedCount = countGrantedPermissions(states, keys);

  return (
    <>
      <View style={styles.summary}>
        <Text aria-live="polite" weight="semibold">
          {`${grantedCount} of ${keys.length} granted`}
        </Text>
        <Text variant="detail" tone="secondary">
          All optional
        </Text>
      </View>
      <ProgressBar progress={grantedCount / keys.length} style={styles.progress} />
      <ListGroup>
        {keys.map((key) => (
          <PermissionRow key={key} permissionKey={key} onPress={() => setSelectedKey(key)} />
        ))}
      </ListGroup>
      {grantedCount < keys.length && (
        <Button
          variant="text"
          size="small"
          label="Is Android’s switch greyed out?"
          onPress={() => setIsHelpVisible(true)}
        />
      )}
      {selectedKey !== null && (
        <PermissionSheet permissionKey={selectedKey} onClose={() => setSelectedKey(null)} />
      )}
      <RestrictedSettingsSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  progress: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
