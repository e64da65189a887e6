import type { Duration } from '@dev/duration';
import type { LocalDateTime } from '@dev/Fakes/FakeDeviceClock';
import { type NavigateArguments, navigateTo } from '@dev/navigateTo';
import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '@Routes/routeParams';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { App } from '../App';
import { createTestRuntime, flushPromises, type TestRuntimeOptions } from './createTestRuntime';

/** Longer than any transition or sheet animation. */
const ANIMATION_TIMEOUT_MS = 600;

export interface RenderAppOptions extends TestRuntimeOptions {
  /** The screen to open on top of Home, such as `['Plan']` or `['TaskEditor', { prefill }]`. */
  route?: NavigateArguments;
}

/** Runs `work` outside React's event handlers, then lets promises, renders and animations finish. */
export async function runAndSettle(work: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    await work();
    await flushPromises();
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATION_TIMEOUT_MS);
    await flushPromises();
  });
}

/** Renders the real app on a fake device. Query it with Testing Library's `screen`. */
export async function renderApp(options: RenderAppOptions = {}) {
  const testRuntime = await createTestRuntime(options);
  const { device } = testRuntime;
  const navigationRef = createNavigationContainerRef<RootStackParamList>();

  const navigate = (...route: NavigateArguments) =>
    runAndSettle(() => navigateTo(navigationRef, route));

  async function mount(route?: NavigateArguments): Promise<void> {
    render(<App runtime={testRuntime.getRuntime()} navigationRef={navigationRef} />);
    await runAndSettle();
    if (route !== undefined) {
      await navigate(...route);
    }
  }

  function kill(): void {
    screen.unmount();
    testRuntime.kill();
  }

  await mount(options.route);

  return {
    device,
    /** The current stores. Read this again after `restart`. */
    get stores() {
      return testRuntime.stores;
    },
    navigate,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    advanceTime: (duration: Duration) => runAndSettle(() => testRuntime.advanceTime(duration)),
    advanceTo: (time: LocalDateTime) => runAndSettle(() => testRuntime.advanceTo(time)),
    pressHome: () => runAndSettle(() => device.foreground.pressHome()),
    pressBack: () =>
      runAndSettle(
        () => device.foreground.handleBack() || DeviceEventEmitter.emit('hardwareBackPress'),
      ),
    /** Opens an installed app from outside Evenhour, as Recents or a notification does. */
    openApp: (label: string) =>
      runAndSettle(() => device.foreground.openApp(device.installedApps.getApp(label))),
    /** Ends the app's process. The device keeps running. */
    kill,
    /** Starts a new process on the same device and storage. */
    restart: async (route?: NavigateArguments) => {
      kill();
      await testRuntime.restart();
      await mount(route);
    },
  };
}
