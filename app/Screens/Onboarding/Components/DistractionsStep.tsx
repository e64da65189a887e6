import { Banner } from '@Components/Banner';
import { AppPickerList } from '@Components/Launcher/AppPickerList';
import { SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import {
  createOutrightRule,
  findOutrightRule,
  listRestrictedPackageNames,
} from '@Domain/Blocker/blockRule';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useExemptPackageNames } from '@Hooks/Blocker/useExemptPackageNames';
import { useRuleActions } from '@Hooks/Blocker/useGuardedSave';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ListStep } from './StepLayouts';

export function DistractionsStep(): ReactElement {
  const { ids } = useServices();
  const rules = useStore(useStores().blockRules);
  const { saveRule, deleteRule } = useRuleActions();
  const requestPermission = useRequestPermission();
  const exemptPackageNames = useExemptPackageNames();
  const isDetectionMissing = useIsPermissionMissing('accessibility');
  const blockedPackageNames = listRestrictedPackageNames(rules);

  function toggleRule({ packageName }: LauncherApp): Promise<boolean> {
    const rule = findOutrightRule(rules, packageName);
    return rule
      ? deleteRule(rule)
      : saveRule(createOutrightRule(ids.createId(), { type: 'app', packageName }, 'focusOnly'));
  }

  return (
    <ListStep title="Block during focus" message="These apps wait until your session ends.">
      <AppPickerList
        selectionMode="multiple"
        selectedPackageNames={blockedPackageNames}
        excludedPackageNames={exemptPackageNames}
        onToggle={toggleRule}
      />
      {isDetectionMissing && blockedPackageNames.length > 0 && (
        <Banner
          tone="warning"
          message="Blocking needs app detection."
          action={{ label: 'Allow', onPress: () => requestPermission('accessibility') }}
          style={styles.banner}
        />
      )}
    </ListStep>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm },
});
