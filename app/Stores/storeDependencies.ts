import type { AppServices } from '@Services/AppServices';

import type { ClockStore } from './clockStore';
import type { Database } from './Database/Database';

/** What each feature's store factory receives. Subscribers and hooks combine the features. */
export interface StoreDependencies {
  services: AppServices;
  database: Database;
  clock: ClockStore;
}
