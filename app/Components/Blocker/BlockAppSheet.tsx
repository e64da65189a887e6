import { OptionSheet, type SheetOption } from '@Components/OptionSheet';
import { showToast } from '@Components/Toast/showToast';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { createOutrightRule, findOutrightRule } from '@Domain/Blocker/blockRule';
import { useRuleActions } from '@Hooks/Blocker/useGuardedSave';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useAppLabel } from '@Hooks/Launcher/useAppLabel';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

type BlockChoice = 'always' | 'focusOnly' | 'unblock';

const BLOCK_OPTIONS: SheetOption<BlockChoice>[] = [
  { value: 'always', label: 'Always', subtitle: 'All day, every day', icon: Ban },
  {
    value: 'focusOnly',
    label: 'During focus',
    subtitle: 'Joins your default block profile',
    icon: Timer,
  },
];

const UNBLOCK_OPTION: SheetOption<BlockChoice> = {
  value: 'unblock',
  label: 'Stop blocking',
  icon: LockOpen,
};

interface BlockAppSheetProps {
  isVisible: boolean;
  packageName: string;
  onClose(): void;
}

/** Creates, changes or deletes the rule that blocks one app outright. */
export function BlockAppSheet({ packageName, ...sheetProps }: BlockAppSheetProps): ReactElement {
  const navigation = useNavigation();
  const { ids } = useServices();
  const { saveRule, deleteRule } = useRuleActions();
  const label = useAppLabel(packageName);
  const isInactive = useIsPermissionMissing('accessibility');
  const rule = useStore(useStores().blockRules, (rules) => findOutrightRule(rules, packageName));

  async function applyChoice(choice: BlockChoice): Promise<void> {
    if (choice === 'unblock') {
      if (rule && (await deleteRule(rule))) {
        showToast(`Block removed from ${label}`);
      }
      return;
    }
    const id = rule?.id ?? ids.createId();
    if (!(await saveRule(createOutrightRule(id, { type: 'app', packageName }, choice)))) {
      return;
    }
    if (isInactive) {
      showToast('Rule saved, but blocking is inactive', {
        action: { label: 'Turn on', onPress: () => navigation.navigate('Permissions') },
      });
    } else {
      showToast(`${label} is blocked${choice === 'always' ? '' : ' during focus'}`);
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={`Block ${label}`}
      options={rule?.enabled ? [...BLOCK_OPTIONS, UNBLOCK_OPTION] : BLOCK_OPTIONS}
      onSelect={applyChoice}
    />
  );
}
