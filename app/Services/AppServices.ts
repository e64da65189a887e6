import type { BackgroundTaskService } from './BackgroundTask/BackgroundTaskService';
import type { BlockEnforcer } from './BlockEnforcer/BlockEnforcer';
import type { DeviceClock } from './Clock/DeviceClock';
import type { DateTimePicker } from './DateTimePicker/DateTimePicker';
import type { DisplayService } from './Display/DisplayService';
import type { DocumentService } from './Documents/DocumentService';
import type { HapticsService } from './Haptics/HapticsService';
import type { HomeRoleService } from './HomeRole/HomeRoleService';
import type { IdGenerator } from './Id/IdGenerator';
import type { InstalledAppService } from './InstalledApps/InstalledAppService';
import type { AppLifecycle } from './Lifecycle/AppLifecycle';
import type { NotificationService } from './Notifications/NotificationService';
import type { OnlineServices } from './OnlineServices';
import type { PermissionService } from './Permissions/PermissionService';
import type { QuickActionService } from './QuickActions/QuickActionService';
import type { ShareService } from './Share/ShareService';
import type { KeyValueStorage } from './Storage/KeyValueStorage';
import type { SystemWidgetHost } from './SystemWidgets/SystemWidgetHost';
import type { UsageStatsService } from './UsageStats/UsageStatsService';
import type { WallpaperService } from './Wallpaper/WallpaperService';

/** Everything outside the app. An entry point supplies device adapters or fakes. */
export interface AppServices extends OnlineServices {
  backgroundTask: BackgroundTaskService;
  blockEnforcer: BlockEnforcer;
  clock: DeviceClock;
  dateTimePicker: DateTimePicker;
  display: DisplayService;
  documents: DocumentService;
  haptics: HapticsService;
  homeRole: HomeRoleService;
  ids: IdGenerator;
  installedApps: InstalledAppService;
  lifecycle: AppLifecycle;
  notifications: NotificationService;
  permissions: PermissionService;
  quickActions: QuickActionService;
  share: ShareService;
  storage: KeyValueStorage;
  systemWidgets: SystemWidgetHost;
  usageStats: UsageStatsService;
  wallpaper: WallpaperService;
}
