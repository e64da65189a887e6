import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { isPinned, MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppChoiceList } from './AppChoiceList';

/**
 * An `AppChoiceList` whose selection is the pins. It lists every activity and profile, since one
 * package can hold both the dialer and the contacts. Each change is saved at once.
 */
export function PinPickerList(): ReactElement {
  const { launcherPrefs, installedApps } = useStores();
  const apps = useStore(installedApps, (state) => state.apps);
  const pins = useStore(launcherPrefs.pins);

  function togglePin(app: LauncherApp): void {
    if (isPinned(pins, app)) {
      launcherPrefs.unpinApp(app);
    } else if (!launcherPrefs.pinApp(app)) {
      showToast(`Home holds ${MAX_PIN_COUNT} apps. Untick one to make room.`);
    }
  }

  return (
    <AppChoiceList
      apps={apps}
      selectionMode="multiple"
      isSelected={(app) => isPinned(pins, app)}
      onToggle={(app) => trySave(() => togglePin(app))}
    />
  );
}
