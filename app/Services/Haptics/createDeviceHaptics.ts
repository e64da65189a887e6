import { logRejection } from '@Services/logRejection';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { HapticEffect, HapticsService } from './HapticsService';

// These follow the system's touch-feedback setting and, unlike `Confirm`, exist on Android 8.
const ANDROID_HAPTICS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Long_Press,
  success: AndroidHaptics.Context_Click,
};

export function createDeviceHaptics(): HapticsService {
  return {
    play: (effect) => {
      logRejection('Haptic feedback', performAndroidHapticsAsync(ANDROID_HAPTICS[effect]));
    },
  };
}
