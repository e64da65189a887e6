import { toUnsubscribe } from '@Services/unsubscribe';

import { HomeModule } from '../../../modules/device/src/HomeModule';
import type { HomeRoleService } from './HomeRoleService';

export function createDeviceHomeRole(): HomeRoleService {
  return {
    onHomeEvent: (listener) => toUnsubscribe(HomeModule.addListener('onHomeEvent', listener)),
    expandNotificationShade: () => HomeModule.expandNotificationShade(),
    openAlarms: () => HomeModule.openAlarms(),
  };
}
