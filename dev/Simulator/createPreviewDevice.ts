import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '@dev/Fakes/createFakeDevice';
import { PlaceholderWidget } from '@dev/Phone/PlaceholderWidget';
import { createSampleUsage } from '@dev/SampleData/createSampleUsage';
import { createElement } from 'react';

import type { PhoneSetup } from './phoneSetup';
import { restoreDeviceState, type SavedPhone } from './savedPhone';

/** Creates a device whose system dialogs wait for the user. */
function createInteractiveDevice(options: FakeDeviceOptions): FakeDevice {
  const device: FakeDevice = createFakeDevice({
    ...options,
    apiUrl: options.apiUrl ?? (process.env.EXPO_PUBLIC_API_URL as string | undefined),
    WidgetView: ({ widgetId, heightDp }) =>
      createElement(PlaceholderWidget, {
        providerId: device.systemWidgets.findProviderId(widgetId),
        heightDp,
      }),
  });
  const dialogs = [
    device.dateTimePicker.dateDialog,
    device.dateTimePicker.timeDialog,
    device.documents.pickDialog,
    device.documents.saveDialog,
    device.installedApps.uninstallDialog,
    device.permissions.dialog,
    device.share.fileDialog,
    device.share.textDialog,
    device.systemScreens,
    device.systemWidgets.bindDialog,
  ];
  for (const dialog of dialogs) {
    dialog.isInteractive = true;
  }
  return device;
}

export function createDeviceFromSetup(setup: PhoneSetup): FakeDevice {
  const device = createInteractiveDevice(setup);
  device.ids.setDeviceNumber(Math.floor(Math.random() * 2 ** 32));
  device.display.rotate(setup.orientation ?? 'portrait');
  device.wallpaper.setWallpaper(setup.wallpaper ?? 'dark');
  if (setup.usesRealTime) {
    device.clock.setTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
    device.clock.setWallClock(Date.now());
  }
  if (setup.dataSet === 'sample') {
    device.usageStats.addIntervals(createSampleUsage(device.clock));
  }
  return device;
}

export function createDeviceFromSavedPhone(savedPhone: SavedPhone): FakeDevice {
  const { settings, storageContents, savedAtMs } = savedPhone;
  const device = createInteractiveDevice({ storageContents, apiUrl: settings.apiUrl });
  restoreDeviceState(device, savedPhone);
  if (settings.isClockRunning) {
    device.clock.advance(Math.max(0, Date.now() - savedAtMs));
  }
  return device;
}
