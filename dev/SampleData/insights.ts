import { createRandom } from '@dev/createRandom';
import { getPackageName } from '@dev/Fakes/placeholderApps';
import { listRestrictedPackageNames } from '@Domain/Blocker/blockRule';
import { listRestrictedIntervals } from '@Domain/Insights/restrictionChange';
import type { StoppedOpen } from '@Domain/Insights/stoppedOpen';
import { buildUsageDays } from '@Domain/Insights/usageDay';
import { addDays, listDates } from '@Domain/Time/isoDate';

import { SAMPLE_USAGE_DAY_COUNT } from './createSampleUsage';
import type { SampleDataContext } from './sampleDataContext';

const SEED = 7;

/** Stores the simulated phone's whole usage history, of which an import reads only the last days. */
export function loadInsightsSampleData({ stores, device }: SampleDataContext): void {
  const { clock } = device;
  const today = stores.clock.getState().date;
  const startDate = addDays(today, -SAMPLE_USAGE_DAY_COUNT);
  const coveredRange = { startMs: clock.toEpochMs(startDate, 0), endMs: clock.getEpochMs() };
  const intervals = device.usageStats.listIntervals(coveredRange.startMs, coveredRange.endMs);

  const days = buildUsageDays({ coveredRange, intervals, getLabel: () => null }, clock.toLocalTime);
  days.forEach((day, date) => stores.usage.days.save(date, [day]));

  const packageNames = listRestrictedPackageNames(stores.blockRules.getState());
  stores.usage.addDistractions(listRestrictedIntervals(intervals, [{ epochMs: 0, packageNames }]));

  const random = createRandom(SEED);
  for (const date of listDates({ startDate, endDate: today })) {
    const open = { packageName: getPackageName('Feed'), epochMs: clock.toEpochMs(date, 0) };
    const opens = Array.from({ length: random.nextInteger(2, 6) }, (_, index): StoppedOpen =>
      index % 3 === 1
        ? { ...open, type: 'dismissedOpen' }
        : { ...open, type: 'blockedOpen', sequenceNumber: index },
    );
    stores.usage.stoppedOpens.save(date, opens);
  }
}
