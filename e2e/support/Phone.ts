import { convertToMs, type Duration } from '@dev/duration';
import type { NavigateArguments } from '@dev/navigateTo';
import { createSetupPath, type PhoneSetup } from '@dev/Simulator/phoneSetup';
import type { Simulator } from '@dev/Simulator/simulator';
import type { Locator } from '@playwright/test';

import { API_URL } from './environment';
import { Touch } from './Touch';

const START_TIMEOUT_MS = 100_000;

export interface OpenOptions extends PhoneSetup {
  /** The system theme. */
  theme?: 'dark' | 'light';
  /** The screen to open on top of Home. */
  route?: NavigateArguments;
}

/** Controls the simulated phone. Query the app itself through `page`. */
export class Phone extends Touch {
  /** Erases the phone and starts the app. The clock is frozen at 2027-01-12 10:12 by default. */
  async open({ theme, route, ...setup }: OpenOptions = {}): Promise<void> {
    if (theme !== undefined) {
      await this.page.emulateMedia({ colorScheme: theme });
    }
    await this.page.goto(createSetupPath({ apiUrl: API_URL, ...setup }));
    await this.waitUntilStarted();
    if (route !== undefined) {
      await this.navigate(...route);
    }
  }

  /** Restarts the app's process. The device and its storage are kept. */
  async reload(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Runs `work` in the page. It cannot use the test's variables: pass them as `argument`. */
  async evaluate<Result, Argument = undefined>(
    work: (simulator: Simulator, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const simulator = await this.page.evaluateHandle(() => window.simulator!);
    return simulator.evaluate(work as (simulator: Simulator) => Result, argument);
  }

  navigate(...route: NavigateArguments): Promise<void> {
    return this.evaluate((simulator, target) => simulator.navigate(target), route);
  }

  getRouteName(): Promise<string | undefined> {
    return this.evaluate(({ navigationRef }) => navigationRef.getCurrentRoute()?.name);
  }

  pressHome(): Promise<void> {
    return this.evaluate(({ device }) => device.foreground.pressHome());
  }

  pressBack(): Promise<void> {
    return this.evaluate((simulator) => simulator.pressBack());
  }

  advanceTime(duration: Duration): Promise<void> {
    return this.evaluate((simulator, ms) => simulator.advanceTime(ms), convertToMs(duration));
  }

  /** Opens an installed app from outside Evenhour, as Recents or a notification does. */
  openApp(appLabel: string): Promise<void> {
    return this.evaluate(
      ({ device }, label) => device.foreground.openApp(device.installedApps.getApp(label)),
      appLabel,
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.evaluate(({ device }, value) => device.network.setOnline(value), isOnline);
  }

  getSystemDialog(): Locator {
    return this.page.getByRole('dialog', { name: /^Android: / });
  }

  /** Presses a button of the open system dialog, such as Allow, Deny, Save or Cancel. */
  async answerSystemDialog(buttonLabel: string): Promise<void> {
    await this.getSystemDialog().getByRole('button', { name: buttonLabel, exact: true }).click();
  }

  /** Completes the open system picker with `HH:mm` or `YYYY-MM-DD`. */
  async answerPicker(value: string): Promise<void> {
    await this.getSystemDialog().locator('input').fill(value);
    await this.answerSystemDialog('OK');
  }

  private async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => window.simulator?.navigationRef.isReady(), undefined, {
      timeout: START_TIMEOUT_MS,
    });
  }
}
