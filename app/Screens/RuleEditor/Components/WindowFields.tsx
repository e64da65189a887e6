import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { SegmentedControl } from '@Components/SegmentedControl';
import { Text } from '@Components/Text';
import { useServices } from '@Contexts/RuntimeContext';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ReactElement } from 'react';

import type { RuleFields } from '../Hooks/useRuleForm';
import { FieldError } from './FieldError';

const WINDOW_OPTIONS = [
  { value: 'always', label: 'Always' },
  { value: 'schedule', label: 'Schedule' },
  { value: 'focusOnly', label: 'Focus only' },
] as const;

export function WindowFields({ values, errors, setField }: RuleFields): ReactElement {
  const { dateTimePicker } = useServices();
  const { formatTime } = useTimeFormatter();
  const { activeDuring, scheduleStart, scheduleEnd } = values;

  async function pickTime(name: 'scheduleStart' | 'scheduleEnd'): Promise<void> {
    const minute = await dateTimePicker.pickTime(values[name]);
    if (minute !== null) {
      setField(name, minute);
    }
  }

  return (
    <>
      <SectionHeader title="When" />
      <SegmentedControl
        label="When the rule applies"
        options={WINDOW_OPTIONS}
        value={activeDuring}
        onChange={(value) => setField('activeDuring', value)}
      />
      {activeDuring === 'schedule' && (
        <ListGroup>
          <ListRow
            title="From"
            value={formatTime(scheduleStart)}
            onPress={() => pickTime('scheduleStart')}
          />
          <ListRow
            title="Until"
            subtitle={scheduleEnd < scheduleStart ? 'The next day' : undefined}
            value={formatTime(scheduleEnd)}
            onPress={() => pickTime('scheduleEnd')}
          />
        </ListGroup>
      )}
      {activeDuring === 'focusOnly' && (
        <Text variant="detail" tone="secondary">
          Blocked during focus sessions and protected tasks. The default block profile includes this
          rule, and you can add it to your own profiles.
        </Text>
      )}
      <FieldError message={errors.scheduleEnd?.message} />
    </>
  );
}
