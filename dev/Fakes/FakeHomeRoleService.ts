import type { HomeRoleService } from '@Services/HomeRole/HomeRoleService';

import { Emitter } from './Emitter';
import type { SystemScreenDialog } from './systemScreen';

export class FakeHomeRoleService implements HomeRoleService {
  private readonly homeEvents = new Emitter();
  readonly onHomeEvent = this.homeEvents.subscribe;

  constructor(private readonly systemScreens: SystemScreenDialog) {}

  expandNotificationShade = (): Promise<void> =>
    this.systemScreens.show({ type: 'notificationShade' });

  openAlarms = (): Promise<void> => this.systemScreens.show({ type: 'alarms' });

  emitHomeEvent(): void {
    this.homeEvents.emit();
  }
}
