import type { LocalTime, TimeFormatSettings } from '@Domain/Time/types';
import type { DeviceClock } from '@Services/Clock/DeviceClock';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from './Database/storeTypes';

interface ClockState extends LocalTime, TimeFormatSettings {
  timeZone: string;
}

/** The local time at minute resolution. The state changes only when one of its fields does. */
export interface ClockStore extends ReadonlyStore<ClockState> {
  refresh(): void;
}

export function createClockStore(clock: DeviceClock): ClockStore {
  const readClock = (): ClockState => ({
    ...clock.toLocalTime(clock.getInstant().epochMs),
    ...clock.getFormatSettings(),
    timeZone: clock.getTimeZone(),
  });
  const { setState, ...store } = createStore(readClock);

  return {
    ...store,
    refresh: () => {
      const nextState = readClock();
      if (!shallow(nextState, store.getState())) {
        setState(nextState);
      }
    },
  };
}
