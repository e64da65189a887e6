import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { NavigateArguments } from '@dev/navigateTo';
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { RootStackParamList } from '@Routes/routeParams';
import type { AppStores } from '@Stores/createAppStores';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import type { StoreApi } from 'zustand/vanilla';

import type { PhoneSetup } from './phoneSetup';

export interface SimulatorSettings {
  isClockRunning: boolean;
  fontScale: number;
  apiUrl?: string;
}

/** The running phone, as the control panel and the end-to-end tests control it. */
export interface Simulator {
  device: FakeDevice;
  runtime: AppRuntime;
  stores: AppStores;
  settings: StoreApi<SimulatorSettings>;
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  navigate(route: NavigateArguments): void;
  pressBack(): void;
  advanceTime(durationMs: number): Promise<void>;
  /** Restarts the app's process. The device and its storage are kept. */
  restartApp(): void;
  /** Erases the phone and starts again from `setup`. */
  reset(setup: PhoneSetup): void;
}

/** Dispatched on the top window once the phone has rendered and `window.simulator` is set. */
export const SIMULATOR_READY_EVENT = 'simulatorready';

declare global {
  interface Window {
    simulator?: Simulator;
  }
}
