import { ProfilePickerSheet } from '@Components/Blocker/ProfilePickerSheet';
import { Chip } from '@Components/Chip';
import { SplitLayout } from '@Components/Focus/SplitLayout';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SwitchRow } from '@Components/Switch';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { SESSION_PRESET_MINUTES } from '@Domain/Focus/sessionLength';
import type { Task } from '@Domain/Planner/task';
import { useBlockProfile } from '@Hooks/Blocker/useBlockProfiles';
import { useFocusPrefs } from '@Hooks/Focus/useFocusPrefs';
import { describeProfile } from '@Utils/describeBlocking';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Maximize from 'lucide-react-native/icons/maximize';
import Shield from 'lucide-react-native/icons/shield';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DurationDial } from './DurationDial';
import { ProtectionWarning } from './ProtectionWarning';
import { TaskPickerSheet } from './TaskPickerSheet';

interface SessionSetupProps {
  dialSize: number;
  task: Task | null;
  onSelectTask(task: Task | null): void;
  /** Drawn between the presets and the options. */
  children: ReactNode;
}

export function SessionSetup({
  dialSize,
  task,
  onSelectTask,
  children,
}: SessionSetupProps): ReactElement {
  const [prefs, updatePrefs] = useFocusPrefs();
  const rules = useStore(useStores().blockRules);
  const profile = useBlockProfile(prefs.blockProfileId);
  const [openSheet, setOpenSheet] = useState<'profile' | 'task' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const selectMinutes = (plannedMinutes: number): void => updatePrefs({ plannedMinutes });

  return (
    <SplitLayout
      figure={
        <DurationDial size={dialSize} minutes={prefs.plannedMinutes} onChange={selectMinutes} />
      }
    >
      <View role="radiogroup" aria-label="Preset lengths" style={styles.presets}>
        {SESSION_PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={String(minutes)}
            accessibilityLabel={`${minutes} minutes`}
            isSelected={minutes === prefs.plannedMinutes}
            onPress={() => selectMinutes(minutes)}
          />
        ))}
      </View>
      {children}
      <ProtectionWarning profile={profile} />
      <ListGroup>
        <ListRow
          icon={Shield}
          title={profile.name}
          subtitle={describeProfile(profile, rules)}
          onPress={() => setOpenSheet('profile')}
        />
        <ListRow
          icon={CalendarDays}
          title={task?.title ?? 'Choose a task'}
          value={task ? undefined : 'Optional'}
          onPress={() => setOpenSheet('task')}
        />
        <SwitchRow
          icon={Maximize}
          title="Full screen"
          value={prefs.isFullScreen}
          onChange={(isFullScreen) => updatePrefs({ isFullScreen })}
        />
      </ListGroup>
      <ProfilePickerSheet
        isVisible={openSheet === 'profile'}
        selectedProfileId={profile.id}
        onSelect={(blockProfileId) => updatePrefs({ blockProfileId })}
        onClose={closeSheet}
      />
      <TaskPickerSheet
        isVisible={openSheet === 'task'}
        selectedTask={task}
        onSelect={onSelectTask}
        onClose={closeSheet}
      />
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
});
