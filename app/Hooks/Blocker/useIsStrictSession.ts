import { useStores } from '@Contexts/RuntimeContext';
import { useStore } from 'zustand';

export function useIsStrictSession(): boolean {
  const { blocker, focus } = useStores();
  const strictMode = useStore(blocker, (state) => state.strictMode);
  return useStore(focus, (phase) => phase.type === 'session') && strictMode;
}
