import { ListRow } from '@Components/ListRow';
import { ProgressBar } from '@Components/ProgressBar';
import { Switch } from '@Components/Switch';
import type { ThemeColors } from '@Constants/theme';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { BlockReason, TargetStatus } from '@Domain/Blocker/blockPolicy';
import type { BlockRule } from '@Domain/Blocker/blockRule';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { useRuleActions } from '@Hooks/Blocker/useGuardedSave';
import { useTargetLabelLookup } from '@Hooks/Blocker/useTargetLabelLookup';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { useNavigation } from '@react-navigation/native';
import { describeRule } from '@Utils/describeBlocking';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const WARNING_FRACTION = 0.75;
/** These block a limited target whatever allowance remains. */
const FOCUS_REASONS: readonly BlockReason[] = ['focusSession', 'protectedTask'];

interface RuleRowProps {
  rule: BlockRule;
  /** Undefined until the enforcer has reported it. */
  status: TargetStatus | undefined;
  needsUsageAccess: boolean;
}

function describeAllowance(usedMinutes: number, limitMinutes: number): string {
  const limitText = formatMinutes(limitMinutes);
  return usedMinutes >= limitMinutes
    ? `Limit reached · ${formatMinutes(usedMinutes)} of ${limitText}`
    : `${formatMinutes(limitMinutes - usedMinutes)} left of ${limitText}`;
}

function getUsageColor(colors: ThemeColors, usedFraction: number): string {
  if (usedFraction >= 1) {
    return colors.danger;
  }
  return usedFraction >= WARNING_FRACTION ? colors.warning : colors.accentText;
}

export function RuleRow({ rule, status, needsUsageAccess }: RuleRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const { saveRule } = useRuleActions();
  const label = useTargetLabelLookup()(rule.target);
  const isUninstalled = useStore(
    useStores().installedApps,
    ({ status, appsByPackage }) =>
      status === 'ready' &&
      rule.target.type === 'app' &&
      !appsByPackage.has(rule.target.packageName),
  );
  const usedMinutes = Math.floor((status?.usedTodayMs ?? 0) / MS_PER_MINUTE);
  const isUsageKnown = rule.enabled && !needsUsageAccess && status !== undefined;
  const usedFraction =
    isUsageKnown && rule.dailyLimitMinutes !== null ? usedMinutes / rule.dailyLimitMinutes : null;

  const description = describeRule(
    rule,
    formatter,
    isUsageKnown ? (limitMinutes) => describeAllowance(usedMinutes, limitMinutes) : undefined,
  );
  const isBlockedForFocus =
    rule.dailyLimitMinutes !== null &&
    FOCUS_REASONS.some((reason) => reason === status?.block?.reason);
  const notes = [
    isBlockedForFocus && 'Blocked while you focus',
    needsUsageAccess && 'Needs usage access',
    isUninstalled && 'Not installed',
  ];

  return (
    <ListRow
      title={label}
      subtitle={[description, ...notes].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('RuleEditor', { ruleId: rule.id })}
      control={
        <Switch
          label={`${label} rule`}
          value={rule.enabled}
          onChange={(enabled) => saveRule({ ...rule, enabled })}
        />
      }
    >
      {usedFraction !== null && (
        <ProgressBar progress={usedFraction} color={getUsageColor(colors, usedFraction)} />
      )}
    </ListRow>
  );
}
