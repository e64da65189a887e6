import { ListGroup } from '@Components/ListGroup';
import { SwitchRow } from '@Components/Switch';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { STRICT_PAUSE_MINUTES } from '@Domain/Blocker/blockerState';
import { useGuardedSave } from '@Hooks/Blocker/useGuardedSave';
import { useDialog } from '@Hooks/useDialog';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

const PAUSE_ALLOWANCE = `One ${STRICT_PAUSE_MINUTES}-minute pause a day`;

export function StrictModeRow(): ReactElement {
  const { blocker } = useStores();
  const { strictMode, pausesToday } = useStore(blocker);
  const saveGuarded = useGuardedSave();
  const dialog = useDialog();

  async function changeStrictMode(isEnabled: boolean): Promise<void> {
    const saveChange = (): void => blocker.setStrictMode(isEnabled);
    if (!isEnabled) {
      await saveGuarded({ type: 'disableStrictMode' }, saveChange);
      return;
    }
    const isConfirmed = await dialog.confirm({
      title: 'Turn on Strict Mode?',
      message:
        `${PAUSE_ALLOWANCE}. To loosen a rule or turn this off, you type a sentence. ` +
        'During a focus session the timer can’t be paused and your rules are locked.',
      confirmLabel: 'Turn on',
    });
    if (isConfirmed) {
      trySave(saveChange);
    }
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={Lock}
        title="Strict Mode"
        subtitle={strictMode && pausesToday > 0 ? 'Today’s pause is used' : PAUSE_ALLOWANCE}
        value={strictMode}
        onChange={changeStrictMode}
      />
    </ListGroup>
  );
}
