import { AppPickerSheet } from '@Components/Blocker/AppPickerSheet';
import { CheckboxRow } from '@Components/ChoiceRow';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { useStores } from '@Contexts/RuntimeContext';
import type { BlockTarget } from '@Domain/Blocker/blockPolicy';
import {
  ALL_SHORT_FORM_TARGET,
  dedupeTargets,
  getTargetKey,
  isSameTarget,
} from '@Domain/Blocker/blockTarget';
import { useTargetLabelLookup } from '@Hooks/Blocker/useTargetLabelLookup';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

interface ProfileTargetFieldsProps {
  targets: BlockTarget[];
  onChange(targets: BlockTarget[]): void;
}

/** Offers short videos and the target of each rule, and any other app through a picker. */
export function ProfileTargetFields({ targets, onChange }: ProfileTargetFieldsProps): ReactElement {
  const rules = useStore(useStores().blockRules);
  const getTargetLabel = useTargetLabelLookup();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const ruleTargets = rules.map(({ target }) => target);
  const offeredTargets = dedupeTargets([ALL_SHORT_FORM_TARGET, ...ruleTargets, ...targets]);

  function toggleTarget(target: BlockTarget): void {
    const otherTargets = targets.filter((other) => !isSameTarget(other, target));
    onChange(otherTargets.length < targets.length ? otherTargets : [...targets, target]);
  }

  return (
    <>
      <SectionHeader title="Blocked during focus" />
      <ListGroup>
        {offeredTargets.map((target) => (
          <CheckboxRow
            key={getTargetKey(target)}
            title={getTargetLabel(target)}
            isChecked={targets.some((other) => isSameTarget(other, target))}
            onPress={() => toggleTarget(target)}
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accent"
          title="Add apps"
          trailing={null}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListGroup>
      <AppPickerSheet
        isVisible={isPickerVisible}
        selectionMode="multiple"
        selectedPackageNames={targets.flatMap((target) =>
          target.type === 'app' ? [target.packageName] : [],
        )}
        onToggle={(packageName) => toggleTarget({ type: 'app', packageName })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
