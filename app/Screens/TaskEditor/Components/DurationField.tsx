import { Chip, ChipGroup } from '@Components/Chip';
import { SectionHeader } from '@Components/SectionHeader';
import { Stepper } from '@Components/Stepper';
import { Text } from '@Components/Text';
import { useServices } from '@Contexts/RuntimeContext';
import { getEndMinute, MIN_DURATION_MINUTES, STEP_MINUTES } from '@Domain/Planner/task';
import { getDurationUntil } from '@Domain/Planner/taskForm';
import { MINUTES_PER_DAY } from '@Domain/Time/units';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';

import type { FieldProps } from './fieldProps';

const PRESET_MINUTES = [15, 30, 60, 90, 120];

/** A stepper for small changes, presets for common lengths, and the end time for any other. */
export function DurationField({
  input,
  color,
  error,
  onChange,
}: FieldProps & { error?: string }): ReactElement {
  const { dateTimePicker } = useServices();
  const formatter = useTimeFormatter();
  const endMinute = getEndMinute(input);

  async function pickEnd(): Promise<void> {
    const pickedMinute = await dateTimePicker.pickTime(endMinute % MINUTES_PER_DAY);
    if (pickedMinute !== null) {
      onChange({ durationMinutes: getDurationUntil(input.startMinute, pickedMinute) });
    }
  }

  return (
    <>
      <SectionHeader
        title="Duration"
        action={{ label: `Ends ${formatter.formatTime(endMinute)}`, onPress: pickEnd }}
      />
      <Stepper
        label="duration"
        valueText={formatMinutes(input.durationMinutes)}
        value={input.durationMinutes}
        min={MIN_DURATION_MINUTES}
        max={MINUTES_PER_DAY}
        step={STEP_MINUTES}
        onChange={(durationMinutes) => onChange({ durationMinutes })}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="detail" tone="danger">
          {error}
        </Text>
      )}
      <ChipGroup>
        {PRESET_MINUTES.map((durationMinutes) => (
          <Chip
            key={durationMinutes}
            label={formatMinutes(durationMinutes)}
            color={color}
            isSelected={durationMinutes === input.durationMinutes}
            onPress={() => onChange({ durationMinutes })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
