import { convertToMs, type Duration } from '@dev/duration';
import { advanceDeviceTime } from '@dev/Fakes/advanceDeviceTime';
import {
  createFakeDevice,
  type FakeDevice,
  type FakeDeviceOptions,
} from '@dev/Fakes/createFakeDevice';
import type { LocalDateTime } from '@dev/Fakes/FakeDeviceClock';
import { MS_PER_SECOND } from '@Domain/Time/units';
import type { AppStores } from '@Stores/createAppStores';
import { createAppRuntime } from '@Subscribers/createAppRuntime';

import { disposeAfterTest } from './setup/runtimeRegistry';

/** JavaScript timers follow the device clock this far, so that a long jump stays fast. */
const MAX_TIMER_ADVANCE_MS = 15 * MS_PER_SECOND;

export interface ArrangeContext {
  stores: AppStores;
  device: FakeDevice;
}

export interface TestRuntimeOptions extends FakeDeviceOptions {
  /** Defaults to true. */
  isOnboardingComplete?: boolean;
  /** Runs before the runtime is created. */
  arrangeDevice?: (device: FakeDevice) => unknown;
  /** Runs after the runtime has started, and before the first render. */
  arrange?: (context: ArrangeContext) => unknown;
}

/** Resolves when every pending promise callback, such as a subscriber's work, has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the real stores and subscribers on a fake device, with Jest's fake timers. */
export async function createTestRuntime(options: TestRuntimeOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const device = createFakeDevice(options);
  await options.arrangeDevice?.(device);

  let runtime = createAppRuntime(device);
  disposeAfterTest(() => runtime.dispose());
  if (options.isOnboardingComplete ?? true) {
    runtime.stores.onboarding.save({ stepIndex: 0, isComplete: true });
  }
  await flushPromises();
  await options.arrange?.({ stores: runtime.stores, device });
  await flushPromises();

  async function advanceMs(durationMs: number): Promise<void> {
    await advanceDeviceTime(device, durationMs, flushPromises);
    jest.advanceTimersByTime(Math.min(durationMs, MAX_TIMER_ADVANCE_MS));
    await flushPromises();
  }

  return {
    device,
    /** The current runtime. `restart` replaces it. */
    getRuntime: () => runtime,
    /** The current stores. Read this again after `restart`. */
    get stores() {
      return runtime.stores;
    },
    advanceTime: (duration: Duration) => advanceMs(convertToMs(duration)),
    advanceTo: (time: LocalDateTime) =>
      advanceMs(device.clock.parseTime(time) - device.clock.getEpochMs()),
    /** Ends the app's process. The device keeps running. */
    kill: () => runtime.dispose(),
    /** Starts a new process on the same device and storage, and returns its stores. */
    restart: async () => {
      runtime.dispose();
      device.storage.stopFailing();
      runtime = createAppRuntime(device);
      await flushPromises();
      return runtime.stores;
    },
  };
}
