import { UsageAccessBanner } from '@Components/Blocker/UsageAccessBanner';
import { Chip, ChipGroup } from '@Components/Chip';
import { SectionHeader } from '@Components/SectionHeader';
import { SegmentedControl } from '@Components/SegmentedControl';
import { Text } from '@Components/Text';
import { TextField } from '@Components/TextField';
import { parseMinutes } from '@Domain/Blocker/parseMinutes';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';

import type { RuleFields } from '../Hooks/useRuleForm';

const MODE_OPTIONS = [
  { value: true, label: 'Daily limit' },
  { value: false, label: 'Block completely' },
];

const SCHEDULE_HINT = 'Counted all day, and enforced only within the schedule.';

const PRESET_LIMIT_MINUTES = [15, 30, 60, 120];

export function LimitFields({ values, errors, setField }: RuleFields): ReactElement {
  const needsUsageAccess = useIsPermissionMissing('usage') && values.targetType === 'app';

  return (
    <>
      <SectionHeader title="How" />
      <SegmentedControl
        label="How to block"
        options={MODE_OPTIONS}
        value={values.hasLimit}
        onChange={(hasLimit) => setField('hasLimit', hasLimit)}
      />
      {values.hasLimit ? (
        <>
          <TextField
            label="Minutes a day"
            keyboardType="number-pad"
            selectTextOnFocus
            value={values.limitText}
            onChangeText={(text) => setField('limitText', text)}
            error={errors.limitText?.message}
            hint={values.activeDuring === 'schedule' ? SCHEDULE_HINT : undefined}
          />
          <ChipGroup>
            {PRESET_LIMIT_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                label={formatMinutes(minutes)}
                isSelected={parseMinutes(values.limitText) === minutes}
                onPress={() => setField('limitText', String(minutes))}
              />
            ))}
          </ChipGroup>
          {needsUsageAccess && <UsageAccessBanner />}
        </>
      ) : (
        <Text variant="detail" tone="secondary">
          Blocked whenever this rule applies, however little you have used it.
        </Text>
      )}
    </>
  );
}
