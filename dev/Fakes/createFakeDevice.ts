import type { InstalledApp } from '@Domain/Launcher/installedApp';
import type { AppServices } from '@Services/AppServices';
import type { SystemWidgetHost } from '@Services/SystemWidgets/SystemWidgetHost';

import { FakeBlockEnforcer } from './BlockEnforcer/FakeBlockEnforcer';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBackgroundTaskService } from './FakeBackgroundTaskService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { type FakeClockOptions, FakeDeviceClock } from './FakeDeviceClock';
import { FakeDialog } from './FakeDialog';
import { FakeDisplayService } from './FakeDisplayService';
import { FakeDocumentService } from './FakeDocumentService';
import { FakeForeground } from './FakeForeground';
import { FakeHapticsService } from './FakeHapticsService';
import { FakeHomeRoleService } from './FakeHomeRoleService';
import { FakeIdGenerator } from './FakeIdGenerator';
import { FakeInstalledAppService } from './FakeInstalledAppService';
import { FakeKeyValueStorage, type StorageContents } from './FakeKeyValueStorage';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotificationService } from './FakeNotificationService';
import { FakePermissionService, type PermissionOptions } from './FakePermissionService';
import { FakeQuickActionService } from './FakeQuickActionService';
import { FakeShareService } from './FakeShareService';
import { FakeSystemWidgetHost } from './FakeSystemWidgetHost';
import { FakeUsageStatsService } from './FakeUsageStatsService';
import { FakeWallpaperService } from './FakeWallpaperService';
import {
  createFakeOnlineServices,
  type FakeOnlineOptions,
  type FakeOnlineServices,
} from './Online/createFakeOnlineServices';
import { EXEMPT_PACKAGE_NAMES, PLACEHOLDER_APPS } from './placeholderApps';
import type { SystemScreenDialog } from './systemScreen';

export interface FakeDeviceOptions extends FakeClockOptions, FakeOnlineOptions {
  /** Defaults to 'all'. Consent to foreground detection starts equal to `accessibility`. */
  permissions?: PermissionOptions;
  apps?: readonly InstalledApp[];
  storageContents?: StorageContents;
  WidgetView?: SystemWidgetHost['WidgetView'];
}

/** A whole phone. It is an `AppServices`, with each service typed as its fake. */
export interface FakeDevice extends FakeOnlineServices {
  backgroundTask: FakeBackgroundTaskService;
  blockEnforcer: FakeBlockEnforcer;
  clock: FakeDeviceClock;
  dateTimePicker: FakeDateTimePicker;
  display: FakeDisplayService;
  documents: FakeDocumentService;
  foreground: FakeForeground;
  haptics: FakeHapticsService;
  homeRole: FakeHomeRoleService;
  ids: FakeIdGenerator;
  installedApps: FakeInstalledAppService;
  lifecycle: FakeAppLifecycle;
  network: FakeNetwork;
  notifications: FakeNotificationService;
  permissions: FakePermissionService;
  quickActions: FakeQuickActionService;
  share: FakeShareService;
  storage: FakeKeyValueStorage;
  systemScreens: SystemScreenDialog;
  systemWidgets: FakeSystemWidgetHost;
  usageStats: FakeUsageStatsService;
  wallpaper: FakeWallpaperService;
}

/** Connects the fakes that affect each other on a real phone. */
function connectFakes(device: FakeDevice): void {
  const { blockEnforcer, clock, foreground, installedApps, notifications, permissions } = device;

  installedApps.onLaunch((app) => foreground.openApp(app));
  clock.onTick(() => blockEnforcer.fireDueAlarm());
  blockEnforcer.onAnnouncement(({ title, body }) => {
    void notifications.hideCountdown();
    notifications.postFromOwnApp(title, body);
  });

  let hadConsent = blockEnforcer.hasDetectionConsent();
  blockEnforcer.onChange(() => {
    const isConsentWithdrawn = hadConsent && !blockEnforcer.hasDetectionConsent();
    hadConsent = blockEnforcer.hasDetectionConsent();
    if (isConsentWithdrawn) {
      permissions.state.setState({ accessibility: false });
    }
  });
}

export function createFakeDevice(options: FakeDeviceOptions = {}): FakeDevice {
  const clock = new FakeDeviceClock(options);
  const lifecycle = new FakeAppLifecycle();
  const network = new FakeNetwork();
  const storage = new FakeKeyValueStorage(options.storageContents);
  const systemScreens: SystemScreenDialog = new FakeDialog(undefined);
  const homeRole = new FakeHomeRoleService(systemScreens);
  const permissions = new FakePermissionService(
    options.permissions ?? 'all',
    lifecycle,
    systemScreens,
  );
  const usageStats = new FakeUsageStatsService(permissions);
  const blockEnforcer = new FakeBlockEnforcer(clock, (startMs, endMs) =>
    usageStats.listIntervals(startMs, endMs),
  );
  blockEnforcer.exemptPackageNames = EXEMPT_PACKAGE_NAMES;
  void blockEnforcer.setDetectionConsent(permissions.isGranted('accessibility'));
  const core = { blockEnforcer, clock, homeRole, lifecycle, permissions, usageStats };

  const device = {
    ...core,
    ...createFakeOnlineServices({ network, permissions, storage }, options),
    network,
    storage,
    systemScreens,
    backgroundTask: new FakeBackgroundTaskService(),
    dateTimePicker: new FakeDateTimePicker(),
    display: new FakeDisplayService(),
    documents: new FakeDocumentService(),
    foreground: new FakeForeground(core),
    haptics: new FakeHapticsService(),
    ids: new FakeIdGenerator(),
    installedApps: new FakeInstalledAppService(options.apps ?? PLACEHOLDER_APPS, systemScreens),
    notifications: new FakeNotificationService(
      clock,
      permissions,
      () => permissions.isGranted('notificationListener') && blockEnforcer.isSilenced(),
    ),
    quickActions: new FakeQuickActionService(),
    share: new FakeShareService(),
    systemWidgets: new FakeSystemWidgetHost(options.WidgetView),
    wallpaper: new FakeWallpaperService(systemScreens),
  } satisfies FakeDevice & AppServices;

  connectFakes(device);
  return device;
}
