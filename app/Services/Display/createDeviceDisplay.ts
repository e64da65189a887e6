import { logRejection } from '@Services/logRejection';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setStatusBarStyle } from 'expo-status-bar';
import { SystemBars } from 'react-native-edge-to-edge';

import { DisplayModule } from '../../../modules/device/src/DisplayModule';
import type { DisplayService } from './DisplayService';

const KEEP_AWAKE_TAG = 'fullScreen';

export function createDeviceDisplay(): DisplayService {
  return {
    setOrientationLock: (lock) => {
      logRejection('Orientation lock', DisplayModule.setOrientationLock(lock));
    },
    setSystemBarStyle: (style) => {
      setStatusBarStyle(style);
      SystemBars.setStyle({ navigationBar: style });
    },
    setFullScreen: (isFullScreen) => {
      // SystemBars reapplies its own visibility to both bars on every change and on resume, so it
      // would show a status bar that expo-status-bar had hidden.
      SystemBars.setHidden(isFullScreen);
      logRejection(
        'Keep-awake change',
        isFullScreen ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      );
    },
  };
}
