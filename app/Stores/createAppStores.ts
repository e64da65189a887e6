import type { AppServices } from '@Services/AppServices';

import { type BackupStores, createBackupStores } from './Backup/createBackupStores';
import { type BlockerStores, createBlockerStores } from './Blocker/createBlockerStores';
import { type ClockStore, createClockStore } from './clockStore';
import { Database } from './Database/Database';
import type { StoredValue } from './Database/storeTypes';
import { createFocusStores, type FocusStores } from './Focus/createFocusStores';
import { createInsightsStores, type InsightsStores } from './Insights/createInsightsStores';
import { createLauncherStores, type LauncherStores } from './Launcher/createLauncherStores';
import { createOnboardingStore, type OnboardingStore } from './onboardingStore';
import { createPermissionStore, type PermissionStore } from './permissionStore';
import { createPlannerStores, type PlannerStores } from './Planner/createPlannerStores';
import { createSocialStores, type SocialStores } from './Social/createSocialStores';
import { createThemeStore, type ThemePreference } from './themeStore';

export interface AppStores
  extends
    LauncherStores,
    PlannerStores,
    FocusStores,
    BlockerStores,
    InsightsStores,
    SocialStores,
    BackupStores {
  database: Database;
  clock: ClockStore;
  onboarding: OnboardingStore;
  permissions: PermissionStore;
  theme: StoredValue<ThemePreference>;
}

export function createAppStores(services: AppServices): AppStores {
  const database = new Database(services.storage);
  const clock = createClockStore(services.clock);
  const dependencies = { services, database, clock };

  return {
    database,
    clock,
    onboarding: createOnboardingStore(database),
    permissions: createPermissionStore(services, database),
    theme: createThemeStore(database),
    ...createLauncherStores(dependencies),
    ...createPlannerStores(dependencies),
    ...createFocusStores(dependencies),
    ...createBlockerStores(dependencies),
    ...createInsightsStores(dependencies),
    ...createSocialStores(dependencies),
    ...createBackupStores(dependencies),
  };
}
