import { getPackageName } from '@dev/Fakes/placeholderApps';

import type { SampleDataContext } from './sampleDataContext';

const PINNED_APP_LABELS = ['Phone', 'Messages', 'Camera', 'Maps', 'Books', 'Feed'];
const SCRATCH_NOTE =
  'Ask about the March deadline\nOat milk, lemons, rice\nChapter 4 before Thursday';

export function loadLauncherSampleData({ stores, device }: SampleDataContext): void {
  const { launcherPrefs, widgets, scratchNote } = stores;
  const { installedApps, clock } = device;

  PINNED_APP_LABELS.forEach((label) => launcherPrefs.pinApp(installedApps.getApp(label)));
  launcherPrefs.hideApp(installedApps.getApp('Podcasts'));
  launcherPrefs.setLaunchDelay(getPackageName('News'), 10);

  widgets.addBuiltInWidget({ kind: 'clock', clockStyle: 'analog' });
  widgets.addBuiltInWidget({ kind: 'focusPreview' });
  widgets.addBuiltInWidget({ kind: 'scratchpad' });
  scratchNote.save({ text: SCRATCH_NOTE, updatedAtEpochMs: clock.getEpochMs() });
}
