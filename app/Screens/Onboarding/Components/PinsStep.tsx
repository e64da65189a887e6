import { PinPickerList } from '@Components/Launcher/PinPickerList';
import { useStores } from '@Contexts/RuntimeContext';
import { MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PickerStep } from './StepLayouts';

export function PinsStep(): ReactElement {
  const pinCount = useStore(useStores().launcherPrefs.pins, (pins) => pins.length);

  return (
    <PickerStep
      title="Pin your essentials"
      message={`${pinCount} of ${MAX_PIN_COUNT} on Home. The rest are a swipe away.`}
    >
      <PinPickerList />
    </PickerStep>
  );
}
