import type { AppServices } from '@Services/AppServices';
import type { AppStores } from '@Stores/createAppStores';

export interface AppRuntime {
  services: AppServices;
  stores: AppStores;
}
