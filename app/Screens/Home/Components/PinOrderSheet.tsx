import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import { trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import type { PinnedApp } from '@Domain/Launcher/pinnedApp';
import { MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface PinOrderSheetProps {
  pins: readonly PinnedApp[];
  onChooseApps(): void;
  onClose(): void;
}

export function PinOrderSheet({ pins, onChooseApps, onClose }: PinOrderSheetProps): ReactElement {
  const { launcherPrefs } = useStores();

  function renderControls(pin: PinnedApp, index: number): ReactElement {
    return (
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon={ArrowUp}
          label={`Move ${pin.displayLabel} up`}
          isDisabled={index === 0}
          onPress={() => trySave(() => launcherPrefs.movePin(index, index - 1))}
        />
        <IconButton
          variant="plain"
          icon={ArrowDown}
          label={`Move ${pin.displayLabel} down`}
          isDisabled={index === pins.length - 1}
          onPress={() => trySave(() => launcherPrefs.movePin(index, index + 1))}
        />
        <IconButton
          variant="plain"
          tone="secondary"
          icon={X}
          label={`Unpin ${pin.displayLabel}`}
          onPress={() => trySave(() => launcherPrefs.unpinApp(pin))}
        />
      </View>
    );
  }

  return (
    <Sheet
      isVisible
      title="Pinned apps"
      subtitle={`${pins.length} of ${MAX_PIN_COUNT}`}
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      {pins.length > 0 && (
        <ListGroup>
          {pins.map((pin, index) => (
            <ListRow
              key={pin.key}
              title={pin.displayLabel}
              subtitle={pin.isWorkProfile ? 'Work' : undefined}
              control={renderControls(pin, index)}
            />
          ))}
        </ListGroup>
      )}
      <Button variant="secondary" icon={Plus} label="Choose apps" onPress={onChooseApps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginRight: -SPACING.md },
});
