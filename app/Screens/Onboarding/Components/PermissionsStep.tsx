import { PermissionChecklist } from '@Components/Permissions/PermissionChecklist';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { PERMISSION_KEYS } from '@Domain/Launcher/permission';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StepHeading } from './StepLayouts';

// The home role has its own step, and the microphone is requested on first use.
const CHECKLIST_KEYS = PERMISSION_KEYS.filter((key) => key !== 'home' && key !== 'microphone');

export function PermissionsStep(): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StepHeading title="Allow what you need" message="What Evenhour sees stays on this phone." />
      <PermissionChecklist keys={CHECKLIST_KEYS} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
