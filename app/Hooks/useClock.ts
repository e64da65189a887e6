import { useStores } from '@Contexts/RuntimeContext';
import type { IsoDate } from '@Domain/Time/types';
import { useStore } from 'zustand';

/** Returns the local date. The component renders again at midnight. */
export function useToday(): IsoDate {
  return useStore(useStores().clock, (state) => state.date);
}

/** Returns the local minute of the day. The component renders again each minute. */
export function useCurrentMinute(): number {
  return useStore(useStores().clock, (state) => state.minute);
}
