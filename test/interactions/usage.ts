import { getCoveredMs } from '@Domain/Insights/timeRange';
import { getScreenTimeMs } from '@Domain/Insights/usageDay';
import { MS_PER_MINUTE } from '@Domain/Time/units';
import { type createTestRuntime, flushPromises } from '@test/createTestRuntime';

type TestRuntime = Awaited<ReturnType<typeof createTestRuntime>>;

export function openApp({ device }: TestRuntime, label: string) {
  device.foreground.openApp(device.installedApps.getApp(label));
}

export async function returnHome({ device }: TestRuntime) {
  device.lifecycle.pause();
  device.foreground.pressHome();
  await flushPromises();
}

export async function visitApp(runtime: TestRuntime, label: string, minutes: number) {
  openApp(runtime, label);
  await runtime.advanceTime({ minutes });
  await returnHome(runtime);
}

/** Returns null for a date without data. */
export function getScreenMinutes({ stores }: TestRuntime, date = '2027-01-12') {
  const [day] = stores.usage.days.read(date);
  return day === undefined ? null : getScreenTimeMs(day) / MS_PER_MINUTE;
}

export function getDistractionMinutes({ stores }: TestRuntime, date = '2027-01-12') {
  return getCoveredMs(stores.usage.distractions.read(date)) / MS_PER_MINUTE;
}
