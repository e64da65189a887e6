import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { AppStores } from '@Stores/createAppStores';

/** Sample data is relative to `stores.clock`, because the preview can start on any date. */
export interface SampleDataContext {
  stores: AppStores;
  device: FakeDevice;
}
