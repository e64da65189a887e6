import type { ArrangeContext } from '../createTestRuntime';

export const EIGHT_APP_LABELS = 'Phone Messages Camera Maps Books Video Mail Music'.split(' ');

export function pinApps({ stores, device }: ArrangeContext, labels: string[]): void {
  labels.forEach((label) => stores.launcherPrefs.pinApp(device.installedApps.getApp(label)));
}

export function getPinLabels({ stores }: Pick<ArrangeContext, 'stores'>): string[] {
  return stores.launcherPrefs.pins.getState().map((pin) => pin.label);
}

export function getLaunchedLabels({ device }: Pick<ArrangeContext, 'device'>): string[] {
  return device.installedApps.launchedApps.map((app) => app.label);
}

/** Binds the fake host's "Forecast" widget, whose provider id is `weather`. */
export async function addForecastWidget({ stores, device }: ArrangeContext): Promise<void> {
  const [provider] = await device.systemWidgets.listProviders();
  await stores.widgets.addSystemWidget(provider);
}
