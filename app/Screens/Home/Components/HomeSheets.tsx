import { PinPickerList } from '@Components/Launcher/PinPickerList';
import { Sheet } from '@Components/Sheet';
import type { HomeLook } from '@Domain/Launcher/homeLook';
import type { PinnedApp } from '@Domain/Launcher/pinnedApp';
import { MAX_PIN_COUNT } from '@Domain/Launcher/pins';
import type { ReactElement } from 'react';

import { HomeSettingsSheet } from './HomeSettingsSheet';
import { PinOrderSheet } from './PinOrderSheet';

export type HomeSheetName = 'settings' | 'pinOrder' | 'pinPicker';

interface HomeSheetsProps {
  sheetName: HomeSheetName;
  look: HomeLook;
  appliedDimPercent: number;
  pins: readonly PinnedApp[];
  onChange(sheetName: HomeSheetName | null): void;
}

export function HomeSheets({
  sheetName,
  look,
  appliedDimPercent,
  pins,
  onChange,
}: HomeSheetsProps): ReactElement {
  const closeSheet = (): void => onChange(null);

  switch (sheetName) {
    case 'settings':
      return (
        <HomeSettingsSheet
          look={look}
          appliedDimPercent={appliedDimPercent}
          onEditPins={() => onChange(pins.length > 0 ? 'pinOrder' : 'pinPicker')}
          onClose={closeSheet}
        />
      );
    case 'pinOrder':
      return (
        <PinOrderSheet
          pins={pins}
          onChooseApps={() => onChange('pinPicker')}
          onClose={closeSheet}
        />
      );
    case 'pinPicker':
      return (
        <Sheet
          isVisible
          isFullHeight
          isContentDraggable={false}
          title="Choose apps for Home"
          subtitle={`${pins.length} of ${MAX_PIN_COUNT}`}
          action={{ label: 'Done', onPress: closeSheet }}
          onClose={closeSheet}
        >
          <PinPickerList />
        </Sheet>
      );
  }
}
