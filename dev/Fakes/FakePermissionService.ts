import {
  PERMISSION_KEYS,
  type PermissionGrants,
  type PermissionKey,
} from '@Domain/Launcher/permission';
import type { PermissionService } from '@Services/Permissions/PermissionService';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeDialog } from './FakeDialog';
import type { SystemScreenDialog } from './systemScreen';

/** With an object, each permission that it omits is granted. */
export type PermissionOptions = 'all' | 'none' | Partial<PermissionGrants>;

export interface PermissionRequest {
  key: PermissionKey;
  source: 'request' | 'settings';
}

function createGrants(options: PermissionOptions): PermissionGrants {
  const entries = PERMISSION_KEYS.map((key) => [
    key,
    typeof options === 'string' ? options === 'all' : (options[key] ?? true),
  ]);
  return Object.fromEntries(entries) as PermissionGrants;
}

export class FakePermissionService implements PermissionService {
  readonly state: StoreApi<PermissionGrants>;
  /** The response is the new grant, and is true by default. */
  readonly dialog = new FakeDialog<PermissionRequest, boolean>(true);

  constructor(
    options: PermissionOptions,
    private readonly lifecycle: FakeAppLifecycle,
    private readonly systemScreens: SystemScreenDialog,
  ) {
    this.state = createStore(() => createGrants(options));
  }

  getGrants = (): Promise<PermissionGrants> => Promise.resolve(this.state.getState());

  request = (key: PermissionKey): Promise<void> => this.showDialog({ key, source: 'request' });

  openSettings = (key: PermissionKey): Promise<void> =>
    this.showDialog({ key, source: 'settings' });

  openOwnAppInfo = (): Promise<void> => this.systemScreens.show({ type: 'ownAppInfo' });

  isGranted(key: PermissionKey): boolean {
    return this.state.getState()[key];
  }

  /** Changes a grant as a visit to Android's settings does: the app pauses, then resumes. */
  setGranted(key: PermissionKey, isGranted: boolean): Promise<void> {
    return this.lifecycle.runWhilePaused(() => this.state.setState({ [key]: isGranted }));
  }

  private showDialog(request: PermissionRequest): Promise<void> {
    return this.lifecycle.runWhilePaused(async () => {
      this.state.setState({ [request.key]: await this.dialog.show(request) });
    });
  }
}
