import { OptionSheet } from '@Components/OptionSheet';
import { showToast } from '@Components/Toast/showToast';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import type { PinnedApp } from '@Domain/Launcher/pinnedApp';
import { MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import { usePinnedApps } from '@Hooks/Launcher/usePinnedApps';
import type { ReactElement } from 'react';

interface ReplacePinSheetProps {
  app: LauncherApp;
  onClose(): void;
}

export function ReplacePinSheet({ app, onClose }: ReplacePinSheetProps): ReactElement {
  const { launcherPrefs } = useStores();
  const pinnedApps = usePinnedApps();

  function replacePin(pin: PinnedApp): void {
    if (trySave(() => launcherPrefs.replacePin(pin, app))) {
      showToast(`${app.displayLabel} replaced ${pin.displayLabel} on Home`);
    }
  }

  return (
    <OptionSheet
      isVisible
      title={`Home holds ${MAX_PIN_COUNT} apps`}
      subtitle={`Choose one to replace with ${app.displayLabel}.`}
      action={{ label: 'Cancel', onPress: onClose }}
      options={pinnedApps.map((pin) => ({
        value: pin,
        label: pin.displayLabel,
        subtitle: pin.isWorkProfile ? 'Work' : undefined,
      }))}
      onSelect={replacePin}
      onClose={onClose}
    />
  );
}
