import { ClockModule } from '../../../modules/device/src/ClockModule';
import type { DeviceClock } from './DeviceClock';

export function createDeviceClock(): DeviceClock {
  return {
    getInstant: () => ClockModule.getInstant(),
    getTimeZone: () => ClockModule.getTimeZone(),
    getFormatSettings: () => ClockModule.getFormatSettings(),
    toLocalTime: (epochMs) => ClockModule.toLocalTime(epochMs),
    toEpochMs: (date, minute) => ClockModule.toEpochMs(date, minute),
    onChange: (listener) => {
      const subscription = ClockModule.addListener('onClockChange', () => listener());
      return () => subscription.remove();
    },
  };
}
