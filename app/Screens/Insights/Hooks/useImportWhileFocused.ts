import { useStores } from '@Contexts/RuntimeContext';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Imports usage when the screen gains focus, and then once a minute. */
export function useImportWhileFocused(): void {
  const { clock, usageImport } = useStores();

  useFocusEffect(
    useCallback(() => {
      usageImport.requestImport();
      return clock.subscribe(usageImport.requestImport);
    }, [clock, usageImport]),
  );
}
