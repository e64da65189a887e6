import { advanceDeviceTime } from '@dev/Fakes/advanceDeviceTime';
import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import { navigateTo } from '@dev/navigateTo';
import { loadSampleData } from '@dev/SampleData/loadSampleData';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '@Routes/routeParams';
import type { AppRuntime } from '@Subscribers/AppRuntime';
import { createAppRuntime } from '@Subscribers/createAppRuntime';
import { createStore } from 'zustand/vanilla';

import { createDeviceFromSavedPhone, createDeviceFromSetup } from './createPreviewDevice';
import { installBackHandler } from './installBackHandler';
import { installFocusWithoutScroll } from './installFocusWithoutScroll';
import { installFontScale } from './installFontScale';
import { createSetupPath, type PhoneSetup, SAMPLE_SETUP, takeSetupFromAddress } from './phoneSetup';
import { readSavedPhone, type SavedPhone, savePhone } from './savedPhone';
import type { Simulator, SimulatorSettings } from './simulator';

const CLOCK_INTERVAL_MS = 250;

interface StartedPhone {
  device: FakeDevice;
  runtime: AppRuntime;
  initialSettings: SimulatorSettings;
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startErasedPhone(setup: PhoneSetup): Promise<StartedPhone> {
  const device = createDeviceFromSetup(setup);
  const runtime = createAppRuntime(device);
  if (setup.isOnboardingComplete ?? true) {
    runtime.stores.onboarding.save({ stepIndex: 0, isComplete: true });
  }
  await flushPromises();
  if (setup.dataSet === 'sample') {
    await loadSampleData({ stores: runtime.stores, device });
  }
  const { usesRealTime = false, fontScale = 1, apiUrl } = setup;
  return { device, runtime, initialSettings: { isClockRunning: usesRealTime, fontScale, apiUrl } };
}

function startSavedPhone(savedPhone: SavedPhone): StartedPhone {
  const device = createDeviceFromSavedPhone(savedPhone);
  return { device, runtime: createAppRuntime(device), initialSettings: savedPhone.settings };
}

function runClock({ device, settings }: Simulator): void {
  let previousMs = Date.now();
  setInterval(() => {
    const nowMs = Date.now();
    if (settings.getState().isClockRunning) {
      device.clock.advance(Math.max(0, nowMs - previousMs));
    }
    previousMs = nowMs;
  }, CLOCK_INTERVAL_MS);
}

/** Starts from the set-up in the address, else from the saved phone, else from the sample data. */
export async function startSimulator(): Promise<Simulator> {
  const setup = takeSetupFromAddress();
  const savedPhone = setup === null ? readSavedPhone() : null;
  const { device, runtime, initialSettings } =
    savedPhone === null
      ? await startErasedPhone(setup ?? SAMPLE_SETUP)
      : startSavedPhone(savedPhone);

  const settings = createStore(() => initialSettings);
  const navigationRef = createNavigationContainerRef<RootStackParamList>();
  const dispatchBackPress = installBackHandler();
  installFocusWithoutScroll();
  installFontScale(initialSettings.fontScale);
  window.addEventListener('pagehide', () => savePhone(device, settings.getState()));

  const simulator: Simulator = {
    device,
    runtime,
    stores: runtime.stores,
    settings,
    navigationRef,
    navigate: (route) => navigateTo(navigationRef, route),
    pressBack: () => {
      if (!device.foreground.handleBack()) {
        dispatchBackPress();
      }
    },
    advanceTime: (durationMs) => advanceDeviceTime(device, durationMs, flushPromises),
    restartApp: () => window.location.reload(),
    reset: (nextSetup) => window.location.replace(createSetupPath(nextSetup)),
  };
  runClock(simulator);
  return simulator;
}
