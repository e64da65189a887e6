import { Banner } from '@Components/Banner';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { OptionSheet } from '@Components/OptionSheet';
import { tryAction } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { PermissionKey } from '@Domain/Launcher/permission';
import { getDaysBetween } from '@Domain/Time/isoDate';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@Domain/Time/units';
import { usePermissionState } from '@Hooks/usePermissionState';
import { formatCount } from '@Utils/formatCount';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { FieldProps } from './fieldProps';

function formatReminderOffset(offsetMinutes: number | null): string {
  if (offsetMinutes === null) {
    return 'None';
  }
  if (offsetMinutes === 0) {
    return 'At the start';
  }
  if (offsetMinutes === MINUTES_PER_DAY) {
    return '1 day before';
  }
  return offsetMinutes % MINUTES_PER_HOUR === 0
    ? `${formatCount(offsetMinutes / MINUTES_PER_HOUR, 'hour')} before`
    : `${offsetMinutes} min before`;
}

const OPTIONS = [null, 0, 5, 10, 15, 30, 60, 120, MINUTES_PER_DAY].map((value) => ({
  value,
  label: formatReminderOffset(value),
}));

function PermissionBanner({ hasReminder }: { hasReminder: boolean }): ReactElement | null {
  const { permissions } = useStores();
  const canNotify = (usePermissionState('notifications') ?? 'granted') === 'granted';
  const canBeExact = (usePermissionState('exactAlarms') ?? 'granted') === 'granted';

  if (canNotify && (canBeExact || !hasReminder)) {
    return null;
  }
  const key: PermissionKey = canNotify ? 'exactAlarms' : 'notifications';
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={
        canNotify
          ? 'Without exact alarms, this reminder may be up to an hour late.'
          : 'Notifications are off, so reminders won’t appear.'
      }
      action={{
        label: 'Allow',
        onPress: () => tryAction(() => permissions.request(key), 'Couldn’t open that setting.'),
      }}
    />
  );
}

export function ReminderField({ input, color, onChange }: FieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { date, startMinute, repeatWeekdays, reminderOffsetMinutes } = input;
  const hasPassed = useStore(
    useStores().clock,
    (now) =>
      reminderOffsetMinutes !== null &&
      repeatWeekdays.length === 0 &&
      getDaysBetween(now.date, date) * MINUTES_PER_DAY + startMinute - reminderOffsetMinutes <=
        now.minute,
  );

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Bell}
          iconColor={color}
          title="Reminder"
          subtitle={hasPassed ? 'That time has passed' : undefined}
          value={formatReminderOffset(reminderOffsetMinutes)}
          onPress={openSheet}
        />
      </ListGroup>
      <PermissionBanner hasReminder={reminderOffsetMinutes !== null} />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Reminder"
        options={OPTIONS}
        selectedValue={reminderOffsetMinutes}
        onSelect={(offsetMinutes) => onChange({ reminderOffsetMinutes: offsetMinutes })}
      />
    </>
  );
}
