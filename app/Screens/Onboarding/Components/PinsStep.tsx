import { PinPickerList } from '@Components/Launcher/PinPickerList';
import { useStores } from '@Contexts/RuntimeContext';
import { MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListStep } from './StepLayouts';

export function PinsStep(): ReactElement {
  const pinCount = useStore(useStores().launcherPrefs.pins, (pins) => pins.length);

  return (
    <ListStep
      title="Pin your essentials"
      message={`${pinCount} of ${MAX_PIN_COUNT} on Home. The rest are a swipe away.`}
    >
      <PinPickerList />
    </ListStep>
  );
}
