import { useStores } from '@Contexts/RuntimeContext';
import type { FocusPhase } from '@Domain/Focus/focusPhase';
import { useStore } from 'zustand';

export function useFocusPhase(): FocusPhase {
  return useStore(useStores().focus);
}
