import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppPickerList } from './AppPickerList';

/** An `AppPickerList` whose ticks are the pins. Each change is saved at once. */
export function PinPickerList(): ReactElement {
  const { launcherPrefs } = useStores();
  const pins = useStore(launcherPrefs.pins);

  function togglePin(app: LauncherApp): void {
    const existingPin = pins.find((pin) => pin.packageName === app.packageName);
    if (existingPin !== undefined) {
      launcherPrefs.unpinApp(existingPin);
    } else if (!launcherPrefs.pinApp(app)) {
      showToast(`Home holds ${MAX_PIN_COUNT} apps. Untick one to make room.`);
    }
  }

  return (
    <AppPickerList
      selectionMode="multiple"
      selectedPackageNames={pins.map((pin) => pin.packageName)}
      onToggle={(app) => trySave(() => togglePin(app))}
    />
  );
}
