import { isSameApp } from '@Domain/Launcher/appReference';
import type { AppIdentity, InstalledApp, InstalledAppList } from '@Domain/Launcher/installedApp';
import type { InstalledAppService } from '@Services/InstalledApps/InstalledAppService';
import type { Unsubscribe } from '@Services/unsubscribe';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Emitter } from './Emitter';
import { FakeDialog } from './FakeDialog';
import type { SystemScreenDialog } from './systemScreen';

export class FakeInstalledAppService implements InstalledAppService {
  readonly state: StoreApi<InstalledAppList>;
  readonly launchedApps: InstalledApp[] = [];
  /** Confirmed by default. */
  readonly uninstallDialog = new FakeDialog<InstalledApp, boolean>(true);
  private readonly launches = new Emitter<InstalledApp>();
  readonly onLaunch = this.launches.subscribe;

  constructor(
    apps: readonly InstalledApp[],
    private readonly systemScreens: SystemScreenDialog,
  ) {
    this.state = createStore<InstalledAppList>(() => ({
      apps: [...apps],
      unavailableProfileSerials: [],
    }));
  }

  listApps = (): Promise<InstalledAppList> => {
    const { apps, unavailableProfileSerials } = this.state.getState();
    return Promise.resolve({
      apps: apps.filter((app) => !unavailableProfileSerials.includes(app.profileSerial)),
      unavailableProfileSerials,
    });
  };

  launchApp = async (identity: AppIdentity): Promise<void> => {
    const app = await this.resolveApp(identity);
    this.launchedApps.push(app);
    this.launches.emit(app);
  };

  openAppInfo = ({ packageName }: AppIdentity): Promise<void> =>
    this.systemScreens.show({ type: 'appInfo', packageName });

  requestUninstall = async (identity: AppIdentity): Promise<void> => {
    const app = await this.resolveApp(identity);
    if (await this.uninstallDialog.show(app)) {
      this.uninstall(app);
    }
  };

  onAppsChanged = (listener: () => void): Unsubscribe => this.state.subscribe(() => listener());

  /** Returns the first installed app with this label. */
  getApp(label: string): InstalledApp {
    const app = this.state.getState().apps.find((candidate) => candidate.label === label);
    if (app === undefined) {
      throw new Error(`No installed app has label "${label}"`);
    }
    return app;
  }

  install(app: InstalledApp): void {
    this.state.setState(({ apps }) => ({ apps: [...apps, app] }));
  }

  uninstall(identity: AppIdentity): void {
    this.state.setState(({ apps }) => ({ apps: apps.filter((app) => !isSameApp(app, identity)) }));
  }

  update(identity: AppIdentity, change: Partial<InstalledApp>): void {
    this.state.setState(({ apps }) => ({
      apps: apps.map((app) => (isSameApp(app, identity) ? { ...app, ...change } : app)),
    }));
  }

  setUnavailableProfiles(unavailableProfileSerials: number[]): void {
    this.state.setState({ unavailableProfileSerials });
  }

  private async resolveApp(identity: AppIdentity): Promise<InstalledApp> {
    const { apps } = await this.listApps();
    const app = apps.find((candidate) => isSameApp(candidate, identity));
    if (app === undefined) {
      throw new Error(`Activity ${identity.activityName} is not available`);
    }
    return app;
  }
}
