import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { Slider } from '@Components/Slider';
import { Text } from '@Components/Text';
import { showToast } from '@Components/Toast/showToast';
import { useStores } from '@Contexts/RuntimeContext';
import { MAX_DELAY_SECONDS, MIN_DELAY_SECONDS } from '@Domain/Launcher/launchDelay';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useGuardedSave } from '@Hooks/Blocker/useGuardedSave';
import { useDelaySeconds } from '@Hooks/Launcher/useDelaySeconds';
import { type ReactElement, useState } from 'react';

const DEFAULT_DELAY_SECONDS = 10;

interface LaunchDelaySheetProps {
  app: LauncherApp;
  onClose(): void;
}

export function LaunchDelaySheet({ app, onClose }: LaunchDelaySheetProps): ReactElement {
  const { launcherPrefs } = useStores();
  const saveGuarded = useGuardedSave();
  const savedSeconds = useDelaySeconds(app.packageName);
  const [seconds, setSeconds] = useState(savedSeconds ?? DEFAULT_DELAY_SECONDS);

  async function saveDelay(nextSeconds: number | null): Promise<void> {
    const isSaved = await saveGuarded(
      { type: 'launchDelay', previousSeconds: savedSeconds ?? 0, nextSeconds: nextSeconds ?? 0 },
      () => launcherPrefs.setLaunchDelay(app.packageName, nextSeconds),
    );
    if (isSaved) {
      onClose();
      showToast(
        nextSeconds === null
          ? `${app.displayLabel} opens straight away`
          : `${app.displayLabel} opens after ${nextSeconds} seconds`,
      );
    }
  }

  return (
    <Sheet isVisible title="Launch delay" isContentDraggable={false} onClose={onClose}>
      <Text tone="secondary">
        A short wait before {app.displayLabel} opens from Home or the app list, so that you can
        change your mind.
      </Text>
      <Slider
        label="Wait"
        valueText={`${seconds} seconds`}
        value={seconds}
        min={MIN_DELAY_SECONDS}
        max={MAX_DELAY_SECONDS}
        step={1}
        onChange={setSeconds}
      />
      <Button label="Save delay" onPress={() => saveDelay(seconds)} />
      {savedSeconds !== null && (
        <Button variant="text" label="Remove delay" onPress={() => saveDelay(null)} />
      )}
    </Sheet>
  );
}
