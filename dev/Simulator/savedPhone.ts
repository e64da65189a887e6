import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { StorageContents } from '@dev/Fakes/FakeKeyValueStorage';
import type { StoreApi } from 'zustand/vanilla';

import type { SimulatorSettings } from './simulator';

const STORAGE_KEY = 'evenhour.simulatedPhone';

/** The fakes whose state Android would keep when the app's process ends. */
const PERSISTENT_FAKES = [
  'clock',
  'documents',
  'ids',
  'installedApps',
  'network',
  'notifications',
  'permissions',
  'systemWidgets',
  'usageStats',
  'wallpaper',
] as const;

export interface SavedPhone {
  savedAtMs: number;
  settings: SimulatorSettings;
  storageContents: StorageContents;
  blockEnforcer: ReturnType<FakeDevice['blockEnforcer']['getSnapshot']>;
  physicalOrientation: ReturnType<FakeDevice['display']['getOrientation']>;
  statesByFake: Record<string, unknown>;
}

export function savePhone(device: FakeDevice, settings: SimulatorSettings): void {
  const savedPhone: SavedPhone = {
    savedAtMs: Date.now(),
    settings,
    storageContents: device.storage.getContents(),
    blockEnforcer: device.blockEnforcer.getSnapshot(),
    physicalOrientation: device.display.state.getState().physicalOrientation,
    statesByFake: Object.fromEntries(
      PERSISTENT_FAKES.map((name) => [name, device[name].state.getState()]),
    ),
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(savedPhone));
}

export function readSavedPhone(): SavedPhone | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as SavedPhone | null;
}

export function restoreDeviceState(device: FakeDevice, savedPhone: SavedPhone): void {
  device.blockEnforcer.restoreSnapshot(savedPhone.blockEnforcer);
  device.display.rotate(savedPhone.physicalOrientation);
  for (const name of PERSISTENT_FAKES) {
    (device[name].state as StoreApi<unknown>).setState(savedPhone.statesByFake[name]);
  }
}
