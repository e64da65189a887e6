import { PermissionChecklist } from '@Components/Permissions/PermissionChecklist';
import { SPACING } from '@Constants/layout';
import { PERMISSION_KEYS } from '@Domain/Launcher/permission';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListStep } from './StepLayouts';

// The home role has its own step, and the microphone is requested on first use.
const CHECKLIST_KEYS = PERMISSION_KEYS.filter((key) => key !== 'home' && key !== 'microphone');

export function PermissionsStep(): ReactElement {
  return (
    <ListStep title="Allow what you need" message="What Evenhour sees stays on this phone.">
      <ScrollView contentContainerStyle={styles.content}>
        <PermissionChecklist keys={CHECKLIST_KEYS} />
      </ScrollView>
    </ListStep>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
