import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import type { FocusPrefs } from '@Stores/Focus/createFocusStores';
import { useStore } from 'zustand';

export function useFocusPrefs(): [FocusPrefs, (patch: Partial<FocusPrefs>) => void] {
  const { focusPrefs } = useStores();
  return [
    useStore(focusPrefs),
    (patch) => trySave(() => focusPrefs.save({ ...focusPrefs.getState(), ...patch })),
  ];
}
