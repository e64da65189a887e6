import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { toastOffsetStore } from './ToastHost';

/** Raises toasts by `offset` dp while the calling screen is focused. */
export function useToastOffset(offset: number): void {
  useFocusEffect(
    useCallback(() => {
      toastOffsetStore.setState(offset);
      return () => toastOffsetStore.setState(0);
    }, [offset]),
  );
}
