import { UsageAccessBanner } from '@Components/Blocker/UsageAccessBanner';
import { EmptyState } from '@Components/EmptyState';
import { ListGroup } from '@Components/ListGroup';
import { SectionHeader } from '@Components/SectionHeader';
import { useStores } from '@Contexts/RuntimeContext';
import type { BlockRule } from '@Domain/Blocker/blockRule';
import { getTargetKey } from '@Domain/Blocker/blockTarget';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useTargetStatuses } from '@Hooks/Blocker/useTargetStatuses';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { OverlayBanner } from './OverlayBanner';
import { RuleRow } from './RuleRow';

export function RuleSection(): ReactElement {
  const navigation = useNavigation();
  const rules = useStore(useStores().blockRules);
  const limitedTargets = useMemo(
    () => rules.filter((rule) => rule.dailyLimitMinutes !== null).map((rule) => rule.target),
    [rules],
  );
  const statuses = useTargetStatuses(limitedTargets);
  const isUsageMissing = useIsPermissionMissing('usage');
  const addAction = { label: 'Add rule', onPress: () => navigation.navigate('RuleEditor') };

  // Short-form time is measured by the accessibility service, without usage access.
  const needsUsageAccess = ({ enabled, dailyLimitMinutes, target }: BlockRule): boolean =>
    isUsageMissing && enabled && dailyLimitMinutes !== null && target.type === 'app';

  if (rules.length === 0) {
    return (
      <EmptyState
        illustration="shield"
        title="Choose an app to limit"
        message="Give it a daily limit or quiet hours, or block it while you focus."
        action={addAction}
      />
    );
  }
  return (
    <>
      {rules.some(needsUsageAccess) && <UsageAccessBanner />}
      <OverlayBanner />
      <SectionHeader title="Rules" action={addAction} />
      <ListGroup>
        {rules.map((rule) => (
          <RuleRow
            key={rule.id}
            rule={rule}
            status={statuses.get(getTargetKey(rule.target))}
            needsUsageAccess={needsUsageAccess(rule)}
          />
        ))}
      </ListGroup>
    </>
  );
}
